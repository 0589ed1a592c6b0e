import type { HabitRule, StoredHabit } from './habit'
import type { LocalDate } from '@/domain/date'
import { xor } from 'es-toolkit/array/xor'
import { addDaysToDate } from '@/domain/date'
import { getFirstDate, getRuleOnDate } from './habit'

function isSameRule(first: HabitRule, second: HabitRule): boolean {
  return first.period === second.period
    && first.targetCount === second.targetCount
    && xor(first.weekdays ?? [], second.weekdays ?? []).length === 0
}

/** A changed target or schedule applies from `todayDate`. Earlier dates keep their rule. */
export function applyHabitEdit(habit: StoredHabit, changes: Partial<StoredHabit>, todayDate: LocalDate): StoredHabit {
  const editedHabit = { ...habit, ...changes }
  if (isSameRule(habit, editedHabit) || getFirstDate(habit) >= todayDate)
    return editedHabit
  const endDate = addDaysToDate(todayDate, -1)
  const { period, targetCount, weekdays } = getRuleOnDate(habit, endDate)
  const previousRule = { period, targetCount, weekdays, endDate }
  const olderRules = habit.pastRules.filter(rule => rule.endDate < endDate)
  return { ...editedHabit, pastRules: isSameRule(previousRule, editedHabit) ? olderRules : [...olderRules, previousRule] }
}
