import { addGpsData, buildJpeg, insertSegment } from '../../test/build-jpeg';
import { stripJpegMetadata } from './jpeg';

const PLAIN_JPEG = buildJpeg(800, 600);

function appendBeforeEnd(jpeg: Uint8Array, bytes: number[]) {
  return new Uint8Array([...jpeg.subarray(0, -2), ...bytes, 0xff, 0xd9]);
}

it('reads the dimensions', () => {
  expect(stripJpegMetadata(PLAIN_JPEG)).toMatchObject({ width: 800, height: 600 });
});

it.each([
  ['GPS data', addGpsData(PLAIN_JPEG)],
  ['an IPTC record', insertSegment(PLAIN_JPEG, 0xed, Buffer.from('Photoshop 3.0'))],
  ['a comment', insertSegment(PLAIN_JPEG, 0xfe, Buffer.from('At home'))],
  ['a thumbnail', insertSegment(PLAIN_JPEG, 0xe1, buildJpeg(16, 16))],
  ['a comment after the scan', appendBeforeEnd(PLAIN_JPEG, [0xff, 0xfe, 0, 3, 65])],
  ['fill bytes', appendBeforeEnd(PLAIN_JPEG, [0xff, 0xff])],
  ['an appended image', new Uint8Array([...PLAIN_JPEG, ...addGpsData(buildJpeg())])],
])('removes %s and nothing else', (_description, jpeg) => {
  expect(stripJpegMetadata(jpeg).bytes).toEqual(PLAIN_JPEG);
});

it('keeps stuffed bytes and restart markers in the scan', () => {
  const jpeg = appendBeforeEnd(PLAIN_JPEG, [0xff, 0x00, 0xff, 0xd0, 0x12]);

  expect(stripJpegMetadata(jpeg).bytes).toEqual(jpeg);
});

it.each([
  ['an empty file', new Uint8Array()],
  ['text', Buffer.from('not an image')],
  ['a truncated header', PLAIN_JPEG.subarray(0, 40)],
  ['a truncated scan', PLAIN_JPEG.subarray(0, -20)],
  ['a file without a frame', new Uint8Array([0xff, 0xd8, 0xff, 0xd9])],
])('refuses %s', (_description, bytes) => {
  expect(() => stripJpegMetadata(bytes)).toThrow(/JPEG/);
});
