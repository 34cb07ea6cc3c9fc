import { selectVariant } from './select-variant';

export interface Coat {
  fur: string;
  ears: string;
  collar: string;
}

/** `fill` and `halo` are dark enough for white text in both schemes. */
export interface Backdrop {
  fill: string;
  halo: string;
  soft: string;
}

export const COATS = {
  golden: { fur: '#e3b070', ears: '#b97c3c', collar: '#cf6653' },
  chocolate: { fur: '#8a6a55', ears: '#4d3a30', collar: '#8dd2ad' },
  cream: { fur: '#f0d9b0', ears: '#d2a568', collar: '#5b9bd5' },
  copper: { fur: '#d58a54', ears: '#9a522b', collar: '#8dd2ad' },
  grey: { fur: '#aeb2b0', ears: '#6d7472', collar: '#cf6653' },
} satisfies Record<string, Coat>;

export const DEFAULT_COAT: Coat = { ...COATS.golden, collar: '#1d5a43' };

const BACKDROPS: [Backdrop, ...Backdrop[]] = [
  { fill: '#1d5a43', halo: '#337457', soft: '#cfe7d8' },
  { fill: '#244f73', halo: '#38698f', soft: '#d0e3f6' },
  { fill: '#45532b', halo: '#5d6e3d', soft: '#e0e9c8' },
  { fill: '#1c5860', halo: '#31737b', soft: '#cde8ea' },
];

export function selectCoat(seed: string): Coat {
  return selectVariant(seed, [COATS.golden, COATS.chocolate, COATS.cream, COATS.copper, COATS.grey]);
}

export function selectBackdrop(seed: string): Backdrop {
  return selectVariant(seed, BACKDROPS);
}
