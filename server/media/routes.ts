import type { MediaKind } from '@contracts/media'
import type { RequestHandler } from 'express'
import type { ServerContext } from '../context'
import type { SqlExecutor } from '../database'
import { Buffer } from 'node:buffer'
import { randomUUID } from 'node:crypto'
import { pipeline } from 'node:stream/promises'
import { BYTES_PER_MB, MEDIA_TYPES, mediaReferenceSchema } from '@contracts/media'
import { raw, Router } from 'express'
import { lockUsers } from '../auth/users'
import { runTransaction } from '../database'
import { createQuotaError, RequestError } from '../errors'
import { getSession } from '../routing'
import { countRecentUploadBytes, findMediaByteCount, findMediaChunk, insertMedia } from './queries'
import { createTransferLimiter } from './transfer-limiter'

/** Decoding a whole photo at once would block the event loop for tens of milliseconds. */
const CHUNK_BYTE_COUNT = 128 * 1024

/** The `ftyp` box of an MPEG-4 file, and the start-of-image marker of a JPEG. */
const FILE_SIGNATURES = {
  audio: { offset: 4, bytes: Buffer.from('ftyp') },
  photo: { offset: 0, bytes: Buffer.from([0xFF, 0xD8, 0xFF]) },
}

function hasFileSignature(body: unknown, kind: MediaKind): body is Buffer {
  const { offset, bytes } = FILE_SIGNATURES[kind]
  return Buffer.isBuffer(body) && body.subarray(offset, offset + bytes.length).equals(bytes)
}

function createUploadHandlers({ config, mediaPool }: ServerContext, kind: MediaKind): RequestHandler[] {
  const { contentType, maxByteCount } = MEDIA_TYPES[kind]

  async function validateQuota(executor: SqlExecutor, ownerId: string, byteCount: number) {
    if (await countRecentUploadBytes(executor, ownerId) + byteCount > config.UPLOAD_MB_PER_DAY * BYTES_PER_MB)
      throw createQuotaError('uploads', `A user can upload at most ${config.UPLOAD_MB_PER_DAY} MB in 24 hours`)
  }

  const validateContentLength: RequestHandler = async (request, response, next) => {
    const byteCount = Number(request.get('Content-Length') ?? maxByteCount)
    if (byteCount > maxByteCount)
      throw new RequestError('payload_too_large', `Content-Length must be at most ${maxByteCount}, got ${byteCount}`)
    await validateQuota(mediaPool, getSession(response).userId, byteCount)
    next()
  }

  const storeUpload: RequestHandler = async ({ body: bytes }, response) => {
    if (!hasFileSignature(bytes, kind))
      throw new RequestError('unsupported_media_type', `The body must be a file of Content-Type ${contentType}`)
    const media = { id: randomUUID(), ownerId: getSession(response).userId, kind, bytes }
    await runTransaction(mediaPool, async (transaction) => {
      // Again under a lock, so that concurrent uploads are counted one after another.
      await lockUsers(transaction, [media.ownerId])
      await validateQuota(transaction, media.ownerId, bytes.length)
      await insertMedia(transaction, media)
    })
    response.status(201).json({ ref: media.id })
  }

  return [validateContentLength, raw({ type: contentType, limit: maxByteCount }), storeUpload]
}

/** Holds a connection only while it reads a chunk, so a slow client occupies none. */
async function* readMediaChunks(executor: SqlExecutor, mediaId: string, byteCount: number) {
  for (let offset = 0; offset < byteCount; offset += CHUNK_BYTE_COUNT) {
    const bytes = await findMediaChunk(executor, mediaId, offset, CHUNK_BYTE_COUNT)
    if (!bytes)
      throw new Error(`The file was deleted at offset ${offset} of its download`)
    yield bytes
  }
}

function createDownloadHandler({ logger, mediaPool }: ServerContext, kind: MediaKind): RequestHandler {
  return async (request, response) => {
    const { ref } = mediaReferenceSchema.parse(request.params)
    const byteCount = await findMediaByteCount(mediaPool, getSession(response).userId, kind, ref)
    if (byteCount === null)
      throw new RequestError('not_found', `No readable ${kind} has ref ${ref}`)
    response.type(MEDIA_TYPES[kind].contentType).set('Content-Length', String(byteCount))
    // A failure closes the connection, so no error response can follow.
    await pipeline(readMediaChunks(mediaPool, ref, byteCount), response)
      .catch(error => logger.warn({ err: error }, 'Download interrupted'))
  }
}

export function createMediaRouter(context: ServerContext): Router {
  const router = Router()
  const limitTransfers = createTransferLimiter(context.config)
  for (const kind of ['audio', 'photo'] as const) {
    router.post(MEDIA_TYPES[kind].path, limitTransfers, ...createUploadHandlers(context, kind))
    router.get(`${MEDIA_TYPES[kind].path}/:ref`, limitTransfers, createDownloadHandler(context, kind))
  }
  return router
}
