import { textLength } from './typedText';
import { LONGEST_NICKNAME } from './wire/meters';

/** Spaces, joiners, direction marks, fillers and selectors: they shape a name, but alone show nothing. */
const DRAWS_NOTHING =
  /\u034f|[\u17b4-\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|\udb40[\udc00-\uddef]|[\s\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\uffa0]/g;

/** A nickname as it is kept: on one line, and null if it would look blank. */
export const tidyNickname = (typed: string): string | null =>
  typed.replace(DRAWS_NOTHING, '') ? typed.replace(/\s+/g, ' ').trim() : null;

export const nicknameLength = (typed: string) =>
  textLength(tidyNickname(typed) ?? '');

export const isNicknameTooLong = (typed: string) =>
  nicknameLength(typed) > LONGEST_NICKNAME;
