import type { AppGroup, UsageDay } from './app-group'
import type { LocalDate } from '@/domain/date'

export const CHALLENGE_DAY_COUNT = 7

export interface Challenge {
  group: AppGroup
  startDate: LocalDate
  /** `CHALLENGE_DAY_COUNT` consecutive dates. */
  days: UsageDay[]
  metDayCount: number
  state: 'running' | 'succeeded' | 'failed'
}

export function computeChallengeProgress(days: readonly UsageDay[]): Pick<Challenge, 'days' | 'metDayCount' | 'state'> {
  const firstUnmetDay = days.find(day => day.result === 'failed' || day.result === 'unenforced')
  // A challenge ends on its first unmet date, so later results are not part of it.
  const countedDays = days.map(day => firstUnmetDay && day.date > firstUnmetDay.date ? { ...day, result: null } : day)
  const metDayCount = countedDays.filter(day => day.result === 'passed').length
  if (firstUnmetDay)
    return { days: countedDays, metDayCount, state: 'failed' }
  return { days: countedDays, metDayCount, state: metDayCount === CHALLENGE_DAY_COUNT ? 'succeeded' : 'running' }
}
