import type { RequestHandler, Response } from 'express'
import type { ServerConfig } from '../config'
import { finished } from 'node:stream'
import { RequestError } from '../errors'
import { getSession, MS_PER_MINUTE } from '../routing'

/** Longer for a busy process, which has to read and discard the body of each refused upload. */
const RETRY_AFTER_SEC = { user: 1, process: 5 }
/** A stalled client would otherwise hold its slot indefinitely. The app uses the same timeout. */
const TRANSFER_TIMEOUT_MS = MS_PER_MINUTE

function validateTransferCount(response: Response, scope: keyof typeof RETRY_AFTER_SEC, count: number, maxCount: number) {
  if (count >= maxCount) {
    response.set('Retry-After', String(RETRY_AFTER_SEC[scope]))
    throw new RequestError('rate_limited', `At most ${maxCount} transfers per ${scope} can run at once`)
  }
}

/** Caps the uploads and downloads in progress, per user and in this process. */
export function createTransferLimiter({ TRANSFERS_PER_USER, TRANSFERS_PER_PROCESS }: ServerConfig): RequestHandler {
  const transfers = new Set<{ userId: string }>()
  return (_request, response, next) => {
    const transfer = { userId: getSession(response).userId }
    const userTransferCount = [...transfers].filter(({ userId }) => userId === transfer.userId).length
    validateTransferCount(response, 'user', userTransferCount, TRANSFERS_PER_USER)
    validateTransferCount(response, 'process', transfers.size, TRANSFERS_PER_PROCESS)
    transfers.add(transfer)
    const timer = setTimeout(() => response.destroy(), TRANSFER_TIMEOUT_MS)
    // Unlike a `close` listener, this is also called for a client that has disconnected already.
    finished(response, () => {
      clearTimeout(timer)
      transfers.delete(transfer)
    })
    next()
  }
}
