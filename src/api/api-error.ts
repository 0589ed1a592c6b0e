import type { ErrorCode, ErrorDetails } from '@contracts/errors'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'

/** `no_connection` means that no response arrived: the phone is offline, or the request failed or timed out. */
export type ApiErrorCode = ErrorCode | 'no_connection'

export class ApiError extends UserFacingError {
  readonly code: ApiErrorCode

  constructor({ code, message, displayNames }: Omit<ErrorDetails, 'code'> & { code: ApiErrorCode }) {
    super(message, i18n.t(`apiErrors.${code}`, { ns: 'auth', names: displayNames?.join(', ') }))
    this.code = code
  }
}

export function isApiError(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code
}
