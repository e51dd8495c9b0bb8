import { S7, S9 } from './misty1Tables';

/** MISTY1 (RFC 2994) on one 64-bit block, which STS calls EA11. FI, FO and FL are the RFC's names. */
export const KEY_BYTES = 16;

/** One of eight 16-bit words; the index wraps. */
type Words = (index: number) => number;

interface KeySchedule {
  k: Words;
  q: Words;
}

const s7 = (index: number) => S7[index] ?? 0;
const s9 = (index: number) => S9[index] ?? 0;

function fi(input: number, key: number): number {
  const nine = s9(input >>> 7) ^ (input & 0x7f);
  const seven = s7(input & 0x7f) ^ (nine & 0x7f) ^ (key >>> 9);
  return (seven << 9) | (s9(nine ^ (key & 0x1ff)) ^ seven);
}

function scheduleOf(key: Uint8Array): KeySchedule {
  if (key.length !== KEY_BYTES) {
    throw new RangeError(`A decoder key has ${KEY_BYTES} bytes`);
  }
  const view = new DataView(key.buffer, key.byteOffset, KEY_BYTES);
  const k: Words = index => view.getUint16((index % 8) * 2);
  return { k, q: index => fi(k(index), k(index + 1)) };
}

function fo({ k, q }: KeySchedule, input: number, round: number): number {
  const low = input & 0xffff;
  const first = fi((input >>> 16) ^ k(round), q(round + 5)) ^ low;
  const second = fi(low ^ k(round + 2), q(round + 1)) ^ first;
  const third = fi(first ^ k(round + 7), q(round + 3)) ^ second;
  return ((second ^ k(round + 4)) << 16) | third;
}

function flKeys({ k, q }: KeySchedule, layer: number): [number, number] {
  const half = layer >> 1;
  return layer % 2 ? [q(half + 2), k(half + 4)] : [k(half), q(half + 6)];
}

function fl(schedule: KeySchedule, input: number, layer: number): number {
  const [andKey, orKey] = flKeys(schedule, layer);
  const low = (input & 0xffff) ^ ((input >>> 16) & andKey);
  return (((input >>> 16) ^ (low | orKey)) << 16) | low;
}

function flInverse(schedule: KeySchedule, input: number, layer: number) {
  const [andKey, orKey] = flKeys(schedule, layer);
  const high = (input >>> 16) ^ ((input & 0xffff) | orKey);
  return (high << 16) | ((input & 0xffff) ^ (high & andKey));
}

const highHalf = (block: bigint) => Number(block >> 32n);
const lowHalf = (block: bigint) => Number(BigInt.asUintN(32, block));
const joined = (high: number, low: number) =>
  (BigInt(high >>> 0) << 32n) | BigInt(low >>> 0);

export function encryptBlock(key: Uint8Array, block: bigint): bigint {
  const schedule = scheduleOf(key);
  let left = highHalf(block);
  let right = lowHalf(block);
  for (const round of [0, 2, 4, 6]) {
    left = fl(schedule, left, round);
    right = fl(schedule, right, round + 1) ^ fo(schedule, left, round);
    left ^= fo(schedule, right, round + 1);
  }
  return joined(fl(schedule, right, 9), fl(schedule, left, 8));
}

export function decryptBlock(key: Uint8Array, block: bigint): bigint {
  const schedule = scheduleOf(key);
  let right = flInverse(schedule, highHalf(block), 9);
  let left = flInverse(schedule, lowHalf(block), 8);
  for (const round of [6, 4, 2, 0]) {
    left ^= fo(schedule, right, round + 1);
    right = flInverse(schedule, right ^ fo(schedule, left, round), round + 1);
    left = flInverse(schedule, left, round);
  }
  return joined(left, right);
}
