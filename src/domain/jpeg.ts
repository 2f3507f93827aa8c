// A JPEG is a sequence of segments. Each starts with 0xFF and a marker byte, and all but the first
// and last continue with a two-byte length that counts itself.

const MARKER_PREFIX = 0xff;
const MARKER_LENGTH = 2;
const START_OF_IMAGE = 0xd8;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const COMMENT = 0xfe;
/** Baseline, extended and progressive frame headers, which hold the dimensions. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const FRAME_HEIGHT_OFFSET = 5;
const FRAME_WIDTH_OFFSET = 7;

interface Segment {
  marker: number;
  bytes: Uint8Array;
}

export interface Jpeg {
  bytes: Uint8Array;
  width: number;
  height: number;
}

function readByte(bytes: Uint8Array, offset: number): number {
  const byte = bytes[offset];
  if (byte === undefined) {
    throw new Error(`The JPEG has ${bytes.length} bytes; expected one at offset ${offset}.`);
  }
  return byte;
}

function readUint16(bytes: Uint8Array, offset: number): number {
  return readByte(bytes, offset) * 256 + readByte(bytes, offset + 1);
}

/** APP0 to APP15 hold Exif (with GPS), XMP, IPTC, color profiles and thumbnails. */
function isMetadataMarker(marker: number): boolean {
  return (marker >= 0xe0 && marker <= 0xef) || marker === COMMENT;
}

/** Inside scan data, 0xFF precedes only a stuffed zero or a restart marker. */
function findScanEnd(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const nextByte = readByte(bytes, offset + 1);
    const isScanData = nextByte === 0 || (nextByte >= 0xd0 && nextByte <= 0xd7);
    if (!isScanData) {
      return offset;
    }
    offset = bytes.indexOf(MARKER_PREFIX, offset + MARKER_LENGTH);
  }
  throw new Error(`The JPEG scan at offset ${startOffset} has no end marker.`);
}

function findSegmentEnd(bytes: Uint8Array, offset: number, marker: number): number {
  if (marker === START_OF_IMAGE || marker === END_OF_IMAGE) {
    return offset + MARKER_LENGTH;
  }
  const headerEnd = offset + MARKER_LENGTH + readUint16(bytes, offset + MARKER_LENGTH);
  return marker === START_OF_SCAN ? findScanEnd(bytes, headerEnd) : headerEnd;
}

/** Stops at the end of the image, which drops an appended video or second image. */
function listSegments(bytes: Uint8Array): Segment[] {
  const segments: Segment[] = [];
  let offset = 0;
  while (segments.at(-1)?.marker !== END_OF_IMAGE) {
    if (readByte(bytes, offset) !== MARKER_PREFIX) {
      throw new Error(`The file has no JPEG marker at offset ${offset}.`);
    }
    const marker = readByte(bytes, offset + 1);
    if (marker === MARKER_PREFIX) {
      // Any number of fill bytes can precede a marker.
      offset += 1;
      continue;
    }
    const endOffset = findSegmentEnd(bytes, offset, marker);
    segments.push({ marker, bytes: bytes.subarray(offset, endOffset) });
    offset = endOffset;
  }
  return segments;
}

/**
 * Returns the same pixels with no metadata. That removes the orientation tag, so the pixels must be
 * upright already. Throws if `sourceBytes` is not a complete JPEG.
 */
export function stripJpegMetadata(sourceBytes: Uint8Array): Jpeg {
  const segments = listSegments(sourceBytes).filter(({ marker }) => !isMetadataMarker(marker));
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame) {
    throw new Error('The JPEG has no frame header.');
  }

  const buffer = new Uint8Array(sourceBytes.length);
  let byteCount = 0;
  for (const segment of segments) {
    buffer.set(segment.bytes, byteCount);
    byteCount += segment.bytes.length;
  }
  return {
    bytes: buffer.slice(0, byteCount),
    width: readUint16(frame.bytes, FRAME_WIDTH_OFFSET),
    height: readUint16(frame.bytes, FRAME_HEIGHT_OFFSET),
  };
}
