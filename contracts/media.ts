import { z } from 'zod'
import { idSchema } from './fields'

export const BYTES_PER_MB = 1024 * 1024

/** `POST path` uploads the raw bytes, and `GET path/:ref` downloads them. */
export const MEDIA_TYPES = {
  audio: { path: '/audio', contentType: 'audio/mp4', maxByteCount: 2 * BYTES_PER_MB },
  photo: { path: '/photos', contentType: 'image/jpeg', maxByteCount: 8 * BYTES_PER_MB },
} as const

export type MediaKind = keyof typeof MEDIA_TYPES

export const mediaReferenceSchema = z.object({ ref: idSchema })
