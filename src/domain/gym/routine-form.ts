import type { RoutineItem } from './routine'
import type { FieldSchemas } from '@/domain/field-schemas'
import type { WeightUnit } from '@/domain/units'
import { z } from 'zod'
import { weekdaySchema } from '@/domain/column-schemas'
import { convertFromKg, convertToKg } from '@/domain/units'
import { EQUIPMENT_TYPES, SET_METRIC_KINDS } from './exercise'
import { WARM_UP_COUNT_RULE } from './routine'
import { REPS_RULE, REST_RULE, SET_COUNT_RULE } from './workout'

/** In the user's weight unit. */
const INCREMENT_RULE = { min: 0, max: 250 }

export function createRoutineForm(fieldSchemas: FieldSchemas, weightUnit: WeightUnit, otherNames: readonly string[]) {
  const { uniqueName, requiredNumber, optionalNumber, formatNumberInput, t } = fieldSchemas
  const toIncrement = (incrementKg: number | null) => incrementKg && convertFromKg(incrementKg, weightUnit)

  const itemSchema = z.object({
    itemId: z.string(),
    exerciseId: z.string(),
    exerciseName: z.string(),
    equipment: z.enum(EQUIPMENT_TYPES),
    setMetricKind: z.enum(SET_METRIC_KINDS),
    setCount: requiredNumber(SET_COUNT_RULE),
    reps: requiredNumber(REPS_RULE),
    maxReps: optionalNumber(REPS_RULE),
    increment: optionalNumber(INCREMENT_RULE),
    incrementKg: z.number().nullable(),
    warmUpCount: optionalNumber(WARM_UP_COUNT_RULE),
    warmUpRestSec: requiredNumber(REST_RULE),
    restSec: requiredNumber(REST_RULE),
    supersetId: z.string().nullable(),
  }).refine(
    ({ reps, maxReps }) => maxReps === null || maxReps >= reps,
    { path: ['maxReps'], error: t('routine.rangeReversed', { ns: 'gym' }) },
  ).transform(({ increment, ...item }): RoutineItem => {
    // An unchanged increment keeps the precision that its field does not show.
    const isUnchanged = increment === toIncrement(item.incrementKg)
    return isUnchanged ? item : { ...item, incrementKg: increment && convertToKg(increment, weightUnit) }
  })

  return {
    schema: z.object({
      name: uniqueName(otherNames),
      weekdays: z.array(weekdaySchema),
      items: z.array(itemSchema).min(1, t('routine.itemsRequired', { ns: 'gym' })),
    }),
    toFormItem: (item: RoutineItem): z.input<typeof itemSchema> => ({
      ...item,
      setCount: formatNumberInput(item.setCount),
      reps: formatNumberInput(item.reps),
      maxReps: formatNumberInput(item.maxReps),
      increment: formatNumberInput(toIncrement(item.incrementKg)),
      warmUpCount: formatNumberInput(item.warmUpCount),
      warmUpRestSec: formatNumberInput(item.warmUpRestSec),
      restSec: formatNumberInput(item.restSec),
    }),
  }
}

type RoutineSchema = ReturnType<typeof createRoutineForm>['schema']
export type RoutineFormValues = z.input<RoutineSchema>
export type RoutineFormOutput = z.output<RoutineSchema>
