import type { RoutineItem } from './routine'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'
import { SET_METRIC_KINDS } from './exercise'
import { REPS_RULE, REST_RULE, SET_COUNT_RULE } from './workout'

export function createRoutineSchema({ requiredText, requiredNumber, t }: FieldSchemas) {
  const itemSchema = z.object({
    exerciseId: z.string(),
    exerciseName: z.string(),
    setMetricKind: z.enum(SET_METRIC_KINDS),
    setCount: requiredNumber(SET_COUNT_RULE),
    reps: requiredNumber(REPS_RULE),
    restSec: requiredNumber(REST_RULE),
    supersetId: z.string().nullable(),
  })
  return z.object({
    name: requiredText(),
    items: z.array(itemSchema).min(1, t('routine.itemsRequired', { ns: 'gym' })),
  })
}

export type RoutineFormValues = z.input<ReturnType<typeof createRoutineSchema>>
export type RoutineFormOutput = z.output<ReturnType<typeof createRoutineSchema>>

export function toRoutineFormItem(item: RoutineItem): RoutineFormValues['items'][number] {
  return { ...item, setCount: String(item.setCount), reps: String(item.reps), restSec: String(item.restSec) }
}
