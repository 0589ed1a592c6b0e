import type { ServiceContext } from '@/services/dependencies'
import { listAlbumPage } from '@/db/albums/albums'
import { listCardioPage } from '@/db/cardio/cardio-sessions'
import { listAppGroupOverviews } from '@/db/focus/app-groups'
import { findChallenge } from '@/db/focus/challenge'
import { listUsageTotals } from '@/db/focus/usage-days'
import { listOpenGoals } from '@/db/goals/goals'
import { listWorkoutPage } from '@/db/gym/history'
import { listRecords } from '@/db/gym/records'
import { listRoutines } from '@/db/gym/routines'
import { findActiveWorkout } from '@/db/gym/workouts'
import { listHabitPauses } from '@/db/habits/habit-skips'
import { listImports } from '@/db/import/imports'
import { listJournalPage } from '@/db/journal/entries'
import { listTagMoods } from '@/db/journal/tags'
import { listNotePage } from '@/db/notes/notes'
import { listGradePage } from '@/db/school/grades'
import { listHolidayPage } from '@/db/school/holidays'
import { getTimetable } from '@/db/school/timetable'
import { listStudyHistoryPage } from '@/db/study/study-sessions'
import { listTripPage } from '@/db/trips/trips'
import { getVisitedCountries } from '@/db/trips/visited-countries'
import { getMonthRange, getWeekRange } from '@/domain/date'
import { getReviewPeriod } from '@/domain/review/review-period'
import { listSearchableKinds } from '@/domain/search/search-result'
import { loadAgenda } from '@/services/agenda/agenda-items'
import { getTodayDate } from '@/services/calendar'
import { loadHomeTotals } from '@/services/dashboard/home-totals'
import { loadGoalHistory } from '@/services/goals/goal-history'
import { loadRegionLoads } from '@/services/gym/region-loads'
import { getHabitCalendar, loadHabitStatuses } from '@/services/habits/habit-status'
import { loadMeasurementTrend } from '@/services/measurements/measurement-trend'
import { loadMoodPatterns } from '@/services/review/load-patterns'
import { loadReview } from '@/services/review/load-review'
import { loadSearchGroups } from '@/services/search/search-results'
import { loadShoppingSections } from '@/services/shopping/shopping-list'
import { loadDoneOccurrencePage, loadOpenOccurrences } from '@/services/tasks/task-lists'
import { loadSettlements } from '@/services/trips/load-settlements'

/** What the first screen of each area reads. */
export async function loadEveryArea(context: ServiceContext) {
  const { database } = context
  const todayDate = getTodayDate(context)
  const calendar = getHabitCalendar(context)
  const week = getWeekRange(todayDate, calendar.weekStartsOn)
  const goals = await listOpenGoals(database)
  const trips = await listTripPage(database, null)
  const timetable = await getTimetable(database, null, todayDate)
  return {
    homeTotals: await loadHomeTotals(database, calendar),
    review: await loadReview(context, getReviewPeriod('month', todayDate, calendar)),
    moodPatterns: await loadMoodPatterns(context),
    searchGroups: await loadSearchGroups(context, listSearchableKinds({ isStudiesHidden: false, isJournalLocked: false }), 'a'),

    activeWorkout: await findActiveWorkout(database),
    workouts: await listWorkoutPage(database, null),
    routines: await listRoutines(database),
    records: await listRecords(database),
    regionLoads: await loadRegionLoads(database, todayDate),
    weightTrend: await loadMeasurementTrend(database, 'weight', null),
    cardioSessions: await listCardioPage(database, null),

    appGroups: await listAppGroupOverviews(database, todayDate),
    usageTotals: await listUsageTotals(database, week),
    challenge: await findChallenge(database),

    habits: await loadHabitStatuses(context),
    habitPauses: await listHabitPauses(database),
    goals,
    goalHistories: await Promise.all(goals.map(goal => loadGoalHistory(database, goal))),
    journalEntries: await listJournalPage(database, {}, null),
    tagMoods: await listTagMoods(database, getMonthRange(todayDate)),

    studySessions: await listStudyHistoryPage(database, null),
    timetable,
    holidays: await listHolidayPage(database, null),
    grades: await listGradePage(database, { termId: timetable.term.id, subjectId: null }, null),
    agenda: await loadAgenda(context, getMonthRange(todayDate)),
    openTasks: await loadOpenOccurrences(database, todayDate),
    doneTasks: await loadDoneOccurrencePage(database, null),

    shoppingSections: await loadShoppingSections(database),
    notes: await listNotePage(database, { kind: null, searchText: '' }, null),
    albums: await listAlbumPage(database, null),
    settlements: await Promise.all(trips.map(trip => loadSettlements(database, trip.id))),
    countries: await getVisitedCountries(database, todayDate),
    imports: await listImports(database),
  }
}
