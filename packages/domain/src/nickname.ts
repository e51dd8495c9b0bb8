import { looksBlank, textLength } from './typedText';
import { LONGEST_NICKNAME } from './wire/meters';

/** A nickname as it is kept: on one line, and null if it would look blank. */
export const tidyNickname = (typed: string): string | null =>
  looksBlank(typed) ? null : typed.replace(/\s+/g, ' ').trim();

export const nicknameLength = (typed: string) =>
  textLength(tidyNickname(typed) ?? '');

export const isNicknameTooLong = (typed: string) =>
  nicknameLength(typed) > LONGEST_NICKNAME;
