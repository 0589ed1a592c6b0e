const HASH_MULTIPLIER = 131
const HASH_MODULUS = 2 ** 31 - 1

/** A non-negative polynomial hash that is equal on every device. Not cryptographic. */
export function hashText(text: string): number {
  let hash = 0
  for (let index = 0; index < text.length; index++)
    hash = (hash * HASH_MULTIPLIER + text.charCodeAt(index)) % HASH_MODULUS
  return hash
}
