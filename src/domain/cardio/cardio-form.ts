import type { CardioSegment, CardioSession } from './cardio-session'
import type { FieldSchemas } from '@/domain/field-schemas'
import type { DistanceUnit } from '@/domain/units'
import { z } from 'zod'
import { MAX_NOTE_LENGTH } from '@/config/limits'
import { MS_PER_SECOND } from '@/domain/date'
import { convertFromMeters, convertToMeters } from '@/domain/units'
import { CARDIO_TYPES, computeTotals, MAX_SEGMENT_DURATION_MIN } from './cardio-session'

const MINUTES_RULE = { min: 0, max: MAX_SEGMENT_DURATION_MIN, isInteger: true }
const SECONDS_RULE = { min: 0, max: 59, isInteger: true }
/** In the user's distance unit. */
const DISTANCE_RULE = { min: 0, max: 1000 }

export function createCardioForms(fieldSchemas: FieldSchemas, distanceUnit: DistanceUnit, getNow: () => number) {
  const { optionalNumber, optionalText, formatNumberInput, t } = fieldSchemas
  const toDistance = (distanceM: number | null) => distanceM && convertFromMeters(distanceM, distanceUnit)

  const segmentSchema = z.object({
    type: z.enum(CARDIO_TYPES),
    minutes: optionalNumber(MINUTES_RULE),
    seconds: optionalNumber(SECONDS_RULE),
    distance: optionalNumber(DISTANCE_RULE),
    storedDistanceM: z.number().nullable(),
    storedType: z.enum(CARDIO_TYPES),
    storedName: z.string(),
  }).transform(({ type, minutes, seconds, distance, storedDistanceM, storedType, storedName }): CardioSegment => ({
    type,
    // Choosing another type replaces an imported name.
    ...storedName !== '' && type === storedType && { name: storedName },
    durationSec: (minutes ?? 0) * 60 + (seconds ?? 0),
    // An unchanged distance keeps the precision that its field does not show.
    distanceM: distance === toDistance(storedDistanceM) ? storedDistanceM : convertToMeters(distance ?? 0, distanceUnit) || null,
  }))

  return {
    segmentSchema,
    sessionSchema: z.object({
      anchorAt: z.number().refine(anchorAt => anchorAt <= getNow(), t('editor.futureTime', { ns: 'cardio' })),
      segments: z.array(segmentSchema.refine(
        segment => segment.durationSec > 0,
        { path: ['minutes'], error: t('editor.durationRequired', { ns: 'cardio' }) },
      )),
      note: optionalText(MAX_NOTE_LENGTH),
    }),
    toSegmentValues: ({ type, name = '', durationSec, distanceM }: CardioSegment) => ({
      type,
      minutes: formatNumberInput(Math.floor(durationSec / 60) || null),
      seconds: formatNumberInput(Math.floor(durationSec % 60) || null),
      distance: formatNumberInput(toDistance(distanceM)),
      storedDistanceM: distanceM,
      storedType: type,
      storedName: name,
    }),
  }
}

type SessionSchema = ReturnType<typeof createCardioForms>['sessionSchema']
export type CardioFormValues = z.input<SessionSchema>
export type CardioFormOutput = z.output<SessionSchema>

/** A session that is entered afterwards ends at `anchorAt`. */
export function toNewSession(id: string, { anchorAt, segments, note }: CardioFormOutput): CardioSession {
  const startedAt = anchorAt - computeTotals(segments).durationSec * MS_PER_SECOND
  return { id, startedAt, endedAt: anchorAt, resumedAt: null, pausedAt: null, segments, note }
}

/** An edited session starts at `anchorAt`. It keeps its pauses for as long as its duration is unchanged. */
export function toEditedSession(session: CardioSession, { anchorAt, segments, note }: CardioFormOutput): CardioSession {
  const { durationSec } = computeTotals(segments)
  const spanMs = session.endedAt !== null && durationSec === computeTotals(session.segments).durationSec
    ? session.endedAt - session.startedAt
    : durationSec * MS_PER_SECOND
  return { ...session, startedAt: anchorAt, endedAt: anchorAt + spanMs, segments, note }
}
