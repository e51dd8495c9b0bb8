/** A token's check field: CRC-16/MODBUS with its two bytes swapped. */
export function crcField(bytes: Uint8Array): number {
  let crc = 0xffff;
  for (const byte of bytes) {
    crc ^= byte;
    for (let bit = 0; bit < 8; bit++) {
      crc = crc & 1 ? (crc >>> 1) ^ 0xa001 : crc >>> 1;
    }
  }
  return ((crc & 0xff) << 8) | (crc >>> 8);
}
