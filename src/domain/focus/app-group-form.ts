import type { AppGroup, Restriction } from './app-group'
import type { Limit } from './limit'
import type { Weekday } from '@/domain/date'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'
import { DEFAULT_UNLOCK_MIN } from './app-group'
import { ALL_WEEKDAYS, createUsageLimit, USAGE_METRICS } from './limit'

export const UNLOCK_MIN_OPTIONS = [1, 2, 3, 5, 10, 15, 20]
export const LIMIT_TYPES = [...USAGE_METRICS, 'schedule'] as const
export const MAX_LIMIT_COUNT = 6

// Each schedule takes one of the 20 activities that iOS monitors.
const MAX_SCHEDULE_COUNT = 2
const MAX_PHRASE_LENGTH = 120
const OPENS_RULE = { min: 1, max: 500, isInteger: true }
const MINUTES_RULE = { min: 1, max: 1440, isInteger: true }

const WEEKEND: Weekday[] = [0, 6]
const DEFAULT_LIMIT_FIELDS = { opens: '5', minutes: '30', weekdays: ALL_WEEKDAYS, startMinute: 22 * 60, endMinute: 7 * 60 }
const DEFAULT_RESTRICTION: Restriction = {
  appTokens: [],
  limits: [createUsageLimit('minutes', Number(DEFAULT_LIMIT_FIELDS.minutes))],
  unlockMin: DEFAULT_UNLOCK_MIN,
  isBlockedDuringWorkouts: false,
}

/** A limit keeps the fields of every type, and validates those of the selected one. */
function createLimitSchema({ requiredNumber, t }: FieldSchemas) {
  const fields = z.object({
    opens: z.string(),
    minutes: z.string(),
    weekdays: z.array(z.literal(ALL_WEEKDAYS)).min(1, t('editor.weekdaysRequired', { ns: 'focus' })),
    startMinute: z.number(),
    endMinute: z.number(),
  })
  return z.discriminatedUnion('type', [
    fields.extend({ type: z.literal('opens'), opens: requiredNumber(OPENS_RULE) }),
    fields.extend({ type: z.literal('minutes'), minutes: requiredNumber(MINUTES_RULE) }),
    fields.extend({ type: z.literal('schedule') }),
  ]).transform((values): Limit => {
    const { weekdays, startMinute, endMinute } = values
    if (values.type === 'schedule')
      return { type: 'schedule', weekdays, startMinute, endMinute }
    return createUsageLimit(values.type, values.type === 'opens' ? values.opens : values.minutes, weekdays)
  })
}

export function createAppGroupSchema(fieldSchemas: FieldSchemas) {
  const { requiredText, optionalText, t } = fieldSchemas
  return z.object({
    name: requiredText(),
    phrase: optionalText(MAX_PHRASE_LENGTH),
    appTokens: z.array(z.string()).min(1, t('editor.appsRequired', { ns: 'focus' })),
    limits: z.array(createLimitSchema(fieldSchemas)).superRefine((limits, context) => {
      const scheduleIndexes = limits.flatMap((limit, limitIndex) => limit.type === 'schedule' ? [limitIndex] : [])
      const message = t('editor.tooManySchedules', { ns: 'focus', maxCount: MAX_SCHEDULE_COUNT })
      for (const limitIndex of scheduleIndexes.slice(MAX_SCHEDULE_COUNT))
        context.addIssue({ code: 'custom', path: [limitIndex, 'type'], message })
    }),
    unlockMin: z.number(),
    isBlockedDuringWorkouts: z.boolean(),
  }).transform(({ name, phrase, ...restriction }) => ({ name, phrase, restriction }))
}

export type AppGroupFormValues = z.input<ReturnType<typeof createAppGroupSchema>>
export type AppGroupFormOutput = z.output<ReturnType<typeof createAppGroupSchema>>
type LimitFormValues = AppGroupFormValues['limits'][number]

function toLimitFormValues(limit: Limit): LimitFormValues {
  return limit.type === 'schedule'
    ? { ...DEFAULT_LIMIT_FIELDS, ...limit }
    : { ...DEFAULT_LIMIT_FIELDS, type: limit.type, weekdays: limit.weekdays, [limit.type]: String(limit.value) }
}

/** An existing group shows its deferred edit, when it has one. */
export function toAppGroupFormValues(group: AppGroup | undefined, defaultName: string): AppGroupFormValues {
  const restriction = (group?.pendingChange ?? group)?.restriction ?? DEFAULT_RESTRICTION
  return {
    ...restriction,
    name: group?.name ?? defaultName,
    phrase: group?.phrase ?? '',
    limits: restriction.limits.map(toLimitFormValues),
  }
}

/** Returns a limit of a type that `limits` lacks, preferably a schedule. */
export function createAdditionalLimit(limits: readonly LimitFormValues[]): LimitFormValues {
  const unusedTypes = LIMIT_TYPES.filter(type => !limits.some(limit => limit.type === type))
  return { ...DEFAULT_LIMIT_FIELDS, type: unusedTypes.at(-1) ?? 'schedule' }
}

/** Returns a copy of `limit` for Saturday and Sunday. */
export function createWeekendLimit(limit: LimitFormValues): LimitFormValues {
  return { ...limit, weekdays: WEEKEND }
}
