import { useIsDark } from '@/ui/theme';

const HUES = {
  slate: { fill: '#5B6B82', light: '#4F5F75', dark: '#B6C2D2' },
  teal: { fill: '#0E7490', light: '#0C6780', dark: '#22D3EE' },
  green: { fill: '#15803D', light: '#146C35', dark: '#4ADE80' },
  blue: { fill: '#1D4ED8', light: '#1D4ED8', dark: '#93B4FD' },
  purple: { fill: '#7E22CE', light: '#7E22CE', dark: '#D0A5FB' },
  amber: { fill: '#B45309', light: '#994607', dark: '#FBBF24' },
};

const HUE_OF_LEVEL: Record<string, keyof typeof HUES> = {
  'B+': 'teal',
  BB: 'teal',
  A: 'green',
  AA: 'blue',
  AAA: 'purple',
  AAAA: 'amber',
  Gold: 'amber',
  Bonus: 'teal',
  Provisional: 'teal',
  Qualifying: 'green',
};

export interface LevelColors {
  /** Behind white text. */
  fill: string;
  /** Text and lines on a surface or on `tint`. */
  ink: string;
  tint: string;
}

export function useLevelColors(): (level: string) => LevelColors {
  const isDark = useIsDark();
  return (level) => {
    const { fill, light, dark } = HUES[HUE_OF_LEVEL[level] ?? 'slate'];
    return { fill, ink: isDark ? dark : light, tint: fill + (isDark ? '47' : '21') };
  };
}
