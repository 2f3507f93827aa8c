import { shareAsync } from 'expo-sharing';

import { createShareSheetAdapter } from './share-sheet-adapter';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

it('shares a path as an encoded file URI', async () => {
  await createShareSheetAdapter().shareFile('/cache/100% #1.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///cache/100%25%20%231.csv', {
    mimeType: 'text/csv',
  });
});
