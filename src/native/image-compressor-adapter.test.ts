import { Image } from 'react-native-compressor';

import { createImageCompressorAdapter } from './image-compressor-adapter';

jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn(async () => '/9j/\n4AAQ\n') },
}));

it('requests base64 output within the edge limit', async () => {
  await createImageCompressorAdapter().compressImage('/cache/a.heic', 1600);

  expect(Image.compress).toHaveBeenCalledWith(
    'file:///cache/a.heic',
    expect.objectContaining({
      compressionMethod: 'auto',
      maxWidth: 1600,
      maxHeight: 1600,
      returnableOutputType: 'base64',
    }),
  );
});

it('decodes base64 that is wrapped in lines', async () => {
  const bytes = await createImageCompressorAdapter().compressImage('/cache/a.heic', 1600);

  expect([...bytes]).toEqual([0xff, 0xd8, 0xff, 0xe0, 0x00, 0x10]);
});
