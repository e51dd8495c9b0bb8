export const looksLikeSerial = (text: string) => /^\d{11}(?:\d\d)?$/.test(text);
