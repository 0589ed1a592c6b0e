import { z } from 'zod'

export const MAX_NAME_LENGTH = 100

/** Lower-cased, as PostgreSQL returns it, so that IDs compare equal as strings. */
export const idSchema = z.uuid().toLowerCase()

/** PostgreSQL stores neither NUL nor an unpaired surrogate, so each becomes U+FFFD. */
export function createTextSchema(maxLength: number) {
  return z.string().trim().max(maxLength).overwrite(text => text.replace(/[\0\uD800-\uDFFF]/gu, '\uFFFD'))
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).min(1)

/** A sequence number or position in a query string. */
export const cursorSchema = z.coerce.number<number>().pipe(z.int32().nonnegative())
