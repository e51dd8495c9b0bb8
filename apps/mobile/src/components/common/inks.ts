import { createContext, useContext } from 'react';
import { type Palette, type Tone, usePalette } from 'src/theme';

/** A colour for text or an icon, by its role. */
export type Ink = 'main' | 'soft' | 'faint' | 'accent' | 'onAccent' | Tone;

/** Set inside a gradient card, where every ink turns white or pale. */
export const OnSpotlight = createContext<keyof Palette['spotlight'] | null>(
  null,
);

export function useInk(ink: Ink): string {
  const palette = usePalette();
  const spotlight = useContext(OnSpotlight);
  if (ink === 'onAccent') return palette.onAccent;
  if (spotlight) {
    return ink === 'soft' || ink === 'faint'
      ? palette.spotlight[spotlight].softInk
      : palette.onSpotlight;
  }
  switch (ink) {
    case 'main':
      return palette.ink;
    case 'soft':
      return palette.inkSoft;
    case 'faint':
      return palette.inkFaint;
    case 'accent':
      return palette.accentInk;
    default:
      return palette.tones[ink].ink;
  }
}
