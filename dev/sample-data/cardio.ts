import type { Random } from './random'
import type { CardioSegment, CardioSession, CardioType } from '@/domain/cardio/cardio-session'
import type { ServiceContext } from '@/services/dependencies'
import { range } from 'es-toolkit/math/range'
import { insertCardioSessions } from '@/db/cardio/cardio-sessions'
import { upsertHealthValues } from '@/db/health/health-records'
import { toNewSession } from '@/domain/cardio/cardio-form'
import { addDaysToDate, toInstant } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { createRandom } from './random'

const SESSION_COUNT = 28
const SPEEDS_M_PER_SEC = { running: 3, walking: 1.5, cycling: 7, rowing: 3.8 }
const SEGMENT_PLANS = [['running'], ['walking', 'running'], ['cycling'], ['rowing', 'running']] satisfies CardioType[][]

/** One session every second day, up to yesterday. */
export function generateCardioSessions(context: ServiceContext, random: Random, sessionCount: number): CardioSession[] {
  return range(sessionCount).map((sessionIndex) => {
    const segments = random.pickItem(SEGMENT_PLANS).map((type): CardioSegment => {
      const durationSec = random.getInteger(12 * 60, 35 * 60)
      const speedFactor = random.getInteger(92, 108) / 100
      return { type, durationSec, distanceM: Math.round(durationSec * SPEEDS_M_PER_SEC[type] * speedFactor) }
    })
    const anchorAt = toInstant(addDaysToDate(getTodayDate(context), -1 - 2 * sessionIndex), random.getInteger(8 * 60, 9 * 60))
    return toNewSession(context.generateId(), { anchorAt, segments, note: '' })
  })
}

export async function loadCardioSamples(context: ServiceContext) {
  const random = createRandom(1)
  const sessions = generateCardioSessions(context, random, SESSION_COUNT)
  await context.healthStore.requestPermission()
  await context.database.runTransaction(async (transaction) => {
    await insertCardioSessions(transaction, sessions)
    for (const { id } of sessions) {
      const values = { avgHeartRateBpm: random.getInteger(128, 158), activeKcal: random.getInteger(220, 480) }
      await upsertHealthValues(transaction, id, values)
    }
  })
}
