import { describeReplace } from './import-text';

it.each([
  [0, 'Keeps only what is in the file. Every record on this phone is also in the file.'],
  [
    87,
    'Keeps only what is in the file. You lose 87 records that the file doesn’t have, or has another version of.',
  ],
])('describes a Replace that loses %i records', (doseCount, expectedText) => {
  expect(describeReplace({ doses: doseCount })).toBe(expectedText);
});
