import type { ErrorCode, ErrorDetails } from '@contracts/errors'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'

/** `no_connection` means that no response arrived: the phone is offline, or the request failed or timed out. */
export type ApiErrorCode = ErrorCode | 'no_connection'

interface ApiErrorDetails extends Omit<ErrorDetails, 'code'> {
  code: ApiErrorCode
  /** From the Retry-After header. */
  retryAfterMs?: number
}

function getUserMessage({ code, displayNames, quotaName }: ApiErrorDetails): string {
  const t = i18n.getFixedT(null, 'auth')
  return quotaName ? t(`quotas.${quotaName}`) : t(`apiErrors.${code}`, { names: displayNames?.join(', ') })
}

export class ApiError extends UserFacingError {
  readonly code: ApiErrorCode
  readonly details: ApiErrorDetails

  constructor(details: ApiErrorDetails) {
    super(details.message, getUserMessage(details))
    this.code = details.code
    this.details = details
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code)
}

/** Returns a rejection handler that rethrows every error but an `ApiError` with one of `codes`. */
export function ignoreApiErrors(...codes: ApiErrorCode[]) {
  return (error: unknown) => {
    if (!isApiError(error, ...codes))
      throw error
  }
}

/** A rejection handler for a request that is retried later, such as the refresh after a write that has succeeded. */
export function ignoreRequestFailure(error: unknown) {
  if (!(error instanceof ApiError))
    throw error
}
