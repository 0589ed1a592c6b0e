import type { Random } from './random'
import type { LocalDate } from '@/domain/date'
import type { ServiceContext } from '@/services/dependencies'
import { listSubjects } from '@/db/school/subjects'
import { insertStudySession } from '@/db/study/study-sessions'
import { addDaysToDate, getTrailingRange, listDates, toInstant } from '@/domain/date'
import { createStudySession, DEFAULT_STUDY_PLAN } from '@/domain/study/study-session'
import { advanceStudySession } from '@/domain/study/study-timer'
import { getTodayDate } from '@/services/calendar'
import { createRandom } from './random'

/** Stores a completed session of a random subject and length on each of `dates`. */
export async function storeStudyHistory({ database, generateId }: ServiceContext, dates: LocalDate[], random: Random) {
  const subjects = await listSubjects(database)
  await database.runTransaction(async (transaction) => {
    for (const date of dates) {
      const startedAt = toInstant(date, random.getInteger(15, 19) * 60)
      const plan = { ...DEFAULT_STUDY_PLAN, subjectId: random.pickItem(subjects).id, roundCount: random.getInteger(1, 6) }
      await insertStudySession(transaction, advanceStudySession(createStudySession(generateId(), plan, startedAt), Infinity))
    }
  })
}

export function loadStudySamples(context: ServiceContext) {
  return storeStudyHistory(context, listDates(getTrailingRange(addDaysToDate(getTodayDate(context), -1), 45)), createRandom(1))
}
