// A baseline JPEG encoder that paints each 8 × 8 block in one color. That is enough for smooth
// gradients, and needs neither a canvas nor a DCT, so it runs in the browser and in Node alike.

export type Rgb = [red: number, green: number, blue: number];

const BLOCK_SIZE = 8;
const COMPONENT_IDS = [1, 2, 3];
const DC_CATEGORY_COUNT = 12;
const MAX_CODE_LENGTH = 16;
const END_OF_BLOCK_CODE = '0';

function repeatValue(value: number, count: number): number[] {
  return Array<number>(count).fill(value);
}

function encodeUint16(value: number): number[] {
  return [Math.floor(value / 256), value % 256];
}

export function encodeSegment(marker: number, payload: number[]): number[] {
  return [0xff, marker, ...encodeUint16(payload.length + 2), ...payload];
}

function encodeHeaders(width: number, height: number): number[] {
  // With a divisor of 8, a block's DC coefficient equals its level-shifted color.
  const quantizationTable = [0, ...repeatValue(BLOCK_SIZE, BLOCK_SIZE * BLOCK_SIZE)];
  const frame = [8, ...encodeUint16(height), ...encodeUint16(width), COMPONENT_IDS.length];
  // DC category n has the code of n ones and a zero. The only AC symbol is end-of-block.
  const dcTable = [
    0x00,
    ...repeatValue(1, DC_CATEGORY_COUNT),
    ...repeatValue(0, MAX_CODE_LENGTH - DC_CATEGORY_COUNT),
    ...Array(DC_CATEGORY_COUNT).keys(),
  ];
  const acTable = [0x10, 1, ...repeatValue(0, MAX_CODE_LENGTH - 1), 0];
  const scan = [COMPONENT_IDS.length, ...COMPONENT_IDS.flatMap((id) => [id, 0]), 0, 63, 0];

  return [
    ...encodeSegment(0xdb, quantizationTable),
    ...encodeSegment(0xc0, [...frame, ...COMPONENT_IDS.flatMap((id) => [id, 0x11, 0])]),
    ...encodeSegment(0xc4, [...dcTable, ...acTable]),
    ...encodeSegment(0xda, scan),
  ];
}

/** Returns Y, Cb and Cr, each centered on 0. */
function convertToYCbCr([red, green, blue]: Rgb): number[] {
  const luma = 0.299 * red + 0.587 * green + 0.114 * blue;
  return [luma - 128, 0.564 * (blue - luma), 0.713 * (red - luma)].map(Math.round);
}

function encodeBlockBits(dcDifference: number): string {
  if (dcDifference === 0) {
    return `0${END_OF_BLOCK_CODE}`;
  }
  const category = Math.abs(dcDifference).toString(2).length;
  const magnitude = dcDifference > 0 ? dcDifference : dcDifference + 2 ** category - 1;
  const magnitudeBits = magnitude.toString(2).padStart(category, '0');
  return `${'1'.repeat(category)}0${magnitudeBits}${END_OF_BLOCK_CODE}`;
}

function packScanBits(bits: string): number[] {
  const bytes: number[] = [];
  for (let offset = 0; offset < bits.length; offset += 8) {
    const byte = Number.parseInt(bits.slice(offset, offset + 8).padEnd(8, '1'), 2);
    bytes.push(byte);
    if (byte === 0xff) {
      bytes.push(0);
    }
  }
  return bytes;
}

/** `getColor` receives the position of a block as fractions of the width and the height. */
export function encodeJpeg(
  width: number,
  height: number,
  getColor: (x: number, y: number) => Rgb,
): Uint8Array {
  let bits = '';
  let previousLevels = [0, 0, 0];
  for (let top = 0; top < height; top += BLOCK_SIZE) {
    for (let left = 0; left < width; left += BLOCK_SIZE) {
      const levels = convertToYCbCr(getColor(left / width, top / height));
      for (const [index, level] of levels.entries()) {
        bits += encodeBlockBits(level - (previousLevels[index] ?? 0));
      }
      previousLevels = levels;
    }
  }
  return new Uint8Array([
    0xff,
    0xd8,
    ...encodeHeaders(width, height),
    ...packScanBits(bits),
    0xff,
    0xd9,
  ]);
}
