import type { FieldSchemas } from '@/domain/field-schemas'
import type { NumberRange } from '@/domain/number'
import { round } from 'es-toolkit/math/round'
import { z } from 'zod'

export const SCALE_KINDS = ['ten', 'percentage', 'letters', 'custom'] as const
export const SCALE_BOUND_RULE = { min: 0, max: 1000 }

export interface GradeScale extends NumberRange {
  kind: typeof SCALE_KINDS[number]
  isLowerBetter: boolean
}

export const PRESET_SCALES = {
  ten: { kind: 'ten', min: 0, max: 10, isLowerBetter: false },
  percentage: { kind: 'percentage', min: 0, max: 100, isLowerBetter: false },
  letters: { kind: 'letters', min: 0, max: 4, isLowerBetter: false },
} satisfies Record<string, GradeScale>

/** A letter is stored as its grade points. In ascending order. */
export const LETTER_GRADES = [
  { letter: 'F', value: 0 },
  { letter: 'D−', value: 0.7 },
  { letter: 'D', value: 1 },
  { letter: 'D+', value: 1.3 },
  { letter: 'C−', value: 1.7 },
  { letter: 'C', value: 2 },
  { letter: 'C+', value: 2.3 },
  { letter: 'B−', value: 2.7 },
  { letter: 'B', value: 3 },
  { letter: 'B+', value: 3.3 },
  { letter: 'A−', value: 3.7 },
  { letter: 'A', value: 4 },
]

/** Returns 0 for the worst value of `scale` and 1 for the best. */
export function normalizeGrade(value: number, { min, max, isLowerBetter }: GradeScale): number {
  return (isLowerBetter ? max - value : value - min) / (max - min)
}

/** Maps the worst value to the worst and the best to the best, linearly. */
export function convertGrade(value: number, sourceScale: GradeScale, { min, max, isLowerBetter }: GradeScale): number {
  const distance = normalizeGrade(value, sourceScale) * (max - min)
  return round(isLowerBetter ? max - distance : min + distance, 4)
}

/** What a change of scale does with the stored grades and targets. */
export const SCALE_CHANGE_MODES = ['convert', 'keep'] as const
export type ScaleChangeMode = typeof SCALE_CHANGE_MODES[number]

/** The bounds of a preset are not validated, because their fields are hidden. */
export function createGradeScaleSchema({ requiredNumber, t }: FieldSchemas) {
  const presetSchema = z
    .object({ kind: z.enum(SCALE_KINDS).exclude(['custom']), min: z.string(), max: z.string(), isLowerBetter: z.boolean() })
  const customSchema = presetSchema
    .extend({ kind: z.literal('custom'), min: requiredNumber(SCALE_BOUND_RULE), max: requiredNumber(SCALE_BOUND_RULE) })
    .refine(({ min, max }) => max > min, { path: ['max'], message: t('scale.maxNotAboveMin', { ns: 'school' }) })
  return z
    .discriminatedUnion('kind', [presetSchema, customSchema])
    .transform((values): GradeScale => values.kind === 'custom' ? values : PRESET_SCALES[values.kind])
}
