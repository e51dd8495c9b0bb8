/** Weight is chosen by font file, under its PostScript name. */
export const fontFamilies = {
  regular: 'Poppins-Regular',
  medium: 'Poppins-Medium',
  semibold: 'Poppins-SemiBold',
  bold: 'Poppins-Bold',
} as const;

export type Weight = keyof typeof fontFamilies;

const letters = (
  fontSize: number,
  lineHeight: number,
  weight: Weight,
  letterSpacing = 0,
) => ({
  fontSize,
  lineHeight,
  letterSpacing,
  fontFamily: fontFamilies[weight],
});

export const lettering = {
  giant: letters(32, 40, 'bold', -0.4),
  figure: letters(28, 36, 'bold', -0.4),
  headline: letters(24, 32, 'bold', -0.3),
  heading: letters(20, 28, 'semibold', -0.2),
  title: letters(18, 24, 'semibold', -0.1),
  large: letters(16, 24, 'regular'),
  normal: letters(14, 20, 'regular'),
  small: letters(13, 18, 'regular'),
  note: letters(12, 16, 'regular', 0.1),
  tiny: letters(11, 14, 'medium', 0.2),
  capitals: { ...letters(11, 14, 'semibold', 1), textTransform: 'uppercase' },
} as const;

export type Lettering = keyof typeof lettering;

const DEVANAGARI = /[\u0900-\u097f]/;

/** In font sizes. A phone cuts off the vowel signs of Poppins in a shorter line. */
const DEVANAGARI_LINE = 1.55;

/** No spacing, which would break the stroke that joins a word's letters. */
const devanagariLettering = Object.fromEntries(
  Object.entries(lettering).map(([size, style]) => [
    size,
    {
      ...style,
      lineHeight: Math.ceil(style.fontSize * DEVANAGARI_LINE),
      letterSpacing: 0,
    },
  ]),
) as typeof lettering;

export const letteringFor = (text: string) =>
  DEVANAGARI.test(text) ? devanagariLettering : lettering;

/** How far the system's text size may enlarge ours. */
export const MOST_FONT_SCALE = 1.6;
/** Titles and tabs stay on screen, so they grow less and leave room for the rest. */
export const MOST_BAR_FONT_SCALE = 1.3;
