const graphemes = new Intl.Segmenter();

/** "Ravi Kumar" gives "R**** K****". A first character keeps its vowel signs and accents. */
export const maskedName = (name: string): string =>
  (name.match(/[\p{L}\p{N}][^\s.]*/gu) ?? [])
    .map(word => `${graphemes.segment(word).containing(0)?.segment}****`)
    .join(' ');
