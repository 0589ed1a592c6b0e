import type { AppGroup, Restriction, UsageDay } from './app-group'
import type { LocalDate } from '@/domain/date'
import { takeWhile } from 'es-toolkit/array/takeWhile'
import { range } from 'es-toolkit/math/range'
import { addDaysToDate } from '@/domain/date'
import { isLooserRestriction } from './restriction-change'

export const CHALLENGE_DAY_COUNT = 7

export type DatedResult = Pick<UsageDay, 'date' | 'result'>

interface StoredChallenge {
  group: AppGroup
  startDate: LocalDate
  /** The date on which a looser restriction ended the challenge. */
  loosenedDate: LocalDate | null
}

export interface Challenge extends StoredChallenge {
  /** `CHALLENGE_DAY_COUNT` dates: those that have counted, then the next ones. Unenforced dates are left out. */
  days: DatedResult[]
  metDayCount: number
  state: 'running' | 'succeeded' | 'failed'
}

function appendOpenDays(days: readonly DatedResult[], firstOpenDate: LocalDate): DatedResult[] {
  const openDates = range(CHALLENGE_DAY_COUNT - days.length).map(offset => addDaysToDate(firstOpenDate, offset))
  return [...days, ...openDates.map(date => ({ date, result: null }))]
}

/** `results` are the group's results during `challenge`, oldest first. Of the unenforced dates, only today is needed. */
export function computeChallengeProgress(challenge: StoredChallenge, results: readonly DatedResult[]): Challenge {
  const todayDate = challenge.group.firstUnevaluatedDate
  const failedDate = results.find(day => day.result === 'failed')?.date ?? challenge.loosenedDate
  const metDays = takeWhile(results, day => day.date !== failedDate)
    .filter(day => day.result === 'passed')
    .slice(0, CHALLENGE_DAY_COUNT)
  const progress = { ...challenge, metDayCount: metDays.length }

  if (metDays.length === CHALLENGE_DAY_COUNT)
    return { ...progress, state: 'succeeded', days: metDays }
  if (failedDate !== null) {
    const days = appendOpenDays([...metDays, { date: failedDate, result: 'failed' }], addDaysToDate(failedDate, 1))
    return { ...progress, state: 'failed', days }
  }
  const isTodayUnenforced = results.some(day => day.date === todayDate && day.result === 'unenforced')
  const nextDate = isTodayUnenforced ? addDaysToDate(todayDate, 1) : todayDate
  const firstOpenDate = nextDate > challenge.startDate ? nextDate : challenge.startDate
  return { ...progress, state: 'running', days: appendOpenDays(metDays, firstOpenDate) }
}

/** True when saving `edit` loosens the group of a challenge that has started and is still running. */
export function isChallengeEndedByEdit(
  challenge: Challenge | null,
  edit: { id: string, restriction: Restriction },
  todayDate: LocalDate,
): boolean {
  return challenge?.state === 'running'
    && challenge.group.id === edit.id
    && challenge.startDate <= todayDate
    && isLooserRestriction(challenge.group.restriction, edit.restriction)
}
