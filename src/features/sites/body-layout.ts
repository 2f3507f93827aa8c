import type { Site } from '@/domain/site';

export type BodySide = 'front' | 'back';

export const BODY_WIDTH = 240;
export const BODY_HEIGHT = 316;

/** The centre of a site, with `x` from the body's midline. The user's left is on the left. */
export interface SitePosition {
  site: Site;
  x: number;
  y: number;
}

const ARM_POSITIONS: SitePosition[] = [
  { site: 'leftArm', x: -76, y: 88 },
  { site: 'rightArm', x: 76, y: 88 },
];

/** In reading order. Two centres are at least a touch target apart. */
export const SITE_POSITIONS: Record<BodySide, SitePosition[]> = {
  front: [
    ...ARM_POSITIONS,
    { site: 'upperLeftAbdomen', x: -23, y: 128 },
    { site: 'upperRightAbdomen', x: 23, y: 128 },
    { site: 'lowerLeftAbdomen', x: -24, y: 174 },
    { site: 'lowerRightAbdomen', x: 24, y: 174 },
    { site: 'leftThigh', x: -31, y: 264 },
    { site: 'rightThigh', x: 31, y: 264 },
  ],
  back: [
    ...ARM_POSITIONS,
    { site: 'leftGlute', x: -29, y: 200 },
    { site: 'rightGlute', x: 29, y: 200 },
  ],
};

// The paths draw the right half, from the midline. The outline overlaps it to leave no seam.
export const HALF_OUTLINE_PATH = [
  'M-1 0H15C15 10 15 17 22 21C32 27 50 30 62 35C76 41 82 54 85 70C88 86 92 104 95 120',
  'C100 138 104 160 106 182C110 192 111 204 106 211C101 216 94 211 92 202C90 195 91 190 90 184',
  'C85 166 76 146 72 126C68 112 62 98 57 86C55 104 49 122 49 142C49 164 58 184 59 212',
  'C60 246 54 284 48 316H13C10 290 6 262 4 236C4 232 2 230 -1 230Z',
].join('');

export const HALF_DETAIL_PATHS: Record<BodySide, string> = {
  // The collarbone and the chest.
  front: 'M8 38C18 34 32 39 46 38M7 86C18 95 36 94 46 84',
  // The spine, the shoulder blade and the fold under the glute.
  back: 'M0 34V160M20 56C16 74 22 90 38 96M0 190V222C6 238 36 240 50 228',
};

export function getBodySide(site: Site | null): BodySide {
  const isOnFront =
    site === null || SITE_POSITIONS.front.some((position) => position.site === site);
  return isOnFront ? 'front' : 'back';
}
