import { FRIEND_CODE_ALPHABET, FRIEND_CODE_LENGTH, normalizeFriendCode } from '@contracts/friends'

const QR_PREFIX = 'daykeel://friends/'
const QR_PATTERN = new RegExp(`^${QR_PREFIX}([${FRIEND_CODE_ALPHABET}]{${FRIEND_CODE_LENGTH}})$`)

/** "ABCD-2345". */
export function formatFriendCode(code: string): string {
  return `${code.slice(0, FRIEND_CODE_LENGTH / 2)}-${code.slice(FRIEND_CODE_LENGTH / 2)}`
}

/** Also accepts a pasted invitation, which ends with a colon and the code. */
export function parseTypedCode(text: string): string {
  return normalizeFriendCode(text.slice(text.lastIndexOf(':') + 1))
}

export function toQrText(code: string): string {
  return QR_PREFIX + code
}

/** Returns the friend code, or null for a QR code that is not the app's. */
export function parseQrText(text: string): string | null {
  return QR_PATTERN.exec(text)?.[1] ?? null
}
