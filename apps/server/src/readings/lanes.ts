/** Transactions at once, so that the database works on one while we prepare another. */
export const LANES = 3;

/** A meter keeps to one lane, so its readings stay in order and lanes never wait on each other. */
export const laneOf = (serial: string) => Number(serial.slice(-5, -1)) % LANES;

export const looksLikeSerial = (text: string) => /^\d{11}(?:\d\d)?$/.test(text);
