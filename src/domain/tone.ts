export type Tone = 'success' | 'warning' | 'danger' | 'neutral';

export interface Chip {
  tone: Tone;
  label: string;
}
