import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import { shippedFile } from '../../shippedFiles';

export interface Typeface {
  name: string;
  bytes: Buffer;
  glyphs: Font;
}

const loaded = new Map<string, Typeface>();

function typeface(name: string): Typeface {
  let face = loaded.get(name);
  if (!face) {
    const bytes = readFileSync(shippedFile(`assets/fonts/${name}.ttf`));
    face = { name, bytes, glyphs: create(bytes) as Font };
    loaded.set(name, face);
  }
  return face;
}

export const poppins = (bold = false) =>
  typeface(bold ? 'Poppins-SemiBold' : 'Poppins-Regular');

/** Poppins covers Latin and Devanagari. These cover India's other main scripts. */
const OTHER_SCRIPTS = [
  'Bengali',
  'Gujarati',
  'Gurmukhi',
  'Kannada',
  'Malayalam',
  'Oriya',
  'Tamil',
  'Telugu',
].map(script => ({
  letter: new RegExp(`\\p{Script=${script}}`, 'u'),
  font: `NotoSans${script}-Regular`,
}));

const NEEDS_NO_GLYPH = /\p{Default_Ignorable_Code_Point}/gu;

/** A typeface with a glyph for every letter of the text, if we have one. */
export function typefaceFor(text: string, bold = false): Typeface | undefined {
  const script = OTHER_SCRIPTS.find(({ letter }) => letter.test(text));
  const face = script ? typeface(script.font) : poppins(bold);
  const covered = Array.from(text.replace(NEEDS_NO_GLYPH, '')).every(letter =>
    face.glyphs.hasGlyphForCodePoint(letter.codePointAt(0) ?? 0),
  );
  return covered ? face : undefined;
}
