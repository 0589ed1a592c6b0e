// Schemas of stored values, as SQLite returns them. They accept whatever the app can have stored, through an import or
// an earlier release too, so their limits can be wider than those of a form.
import { z } from 'zod'
import { MAX_NOTE_LENGTH } from '@/config/limits'
import { SWATCH_NAMES } from '@/config/tokens'

export const idSchema = z.string().min(1).max(200)
export const nameSchema = z.string().max(MAX_NOTE_LENGTH)
export const textSchema = z.string()
export const flagSchema = z.literal([0, 1])
export const colorSchema = z.enum(SWATCH_NAMES)
export const photoPathSchema = z.string().regex(/^photos\/[\w-]+\.jpg$/)

/** A count, an index or a duration in whole units. */
export const countSchema = z.int32().nonnegative()
export const quantitySchema = z.number().min(0).max(1e12)

export const weekdaySchema = z.literal([0, 1, 2, 3, 4, 5, 6])
export const minuteOfDaySchema = z.int().min(0).max(1439)
/** The minutes by which a reminder precedes its subject, up to a year. NULL is no reminder. */
export const leadMinSchema = countSchema.max(525_600).nullable()

/** `LocalDate` needs a four-digit year. */
export const dateSchema = z.iso.date().refine(date => date >= '1000', 'year must be at least 1000')
export const instantSchema = z.int().min(Date.UTC(1001, 0)).max(Date.UTC(9999, 0))

/** A date from which a streak is evaluated day by day. */
export const streakDateSchema = z.iso.date().refine(date => date >= '1900', 'year must be at least 1900')

/** JSON text whose value matches `valueSchema`. */
export function createJsonSchema(valueSchema: z.ZodType) {
  return z.string().transform((text, context): unknown => {
    try {
      return JSON.parse(text)
    }
    catch (error) {
      context.addIssue(String(error))
      return z.NEVER
    }
  }).pipe(valueSchema)
}
