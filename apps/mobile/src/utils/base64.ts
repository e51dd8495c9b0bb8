// Hermes and browsers both have these; React Native's types leave them out.
declare const btoa: (binary: string) => string;
declare const atob: (base64: string) => string;

export const toBase64 = (bytes: Uint8Array) =>
  btoa(String.fromCharCode(...bytes));

export const fromBase64 = (text: string) =>
  Uint8Array.from(atob(text), character => character.charCodeAt(0));
