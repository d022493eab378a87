import type { Tone } from '../domain/tone';
import type { ColorName } from './colors';

/** Each tone has its own icon shape, so that colour is never the only cue. */
export const TONE_STYLES = {
  success: { color: 'success', tint: 'successTint', icon: 'checkmark-circle' },
  warning: { color: 'warning', tint: 'warningTint', icon: 'alert-circle' },
  danger: { color: 'danger', tint: 'dangerTint', icon: 'close-circle' },
  neutral: { color: 'neutral', tint: 'neutralTint', icon: 'remove-circle' },
} as const satisfies Record<Tone, { color: ColorName; tint: ColorName; icon: string }>;
