export interface Photo {
  id: string
  /** Relative to the file store. */
  path: string
}

/** Checks the start-of-image marker. Every stored photo is a JPEG. */
export function isJpeg(bytes: Uint8Array): boolean {
  return bytes[0] === 0xFF && bytes[1] === 0xD8
}
