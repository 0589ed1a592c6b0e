import { z } from 'zod'
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/units'

export const THEME_MODES = ['system', 'light', 'dark'] as const

export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean().default(false),
  isStudiesHidden: z.boolean().default(false),
  weightUnit: z.enum(WEIGHT_UNITS).default('kg'),
  distanceUnit: z.enum(DISTANCE_UNITS).default('km'),
  /** Plates that the plate calculator leaves out, in the weight unit. */
  missingPlateWeights: z.array(z.number()).default([]),
  themeMode: z.enum(THEME_MODES).default('system'),
  /** null follows the phone's locale. */
  weekStartsOn: z.literal([0, 1, 2, 3, 4, 5, 6]).nullable().default(null),
})

export type Settings = z.infer<typeof settingsSchema>
