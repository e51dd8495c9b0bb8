import { StyleSheet, useColorScheme } from 'react-native';
import { create } from 'zustand';
import { storedRecord } from 'src/utils/records';
import { daylight, midnight, type Palette } from './palettes';

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

const savedChoice = storedRecord<Appearance>('appearance');

export const useAppearance = create<Appearance>(
  () => savedChoice.read() ?? 'dark',
);

export function chooseAppearance(choice: Appearance) {
  savedChoice.write(choice);
  useAppearance.setState(choice, true);
}

export function usePalette(): Palette {
  const choice = useAppearance();
  const system = useColorScheme();
  return (choice === 'system' ? system : choice) === 'light'
    ? daylight
    : midnight;
}

/** Builds a stylesheet once for each palette and returns the hook that picks one. */
export function paletteStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles & StyleSheet.NamedStyles<Styles>,
) {
  const light = StyleSheet.create<Styles>(build(daylight));
  const dark = StyleSheet.create<Styles>(build(midnight));
  return function useStyles(): Styles {
    return usePalette().dark ? dark : light;
  };
}
