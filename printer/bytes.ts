/** Parses hexadecimal byte pairs, with or without spaces between them. */
export function parseHex(hex: string): Uint8Array {
  return new Uint8Array((hex.match(/\w\w/g) ?? []).map((pair) => parseInt(pair, 16)));
}

export function concatBytes(parts: readonly ArrayLike<number>[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function hasPrefix(bytes: Uint8Array, prefix: Uint8Array): boolean {
  return prefix.every((value, index) => bytes[index] === value);
}

export function hasBits(value: number, mask: number): boolean {
  return (value & mask) !== 0;
}

export function encodeUint16Le(value: number): number[] {
  return [value & 0xff, value >> 8];
}

export function encodeUint16Be(value: number): number[] {
  return [value >> 8, value & 0xff];
}

export function readUint16Le(bytes: Uint8Array, offset: number): number {
  return bytes[offset] | (bytes[offset + 1] << 8);
}

export function readUint16Be(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

const REVERSED_BYTES = new Uint8Array(256).map((_, value) =>
  parseInt(value.toString(2).padStart(8, '0').split('').reverse().join(''), 2),
);

/** Reverses the bit order within each byte and keeps the byte order. */
export function reverseBits(bytes: Uint8Array): Uint8Array {
  return bytes.map((value) => REVERSED_BYTES[value]);
}
