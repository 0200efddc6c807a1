import dark from './dark.json';
import light from './light.json';
import palette from './palette.json';
import type typeScale from './typeScale.json';

export const FONT_FAMILY = 'Plus Jakarta Sans';

/** Each tone has a `text-<tone>-color` token. */
export const TONES = [
  'basic',
  'hint',
  'primary',
  'success',
  'warning',
  'danger',
  'control',
  'inverse',
  'inverseLink',
] as const;

export type Tone = (typeof TONES)[number];
/** The tones that also have an opaque `background-<tone>-color` tint. */
export type TintedTone = 'primary' | 'success' | 'warning' | 'danger';
export type TextCategory = keyof typeof typeScale;
export type Theme = typeof palette & typeof light;

export const THEMES: Record<'light' | 'dark', Theme> = {
  light: { ...palette, ...light },
  dark: { ...palette, ...dark },
};
