const CRC8_TABLE = new Uint8Array(256).map((_, value) => {
  let crc = value;
  for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
    crc = crc & 0x80 ? (crc << 1) ^ 0x07 : crc << 1;
  }
  return crc;
});

/** Computes CRC-8/SMBUS. */
export function computeCrc8(bytes: ArrayLike<number>): number {
  let crc = 0;
  for (let index = 0; index < bytes.length; index++) crc = CRC8_TABLE[crc ^ bytes[index]];
  return crc;
}

/** Computes CRC-16/XMODEM. */
export function computeCrc16(bytes: Iterable<number>): number {
  let crc = 0;
  for (const value of bytes) {
    crc ^= value << 8;
    for (let bitIndex = 0; bitIndex < 8; bitIndex++) {
      crc = (crc & 0x8000 ? (crc << 1) ^ 0x1021 : crc << 1) & 0xffff;
    }
  }
  return crc;
}
