export type Tone =
  | 'primary'
  | 'danger'
  | 'warning'
  | 'feeding'
  | 'medication'
  | 'appointment'
  | 'prevention'
  | 'activity'
  | 'other';

/** `strong` is legible as text on `soft`, on `background` and on `surface`. */
export interface ToneColors {
  strong: string;
  soft: string;
}

export interface Colors {
  background: string;
  surface: string;
  border: string;
  text: string;
  muted: string;
  primary: string;
  onPrimary: string;
  danger: string;
  inverseSurface: string;
  onInverse: string;
  inverseAction: string;
  backdrop: string;
}

export const lightColors: Colors = {
  background: '#f7f6f0',
  surface: '#ffffff',
  border: '#e4e4da',
  text: '#1f2823',
  muted: '#5c665f',
  primary: '#1d5a43',
  onPrimary: '#ffffff',
  danger: '#a8412f',
  inverseSurface: '#1f2823',
  onInverse: '#f7f6f0',
  inverseAction: '#8dd2ad',
  backdrop: 'rgba(16, 23, 19, 0.5)',
};

export const darkColors: Colors = {
  background: '#101713',
  surface: '#1a251e',
  border: '#2a382f',
  text: '#f2f5ef',
  muted: '#a9b7ad',
  primary: '#8dd2ad',
  onPrimary: '#0d2419',
  danger: '#f29a85',
  inverseSurface: '#f2f5ef',
  onInverse: '#101713',
  inverseAction: '#1d5a43',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

export const lightTones: Record<Tone, ToneColors> = {
  primary: { strong: '#1d5a43', soft: '#e4f0e8' },
  danger: { strong: '#a8412f', soft: '#f8e5df' },
  warning: { strong: '#8a5a00', soft: '#fbeecb' },
  feeding: { strong: '#8a5a00', soft: '#fbeecb' },
  medication: { strong: '#6a48a8', soft: '#eee7fa' },
  appointment: { strong: '#1f5f9e', soft: '#e0edfa' },
  prevention: { strong: '#9c3a6c', soft: '#fae4ef' },
  activity: { strong: '#1d6b4c', soft: '#dff1e6' },
  other: { strong: '#55605a', soft: '#ecede7' },
};

export const darkTones: Record<Tone, ToneColors> = {
  primary: { strong: '#8dd2ad', soft: '#203b2c' },
  danger: { strong: '#f29a85', soft: '#43261f' },
  warning: { strong: '#f0c46a', soft: '#3a2f14' },
  feeding: { strong: '#f0c46a', soft: '#3a2f14' },
  medication: { strong: '#c4adf2', soft: '#2f2748' },
  appointment: { strong: '#93c4f5', soft: '#1a2f45' },
  prevention: { strong: '#f0a3c8', soft: '#43212f' },
  activity: { strong: '#8dd2ad', soft: '#1c3829' },
  other: { strong: '#b9c4bc', soft: '#28322c' },
};

/** Colours that are the same in both schemes: the brand panel, and content drawn over a photo. */
export const brandColors = {
  forest: '#1d5a43',
  forestLight: '#337457',
  mint: '#a6e8c3',
  onForest: '#ffffff',
  onForestMuted: '#d3ebdc',
  ringTrack: 'rgba(255, 255, 255, 0.28)',
  scrimClear: 'rgba(13, 20, 16, 0)',
  scrim: 'rgba(13, 20, 16, 0.82)',
  camera: '#000000',
} as const;
