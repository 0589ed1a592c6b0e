import type { RouteTarget } from '@/config/routes'
import type { AgendaItem } from '@/domain/agenda/agenda-item'
import type { HabitStatus, StoredHabit } from '@/domain/habits/habit'
import type { ExamOverview } from '@/domain/school/school'
import { countDaysBetween, toLocalDate } from '@/domain/date'
import { roundAmount } from '@/domain/habits/habit'
import { isDoneToday } from '@/domain/habits/habit-status'

const URGENT_EXAM_DAY_COUNT = 3
const MAX_EXAM_DAY_COUNT = 30

export type PauseSuggestion = { target: RouteTarget } & (
  | { kind: 'exam', subjectName: string, dayCount: number }
  | { kind: 'habit', habit: StoredHabit, remainingAmount: number }
  | { kind: 'task', title: string }
)

interface SuggestionSources {
  nextExam: ExamOverview | null
  habitStatuses: readonly HabitStatus[]
  todayItems: readonly AgendaItem[]
}

function suggestExam(exam: ExamOverview | null, now: number, maxDayCount: number): PauseSuggestion | undefined {
  if (exam === null || exam.startsAt <= now)
    return undefined
  const dayCount = countDaysBetween(toLocalDate(now), toLocalDate(exam.startsAt))
  const target: RouteTarget = { name: 'ExamDetail', params: { examId: exam.id } }
  return dayCount <= maxDayCount ? { kind: 'exam', subjectName: exam.subjectName, dayCount, target } : undefined
}

function suggestHabit(statuses: readonly HabitStatus[]): PauseSuggestion | undefined {
  const dueStatus = statuses.find(status =>
    status.habit.kind === 'habit' && status.isScheduledToday && !status.isPeriodMet && !isDoneToday(status))
  return dueStatus && {
    kind: 'habit',
    habit: dueStatus.habit,
    remainingAmount: roundAmount(dueStatus.habit.targetCount - dueStatus.periodCount),
    target: { name: 'HabitDetail', params: { habitId: dueStatus.id } },
  }
}

function suggestTask(items: readonly AgendaItem[]): PauseSuggestion | undefined {
  const openItem = items.find(item => item.checkTarget && !item.isDone)
  return openItem?.target && { kind: 'task', title: openItem.title, target: openItem.target }
}

/** Returns the exam, habit or task with the highest priority, or undefined. */
export function findPauseSuggestion({ nextExam, habitStatuses, todayItems }: SuggestionSources, now: number) {
  return suggestExam(nextExam, now, URGENT_EXAM_DAY_COUNT)
    ?? suggestHabit(habitStatuses)
    ?? suggestTask(todayItems)
    ?? suggestExam(nextExam, now, MAX_EXAM_DAY_COUNT)
}
