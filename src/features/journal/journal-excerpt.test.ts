import { buildExcerpt } from './journal-excerpt';

it('joins the lines of an entry', () => {
  expect(buildExcerpt('First.\n\nSecond.', '')).toEqual([
    { text: 'First. Second.', isMatch: false },
  ]);
});

it('marks each search word in any case', () => {
  const matches = buildExcerpt('Sore knee (left).', 'sore (left)').filter(({ isMatch }) => isMatch);

  expect(matches.map(({ text }) => text)).toEqual(['Sore', '(left)']);
});

it('starts a few words before a match that is far into the entry', () => {
  const parts = buildExcerpt(`${'Nothing new today. '.repeat(50)}Sore knee.`, 'knee');

  expect(parts.map(({ text }) => text).join('')).toBe('…Nothing new today. Sore knee.');
});
