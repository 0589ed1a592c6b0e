import type { MeasurementSystem } from '@/domain/units'
import { z } from 'zod'
import { CARD_TYPES, FIRST_STEPS, METRIC_TYPES, SHORTCUT_TYPES, TAB_AREAS } from '@/domain/dashboard/layout'
import { DEFAULT_TAB_AREAS } from '@/domain/dashboard/tabs'
import { DEFAULT_LIST_ID } from '@/domain/shopping/shopping-list'
import { DISTANCE_UNITS, UNITS_BY_MEASUREMENT_SYSTEM, WEIGHT_UNITS } from '@/domain/units'

export const THEME_MODES = ['system', 'light', 'dark'] as const
export const MAX_GREETING_LENGTH = 40
export const STUDY_TARGET_RULE = { min: 1, max: 24 * 60, isInteger: true }

export const settingsSchema = z.object({
  isOnboardingComplete: z.boolean().default(false),
  isStudiesHidden: z.boolean().default(false),
  /** The term that School shows. null follows the calendar. */
  schoolTermId: z.string().nullable().default(null),
  studyTargetMin: z.int().min(STUDY_TARGET_RULE.min).max(STUDY_TARGET_RULE.max).nullable().default(null),
  weightUnit: z.enum(WEIGHT_UNITS).default('kg'),
  distanceUnit: z.enum(DISTANCE_UNITS).default('km'),
  /** Plates that the plate calculator leaves out, in the weight unit. */
  missingPlateWeights: z.array(z.number()).default([]),
  /** The list that Shopping and its Home card show. */
  shoppingListId: z.string().default(DEFAULT_LIST_ID),
  /** While the active workout is on screen. */
  isScreenKeptAwake: z.boolean().default(true),
  isHabitListCompact: z.boolean().default(false),
  isJournalLockEnabled: z.boolean().default(false),
  /** The minute of the day of the journal's daily reminder. */
  journalReminderMinute: z.int().min(0).max(1439).nullable().default(null),
  themeMode: z.enum(THEME_MODES).default('system'),
  /** null follows the phone's locale. */
  weekStartsOn: z.literal([0, 1, 2, 3, 4, 5, 6]).nullable().default(null),
  /** '' greets by the time of day. */
  greeting: z.string().max(MAX_GREETING_LENGTH).default(''),
  /** Each dashboard list holds the visible items, in order. */
  dashboardCards: z.array(z.enum(CARD_TYPES))
    .default(['today', 'streaks', 'habits', 'exam', 'lastWorkout', 'screenTime', 'metrics']),
  dashboardShortcuts: z.array(z.enum(SHORTCUT_TYPES)).default(['workout', 'study', 'journal', 'shopping']),
  dashboardMetrics: z.array(z.enum(METRIC_TYPES)).default(['workoutCount', 'volume', 'studyTime', 'screenTime']),
  /** The tabs between Home and More. */
  tabAreas: z.array(z.enum(TAB_AREAS))
    .length(DEFAULT_TAB_AREAS.length)
    .refine(areas => new Set(areas).size === areas.length, 'tabAreas must be distinct')
    .default(DEFAULT_TAB_AREAS),
  /** The steps that Home still offers. Onboarding fills it. */
  firstSteps: z.array(z.enum(FIRST_STEPS)).default([]),
  /** The last verified copy, or share that the user has confirmed. */
  lastExportAt: z.int().nullable().default(null),
  /** When the first record was found or the export suggestion was last dismissed. null until there is a record. */
  exportSuggestionResetAt: z.int().nullable().default(null),
  hasImportedData: z.boolean().default(false),
  isAutomaticBackupOfferDismissed: z.boolean().default(false),
})

export type Settings = z.infer<typeof settingsSchema>

export function createDefaultSettings(measurementSystem: MeasurementSystem): Settings {
  return settingsSchema.parse(UNITS_BY_MEASUREMENT_SYSTEM[measurementSystem])
}
