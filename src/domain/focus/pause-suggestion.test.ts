import type { TestContext } from '@test/support/test-context'
import { seedTask } from '@test/support/agenda'
import { seedHabit } from '@test/support/habits'
import { seedExam, seedSubject } from '@test/support/school'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { findNextExam } from '@/db/school/exams'
import { getTrailingRange, toInstant } from '@/domain/date'
import { loadAgenda } from '@/services/agenda/agenda-items'
import { loadHabitStatuses } from '@/services/habits/habit-status'
import { findPauseSuggestion } from './pause-suggestion'

const TODAY_DATE = '2027-01-13'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function findSuggestionKind() {
  return findPauseSuggestion({
    nextExam: await findNextExam(context.database, TODAY_DATE),
    habitStatuses: await loadHabitStatuses(context),
    todayItems: (await loadAgenda(context, getTrailingRange(TODAY_DATE, 1)))[TODAY_DATE] ?? [],
  }, TEST_NOW)?.kind
}

describe('findPauseSuggestion', () => {
  it.each([
    ['2027-01-16', 'exam'],
    ['2027-01-17', 'habit'],
    [TODAY_DATE, 'habit'],
  ])('with an open habit and an exam at 09:00 on %s, returns the %s', async (examDate, expectedKind) => {
    await seedHabit(context)
    await seedExam(context, await seedSubject(context), { startsAt: toInstant(examDate, 9 * 60) })

    expect(await findSuggestionKind()).toBe(expectedKind)
  })

  it('returns a due task when every habit is done', async () => {
    await seedHabit(context, {}, [TODAY_DATE])
    await seedTask(context)

    expect(await findSuggestionKind()).toBe('task')
  })

  it('never returns an anti-habit', async () => {
    await seedHabit(context, { kind: 'anti' })

    expect(await findSuggestionKind()).toBeUndefined()
  })
})
