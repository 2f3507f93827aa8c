import { encodeJpeg, encodeSegment } from '../dev/sample-data/encode-jpeg';

const APP1_MARKER = 0xe1;

export function buildJpeg(width = 32, height = 24) {
  return encodeJpeg(width, height, (x, y) => [255 * x, 120, 255 * y]);
}

/** Returns `jpeg` with a segment inserted after its start marker. */
export function insertSegment(jpeg: Uint8Array, marker: number, payload: Uint8Array) {
  const segment = Buffer.from(encodeSegment(marker, [...payload]));
  return new Uint8Array(Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]));
}

/** Adds Exif data whose GPS directory holds the latitude 52° 31′ 12″ N. */
export function addGpsData(jpeg: Uint8Array) {
  const exifHex = [
    '457869660000', // "Exif"
    '4d4d002a00000008', // Big-endian TIFF header
    '0001 8825 0004 00000001 0000001a 00000000', // IFD0: the offset of the GPS directory
    '0002 0001 0002 00000002 4e000000', // GPSLatitudeRef
    '0002 0005 00000003 00000038 00000000', // GPSLatitude: the offset of three rationals
    '00000034 00000001 0000001f 00000001 0000000c 00000001',
  ];
  return insertSegment(jpeg, APP1_MARKER, Buffer.from(exifHex.join('').replaceAll(' ', ''), 'hex'));
}
