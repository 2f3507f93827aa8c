import { newPasswordSchema } from './archive-password';

it.each([
  ['a'.repeat(11), 'Use at least 12 characters'],
  ['🙂'.repeat(6), 'Use at least 12 characters'],
  ['a'.repeat(12), undefined],
  ['a'.repeat(128), undefined],
  ['é'.repeat(65), 'Use a shorter password'],
])('checks the length of "%s"', (password, expectedMessage) => {
  expect(newPasswordSchema.validate(password).error?.message).toBe(expectedMessage);
});
