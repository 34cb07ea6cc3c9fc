import type { en } from './en';

export type Namespace = keyof typeof en;

type SameKeys<T> = { [Key in keyof T]: T[Key] extends string ? string : SameKeys<T[Key]> };

/** The keys of an English namespace: a translation with a missing or extra key fails the type check. */
export type Translation<N extends Namespace> = SameKeys<(typeof en)[N]>;
