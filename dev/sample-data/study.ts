import type { Random } from './random'
import type { LocalDate } from '@/domain/date'
import type { ServiceContext } from '@/services/dependencies'
import { difference } from 'es-toolkit/array/difference'
import { listDailyMoods } from '@/db/journal/entries'
import { listSubjects } from '@/db/school/subjects'
import { insertStudySession } from '@/db/study/study-sessions'
import { addDaysToDate, getTrailingRange, listDates, toInstant } from '@/domain/date'
import { PATTERN_DAY_COUNT } from '@/domain/review/mood-patterns'
import { createManualSession } from '@/domain/study/study-entry'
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

/** A session that was entered afterwards, a stopwatch and a plan with long breaks. */
async function storeOtherSessionKinds({ database, generateId }: ServiceContext, date: LocalDate) {
  const longBreakPlan = { ...DEFAULT_STUDY_PLAN, longBreakInterval: 2 }
  await insertStudySession(database, createManualSession(generateId(), toInstant(date, 9 * 60)))
  await insertStudySession(database, { ...createManualSession(generateId(), toInstant(date, 10 * 60)), mode: 'stopwatch' })
  const longBreakSession = createStudySession(generateId(), longBreakPlan, toInstant(date, 11 * 60))
  await insertStudySession(database, advanceStudySession(longBreakSession, Infinity))
}

/** Omits the dates with a low mood in the journal, so that the review finds a mood pattern for study. */
export async function loadStudySamples(context: ServiceContext) {
  const dateRange = getTrailingRange(addDaysToDate(getTodayDate(context), -1), PATTERN_DAY_COUNT)
  const dailyMoods = await listDailyMoods(context.database, dateRange)
  const lowMoodDates = dailyMoods.filter(({ averageMood }) => averageMood <= 3).map(({ date }) => date)
  const studyDates = difference(listDates(dateRange), lowMoodDates)
  await storeStudyHistory(context, studyDates, createRandom(1))
  await storeOtherSessionKinds(context, studyDates.at(-1)!)
  context.settingsStore.setState({ studyTargetMin: 90 })
}
