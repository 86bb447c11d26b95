import type { ColorName } from '@presentation/theme/colors';

export const TONES = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;
