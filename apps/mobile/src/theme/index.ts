export * from './lettering';
export * from './measures';
export type { Palette, Tone } from './palettes';
export * from './textSize';
export * from './usePalette';
