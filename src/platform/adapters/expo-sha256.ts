import { CryptoDigestAlgorithm, digest } from 'expo-crypto'

export async function computeSha256(bytes: Uint8Array): Promise<string> {
  const digestBytes = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>))
  return Array.from(digestBytes, byte => byte.toString(16).padStart(2, '0')).join('')
}
