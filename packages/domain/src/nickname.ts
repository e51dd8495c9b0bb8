import { textLength } from './typedText';
import { LONGEST_NICKNAME } from './wire/meters';

/** A nickname as it is kept: on one line, and null if blank. */
export const tidyNickname = (typed: string): string | null =>
  typed.replace(/\s+/g, ' ').trim() || null;

export const nicknameLength = (typed: string) =>
  textLength(tidyNickname(typed) ?? '');

export const isNicknameTooLong = (typed: string) =>
  nicknameLength(typed) > LONGEST_NICKNAME;
