import type { Limit, Restriction } from './app-group'
import type { Schedule } from './schedule'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'
import { DEFAULT_UNLOCK_MIN } from './app-group'

export const UNLOCK_MIN_OPTIONS = [1, 2, 3, 5, 10, 15, 20]

const OPENS_RULE = { min: 1, max: 500, isInteger: true }
const MINUTES_RULE = { min: 1, max: 1440, isInteger: true }

const DEFAULT_OPENS = 5
const DEFAULT_MINUTES = 30
const DEFAULT_SCHEDULE: Schedule = { weekdays: [0, 1, 2, 3, 4, 5, 6], startMinute: 22 * 60, endMinute: 7 * 60 }
const DEFAULT_RESTRICTION: Restriction = {
  appTokens: [],
  limit: { type: 'minutes', value: DEFAULT_MINUTES },
  unlockMin: DEFAULT_UNLOCK_MIN,
}

/** The form keeps the fields of every limit type, and validates those of the selected one. */
export function createAppGroupSchema({ requiredText, requiredNumber, t }: FieldSchemas) {
  const weekdays = z.array(z.literal([0, 1, 2, 3, 4, 5, 6]))
  const schedule = z.object({ weekdays, startMinute: z.number(), endMinute: z.number() })
  const fields = z.object({
    name: requiredText(),
    appTokens: z.array(z.string()).min(1, t('editor.appsRequired', { ns: 'focus' })),
    unlockMin: z.number(),
    opens: z.string(),
    minutes: z.string(),
    schedule,
  })
  return z.discriminatedUnion('limitType', [
    fields.extend({ limitType: z.literal('opens'), opens: requiredNumber(OPENS_RULE) }),
    fields.extend({ limitType: z.literal('minutes'), minutes: requiredNumber(MINUTES_RULE) }),
    fields.extend({
      limitType: z.literal('schedule'),
      schedule: schedule.extend({ weekdays: weekdays.min(1, t('editor.weekdaysRequired', { ns: 'focus' })) }),
    }),
  ]).transform((values) => {
    const limit: Limit = values.limitType === 'schedule'
      ? { type: 'schedule', schedule: values.schedule }
      : { type: values.limitType, value: values.limitType === 'opens' ? values.opens : values.minutes }
    return { name: values.name, restriction: { appTokens: values.appTokens, limit, unlockMin: values.unlockMin } }
  })
}

export type AppGroupFormValues = z.input<ReturnType<typeof createAppGroupSchema>>
export type AppGroupFormOutput = z.output<ReturnType<typeof createAppGroupSchema>>

export function toAppGroupFormValues(name: string, restriction = DEFAULT_RESTRICTION): AppGroupFormValues {
  const { appTokens, limit, unlockMin } = restriction
  return {
    name,
    appTokens,
    unlockMin,
    limitType: limit.type,
    opens: String(limit.type === 'opens' ? limit.value : DEFAULT_OPENS),
    minutes: String(limit.type === 'minutes' ? limit.value : DEFAULT_MINUTES),
    schedule: limit.type === 'schedule' ? limit.schedule : DEFAULT_SCHEDULE,
  }
}
