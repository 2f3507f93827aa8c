import { createIdGenerator } from './id-generator';

it('replaces the last four digits of a random UUID with a counter', () => {
  const generateId = createIdGenerator(() => '62e857b7-2c7d-4272-8cbc-062d7eb8f3a1');

  expect([generateId(), generateId()]).toEqual([
    '62e857b7-2c7d-4272-8cbc-062d7eb80000',
    '62e857b7-2c7d-4272-8cbc-062d7eb80001',
  ]);
});

it('takes a new random UUID when the counter overflows', () => {
  const generateRandomUuid = jest
    .fn()
    .mockReturnValueOnce('aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa')
    .mockReturnValueOnce('bbbbbbbb-bbbb-4bbb-8bbb-bbbbbbbbbbbb');

  const ids = Array.from({ length: 65_537 }, createIdGenerator(generateRandomUuid));

  expect(ids.slice(-2)).toEqual([
    'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaffff',
    'bbbbbbbb-bbbb-4bbb-8bbb-bbbbbbbb0000',
  ]);
});
