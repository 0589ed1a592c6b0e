export interface Photo {
  id: string
  /** Relative to the file store. */
  path: string
}
