import Joi from 'joi';

/** Left and right are the user's own. */
export const SITES = [
  'leftArm',
  'rightArm',
  'upperLeftAbdomen',
  'upperRightAbdomen',
  'lowerLeftAbdomen',
  'lowerRightAbdomen',
  'leftThigh',
  'rightThigh',
  'leftGlute',
  'rightGlute',
] as const;
export type Site = (typeof SITES)[number];

export const siteSchema = Joi.valid(...SITES, null);

export const SITE_NAMES: Record<Site, string> = {
  leftArm: 'Left upper arm',
  rightArm: 'Right upper arm',
  upperLeftAbdomen: 'Upper left abdomen',
  upperRightAbdomen: 'Upper right abdomen',
  lowerLeftAbdomen: 'Lower left abdomen',
  lowerRightAbdomen: 'Lower right abdomen',
  leftThigh: 'Left thigh',
  rightThigh: 'Right thigh',
  leftGlute: 'Left glute',
  rightGlute: 'Right glute',
};
