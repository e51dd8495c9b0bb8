/** The zero of each decimal script that our customers' keyboards produce. */
const SCRIPT_ZEROS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66,
  0x0ce6, 0x0d66, 0xff10,
];

/** Direction marks and zero-width characters that ride along with a paste. */
const INVISIBLE = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** Turns digits of any of those scripts into 0-9 and drops invisible marks. */
export function plainDigits(typed: string): string {
  return typed.replace(INVISIBLE, '').replace(/[\u0660-\uff19]/g, character => {
    const code = character.charCodeAt(0);
    const zero = SCRIPT_ZEROS.find(start => code >= start && code < start + 10);
    return zero === undefined ? character : String(code - zero);
  });
}

/** A number such as a code or a token, without the spaces and dashes people group it by. */
export const ungroupedDigits = (typed: string) =>
  plainDigits(typed).replace(/[\s\u2010-\u2015\u2212-]/g, '');

/** Length in Unicode code points after trimming, the same in app and server. */
export const textLength = (text: string) => Array.from(text.trim()).length;

/** Spaces, joiners, direction marks, fillers and selectors: they shape words, but alone show nothing. */
const DRAWS_NOTHING =
  /\u034f|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|\udb40[\udc00-\uddef]|[\s\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]/g;

export const looksBlank = (text: string) => !text.replace(DRAWS_NOTHING, '');
