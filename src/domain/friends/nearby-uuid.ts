/** The first 8 bytes of the advertised UUID identify the app; the other 8 are the token. */
const UUID_PREFIX = 'da7cee10-5b3f-4c61-'

export function toServiceUuid(token: string): string {
  return `${UUID_PREFIX}${token.slice(0, 4)}-${token.slice(4)}`
}

/** Returns the token, or null for another app's UUID. */
export function parseServiceUuid(serviceUuid: string): string | null {
  const uuid = serviceUuid.toLowerCase()
  return uuid.startsWith(UUID_PREFIX) ? uuid.slice(UUID_PREFIX.length).replace('-', '') : null
}
