import type { DogIcon } from 'phosphor-react-native/src/icons/Dog';

/** Any Phosphor icon component. */
export type Icon = typeof DogIcon;
