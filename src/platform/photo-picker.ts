export type PhotoSource = 'camera' | 'library'

export interface PhotoPicker {
  /** Resolves with temporary URIs, with none on cancellation, or with 'denied' without camera permission. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[] | 'denied'>
  /** Re-encodes a photo as a JPEG without metadata, such as its location, and resolves with a temporary URI. */
  encodePhoto: (sourceUri: string, maxEdgePixels: number) => Promise<string>
}
