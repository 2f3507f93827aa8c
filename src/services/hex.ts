const HEX_RADIX = 16;

export function formatHex(buffer: ArrayBuffer): string {
  const bytes = Array.from(new Uint8Array(buffer));
  return bytes.map((byte) => byte.toString(HEX_RADIX).padStart(2, '0')).join('');
}
