import type { ErrorCode, ErrorDetails } from '@contracts/errors'
import type { Logger } from 'pino'
import { z } from 'zod'

/** An expected refusal. `message` is sent to the client. */
export class RequestError extends Error {
  readonly details: ErrorDetails

  constructor(code: ErrorCode, message: string, extraDetails?: Omit<ErrorDetails, 'code' | 'message'>) {
    super(message)
    this.details = { code, message, ...extraDetails }
  }
}

export function createQuotaError(quotaName: NonNullable<ErrorDetails['quotaName']>, message: string): RequestError {
  return new RequestError('quota_exceeded', message, { quotaName })
}

/** What Express and its body parsers throw for a malformed request. */
const clientErrorSchema = z.object({ status: z.int().min(400).max(499), message: z.string() })

/** Maps `error` to the API's error format. An unexpected one is logged and not described to the client. */
export function reportError(error: unknown, logger: Logger): ErrorDetails {
  if (error instanceof RequestError)
    return error.details
  if (error instanceof z.ZodError)
    return { code: 'invalid_request', message: z.prettifyError({ issues: error.issues.slice(0, 1) }) }
  const { data: clientError } = clientErrorSchema.safeParse(error)
  if (clientError)
    return { code: clientError.status === 413 ? 'payload_too_large' : 'invalid_request', message: clientError.message }
  logger.error({ err: error }, 'Request failed')
  return { code: 'internal', message: 'Internal server error' }
}
