import { type Tone } from 'src/types/tone';

/** Bright `fill` is for dots and bars; text and icons use `ink`, which is readable on `wash`. */
interface ToneColours {
  fill: string;
  wash: string;
  ink: string;
}

interface SpotlightColours {
  stops: readonly [string, string, string];
  softInk: string;
  glow: string;
}

export interface Palette {
  dark: boolean;
  page: string;
  panel: string;
  lifted: string;
  well: string;
  ink: string;
  inkSoft: string;
  inkFaint: string;
  accent: string;
  accentWash: string;
  accentInk: string;
  onAccent: string;
  rule: string;
  outline: string;
  fieldStroke: string;
  backdrop: string;
  block: string;
  onSpotlight: string;
  frost: string;
  frostStroke: string;
  tones: Record<Tone, ToneColours>;
  spotlight: Record<'normal' | 'alarm', SpotlightColours>;
}

const TONE_FILLS: Record<Tone, string> = {
  good: '#10B981',
  caution: '#F59E0B',
  problem: '#EF4444',
  notice: '#3B82F6',
  neutral: '#6B7280',
};

function toneColours(inks: Record<Tone, string>, washOpacity: string) {
  const of = (tone: Tone): ToneColours => ({
    fill: TONE_FILLS[tone],
    wash: TONE_FILLS[tone] + washOpacity,
    ink: inks[tone],
  });
  return {
    good: of('good'),
    caution: of('caution'),
    problem: of('problem'),
    notice: of('notice'),
    neutral: of('neutral'),
  };
}

const IN_BOTH = {
  onAccent: '#0A0E1A',
  fieldStroke: '#6B7280',
  onSpotlight: '#FFFFFF',
  frost: '#FFFFFF1A',
  frostStroke: '#FFFFFF24',
};

export const daylight: Palette = {
  ...IN_BOTH,
  dark: false,
  page: '#FAFAFA',
  panel: '#FFFFFF',
  lifted: '#FFFFFF',
  well: '#F4F5F7',
  ink: '#111827',
  inkSoft: '#4B5563',
  inkFaint: '#636B78',
  accent: '#10B981',
  accentWash: '#10B9811A',
  accentInk: '#047857',
  rule: '#1118270F',
  outline: '#E5E7EB',
  backdrop: '#0A0E1A66',
  block: '#E5E7EB',
  tones: toneColours(
    {
      good: '#047857',
      caution: '#92400E',
      problem: '#B91C1C',
      notice: '#1D4ED8',
      neutral: '#4B5563',
    },
    '1A',
  ),
  spotlight: {
    normal: {
      stops: ['#047857', '#065F46', '#064E3B'],
      softInk: '#D1FAE5',
      glow: '#04785740',
    },
    alarm: {
      stops: ['#B91C1C', '#991B1B', '#7F1D1D'],
      softInk: '#FEE2E2',
      glow: '#EF444440',
    },
  },
};

export const midnight: Palette = {
  ...IN_BOTH,
  dark: true,
  page: '#0A0E1A',
  panel: '#111827',
  lifted: '#1F2937',
  well: '#171F2E',
  ink: '#FAFAFA',
  inkSoft: '#9CA3AF',
  inkFaint: '#8B95A5',
  accent: '#34D399',
  accentWash: '#34D39924',
  accentInk: '#34D399',
  rule: '#FFFFFF0F',
  outline: '#374151',
  backdrop: '#00000099',
  block: '#374151',
  tones: toneColours(
    {
      good: '#34D399',
      caution: '#FBBF24',
      problem: '#F87171',
      notice: '#60A5FA',
      neutral: '#9CA3AF',
    },
    '29',
  ),
  spotlight: {
    normal: {
      stops: ['#0E2A23', '#062018', '#031914'],
      softInk: '#9CD9C0',
      glow: '#10B98126',
    },
    alarm: {
      stops: ['#2A1314', '#220F10', '#180A0B'],
      softInk: '#FCA5A5',
      glow: '#EF444426',
    },
  },
};
