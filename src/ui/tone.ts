import type { ColorName } from './tokens';

export type Tone = 'accent' | 'success' | 'warning' | 'danger' | 'neutral';

export const TONE_COLORS: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  accent: { background: 'accentMuted', foreground: 'accent' },
  success: { background: 'successMuted', foreground: 'success' },
  warning: { background: 'warningMuted', foreground: 'warning' },
  danger: { background: 'dangerMuted', foreground: 'danger' },
  neutral: { background: 'surfaceMuted', foreground: 'textSecondary' },
};
