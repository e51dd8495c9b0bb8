export type { Tone } from 'src/types/tone';
export * from './lettering';
export * from './measures';
export type { Palette } from './palettes';
export * from './textSize';
export * from './usePalette';
