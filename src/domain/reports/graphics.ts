import { COLOR_SCHEMES } from '../../theme/colors';
import type { Tone } from '../tone';
import { html, type Html } from './html';

const { brand, onBrand, brandYellow, surface } = COLOR_SCHEMES.light;

/** A tick, an exclamation mark, a cross and a dash, as on screen. */
const TONE_GLYPHS: Record<Tone, string> = {
  success: 'm4.8 8.3 2.2 2.2 4.2-4.9',
  warning: 'M8 4.2v4.4M8 11.6v.1',
  danger: 'm5.4 5.4 5.2 5.2m0-5.2-5.2 5.2',
  neutral: 'M5 8h6',
};

export const BRAND_MARK = html`<svg viewBox="-6 -6 44 44" fill="none" aria-hidden="true">
  <rect x="-6" y="-6" width="44" height="44" rx="10" fill="${brand}" />
  <g stroke="${onBrand}" stroke-width="3" stroke-linecap="round">
    <circle cx="15" cy="10" r="7" />
    <path d="M20.3 15.3 24.5 19.5" />
    <path d="M3 25h26M3 30h26" stroke="${brandYellow}" stroke-width="2.6" />
  </g>
</svg>`;

/** Takes its colour from the nearest ancestor that has a tone's class. */
export function renderToneIcon(tone: Tone): Html {
  return html`<svg class="icon" viewBox="0 0 16 16" fill="none" aria-hidden="true">
    <circle cx="8" cy="8" r="7.5" fill="currentColor" />
    <path d="${TONE_GLYPHS[tone]}" stroke="${surface}" stroke-width="1.7" stroke-linecap="round" />
  </svg>`;
}
