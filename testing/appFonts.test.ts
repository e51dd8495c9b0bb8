import { readFileSync } from 'node:fs';
import { create as openFont } from 'fontkit';
import { describe, expect, test } from 'vitest';
import { TRANSLATIONS } from '../apps/mobile/src/i18n';
import { fontFamilies, letteringFor } from '../apps/mobile/src/theme/lettering';

describe.each(Object.values(fontFamilies))('%s', family => {
  const font = openFont(
    readFileSync(`apps/mobile/src/assets/fonts/${family}.ttf`),
  );
  const hindi = JSON.stringify(TRANSLATIONS.hi);

  test('has every character of every language', () => {
    const characters = [...new Set(`₹−${JSON.stringify(TRANSLATIONS)}`)];
    expect(characters).toContain('ँ');
    expect(
      characters.filter(one => !font.hasGlyphForCodePoint(one.codePointAt(0))),
    ).toEqual([]);
  });

  test('keeps every Hindi word inside its line, unspaced', () => {
    // A phone centres the font's ascent and descent in the line.
    const middle = (font.ascent + font.descent) / 2;
    const reaches = [...new Set(hindi.match(/[\u0900-\u097f]+/g))].flatMap(
      word => {
        const { minY, maxY } = font.layout(word).bbox;
        return [maxY - middle, middle - minY];
      },
    );
    const needed = (2 * Math.max(...reaches)) / font.unitsPerEm;
    for (const style of Object.values(letteringFor(hindi))) {
      expect(style.lineHeight / style.fontSize).toBeGreaterThanOrEqual(needed);
      expect(style.letterSpacing).toBe(0);
    }
  });
});
