import type { MediaKind } from '@contracts/media'
import type { ServerContext } from '../context'
import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'
import { BYTES_PER_MB, MEDIA_TYPES, mediaReferenceSchema } from '@contracts/media'
import { raw, Router } from 'express'
import { runTransaction } from '../database'
import { RequestError } from '../errors'
import { getSession } from '../routing'
import { countRecentUploadBytes, findMediaBytes, insertMedia } from './queries'

/** The `ftyp` box of an MPEG-4 file, and the start-of-image marker of a JPEG. */
const FILE_SIGNATURES = {
  audio: { offset: 4, bytes: Buffer.from('ftyp') },
  photo: { offset: 0, bytes: Buffer.from([0xFF, 0xD8, 0xFF]) },
}

function hasFileSignature(body: unknown, kind: MediaKind): body is Buffer {
  const { offset, bytes } = FILE_SIGNATURES[kind]
  return Buffer.isBuffer(body) && body.subarray(offset, offset + bytes.length).equals(bytes)
}

function addMediaRoutes(router: Router, { config, pool }: ServerContext, kind: MediaKind) {
  const { path, contentType, maxByteCount } = MEDIA_TYPES[kind]

  router.post(path, raw({ type: contentType, limit: maxByteCount }), async ({ body: bytes }, response) => {
    if (!hasFileSignature(bytes, kind))
      throw new RequestError('unsupported_media_type', `The body must be a file of Content-Type ${contentType}`)
    const media = { id: randomUUID(), ownerId: getSession(response).userId, kind, bytes }
    await runTransaction(pool, async (transaction) => {
      if (await countRecentUploadBytes(transaction, media.ownerId) + bytes.length > config.UPLOAD_MB_PER_DAY * BYTES_PER_MB)
        throw new RequestError('quota_exceeded', `A user can upload at most ${config.UPLOAD_MB_PER_DAY} MB in 24 hours`)
      await insertMedia(transaction, media)
    })
    response.status(201).json({ ref: media.id })
  })

  router.get(`${path}/:ref`, async (request, response) => {
    const { ref } = mediaReferenceSchema.parse(request.params)
    const bytes = await findMediaBytes(pool, getSession(response).userId, kind, ref)
    if (!bytes)
      throw new RequestError('not_found', `No readable ${kind} has ref ${ref}`)
    response.type(contentType).send(bytes)
  })
}

export function createMediaRouter(context: ServerContext): Router {
  const router = Router()
  addMediaRoutes(router, context, 'audio')
  addMediaRoutes(router, context, 'photo')
  return router
}
