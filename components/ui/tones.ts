import type { ColorName } from '@/constants/colors';
import type { IconName } from './Icon';

export type Tone = 'info' | 'success' | 'warning' | 'error';

/** Each tone has its own icon, so that colour is never the only signal. */
export const TONES: Record<Tone, { icon: IconName; accent: ColorName; fill: ColorName }> = {
  info: { icon: 'info', accent: 'muted', fill: 'field' },
  success: { icon: 'check-circle', accent: 'success', fill: 'successTint' },
  warning: { icon: 'alert-triangle', accent: 'orangeText', fill: 'tint' },
  error: { icon: 'alert-circle', accent: 'error', fill: 'errorTint' },
};
