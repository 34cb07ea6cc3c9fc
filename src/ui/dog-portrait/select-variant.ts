/** Maps `seed` to one of `variants`, with the same result on every phone. */
export function selectVariant<Variant>(seed: string, variants: readonly [Variant, ...Variant[]]): Variant {
  let hash = 0;
  for (let index = 0; index < seed.length; index += 1) {
    hash = (hash * 31 + seed.charCodeAt(index)) % 1_000_003;
  }
  return variants[hash % variants.length] ?? variants[0];
}
