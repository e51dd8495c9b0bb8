import { looksBlank, textLength } from './typedText';

export interface TextLimits {
  least: number;
  most: number;
}

export const DESCRIPTION_LIMITS: TextLimits = { least: 10, most: 1000 };
export const COMMENT_LIMITS: TextLimits = { least: 1, most: 1000 };
/** The note that may go with a change of status. */
export const NOTE_LIMITS: TextLimits = { least: 0, most: 1000 };

export const MOST_COMMENTS = 50;

export const PHOTO_LIMITS = {
  count: 3,
  megabytes: 15,
  megapixels: 64,
  /** Photos are kept no wider or taller than this, so phones shrink them to it first. */
  keptSide: 1600,
} as const;

export const MOST_PHOTO_BYTES = PHOTO_LIMITS.megabytes * 1024 * 1024;

export type TextProblem = 'TooShort' | 'TooLong';

export function textProblem(
  text: string,
  { least, most }: TextLimits,
): TextProblem | null {
  const length = textLength(text);
  if ((looksBlank(text) ? 0 : length) < least) return 'TooShort';
  return length > most ? 'TooLong' : null;
}

/** A paste can bring a NUL or half of a surrogate pair, which nobody can see and the server cannot store. */
export const storableWords = (typed: string) =>
  Array.from(typed)
    .filter(
      character => character !== '\0' && !/^[\ud800-\udfff]$/.test(character),
    )
    .join('');
