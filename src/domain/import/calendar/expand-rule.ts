import type ICAL from 'ical.js'
import type { SourceEvent } from './source-event'
import { MS_PER_DAY } from '@/domain/date'
import { InvalidRowError } from '@/domain/import/import-error'
import { REPEAT_INTERVAL_RULE } from '@/domain/repeat-rule'
import { yieldIfDue } from '@/lib/yield'
import { runIcalCall } from './source-event'
import { toIcalTime } from './time-zones'

export interface Occurrence {
  /** Identifies the occurrence within its event. */
  sourceStartTime: number
  localStartTime: number
  localEndTime: number
}

export interface Expansion {
  occurrences: Occurrence[]
  /** False when the rule continues beyond the horizon. */
  isComplete: boolean
}

const HORIZON_MS = 2 * 366 * MS_PER_DAY
/** Shows the pattern of a yearly rule, which has few occurrences before the horizon. */
const MIN_OCCURRENCE_COUNT = 12
const MAX_OCCURRENCE_COUNT = 5000
const MAX_YEAR = 9000

/** ical.js searches without end for a daily or weekly rule that no date matches, such as every 30 February. */
function isExpandable({ freq, interval, parts }: ICAL.Recur): boolean {
  if (freq === 'MONTHLY' || freq === 'YEARLY')
    return !('BYWEEKNO' in parts)
  const hasPlainWeekdays = !/\d/.test(String(parts.BYDAY))
  const isMatchableByPart: Record<string, boolean> = {
    BYDAY: hasPlainWeekdays && (freq === 'WEEKLY' || interval % 7 !== 0),
    BYMONTH: interval === 1,
    BYHOUR: true,
    BYMINUTE: true,
    BYSECOND: true,
  }
  return (freq === 'DAILY' || freq === 'WEEKLY') && Object.keys(parts).every(partName => isMatchableByPart[partName])
}

export function toOccurrence(event: SourceEvent, sourceStartTime: number): Occurrence {
  const localStartTime = runIcalCall(() => event.convertStart(sourceStartTime))
  const localEndTime = runIcalCall(() => event.convertEnd(sourceStartTime + event.wallDurationMs))
  return { sourceStartTime, localStartTime, localEndTime: Math.max(localStartTime, localEndTime) }
}

/** Lists the occurrences, excluded ones too, up to `HORIZON_MS` after `baseTime`. */
export async function expandRule(event: SourceEvent, baseTime: number): Promise<Expansion> {
  const { rule } = event
  if (!rule)
    return { occurrences: [toOccurrence(event, event.sourceStartTime)], isComplete: true }
  if (!isExpandable(rule) || rule.interval > REPEAT_INTERVAL_RULE.max)
    throw new InvalidRowError('unsupportedRepeat', rule.toString())

  const iterator = runIcalCall(() => rule.iterator(toIcalTime(event.sourceStartTime)))
  const occurrences: Occurrence[] = []
  while (occurrences.length < MAX_OCCURRENCE_COUNT) {
    const occurrence = findNextOccurrence(event, iterator)
    if (!occurrence || (occurrence.sourceStartTime > baseTime + HORIZON_MS && occurrences.length >= MIN_OCCURRENCE_COUNT))
      return { occurrences, isComplete: !occurrence }
    occurrences.push(occurrence)
    await yieldIfDue()
  }
  throw new InvalidRowError('tooManyRepeats', '')
}

function findNextOccurrence(event: SourceEvent, iterator: ICAL.RecurIterator): Occurrence | null {
  const time = runIcalCall(() => iterator.next())
  if (!time || time.year > MAX_YEAR)
    return null
  const occurrence = toOccurrence(event, Date.UTC(time.year, time.month - 1, time.day, time.hour, time.minute))
  return occurrence.localStartTime > event.localUntilTime ? null : occurrence
}
