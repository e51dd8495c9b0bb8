import { Platform } from 'react-native';

export const gaps = {
  hair: 2,
  tiny: 4,
  small: 8,
  medium: 12,
  gutter: 16,
  large: 20,
  wide: 24,
  section: 32,
} as const;

export const corners = {
  block: 6,
  banner: 12,
  tile: 16,
  panel: 20,
  sheet: 28,
  capsule: 999,
} as const;

export const sizes = {
  /** The least that anything tappable measures, each way. */
  target: Platform.OS === 'ios' ? 44 : 48,
  control: 52,
  /** Content stops widening here, on tablets and unfolded phones. */
  column: 560,
} as const;

export const PANEL_SHADOW = '0 4px 16px rgba(0, 0, 0, 0.08)';
