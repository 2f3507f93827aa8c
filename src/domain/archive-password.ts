import Joi from 'joi';

export const MIN_PASSWORD_LENGTH = 12;
/** The limit of the zip library on iOS. */
const MAX_PASSWORD_BYTE_COUNT = 128;

/** Two keyboards can encode one accented letter differently, which would derive different keys. */
export function normalizePassword(password: string | undefined): string | undefined {
  return password?.normalize('NFC');
}

export const newPasswordSchema = Joi.any().custom((password: string, helpers) => {
  if ([...password].length < MIN_PASSWORD_LENGTH) {
    return helpers.message({ custom: `Use at least ${MIN_PASSWORD_LENGTH} characters` });
  }
  if (new TextEncoder().encode(normalizePassword(password)).length > MAX_PASSWORD_BYTE_COUNT) {
    return helpers.message({ custom: 'Use a shorter password' });
  }
  return password;
});
