import type { Occurrence } from './expand-rule'
import type { SourceEvent } from './source-event'
import type { AgendaEvent } from '@/domain/agenda/event'
import type { LocalDate } from '@/domain/date'
import type { SkipLog } from '@/domain/import/import-error'
import type { RepeatRule } from '@/domain/recurrence'
import { compact } from 'es-toolkit/array/compact'
import { partition } from 'es-toolkit/array/partition'
import { uniq } from 'es-toolkit/array/uniq'
import { parseUtcWallTime, toUtcWallTime } from '@/domain/date'
import { assertWithinCountLimit, createSkipLog, InvalidFileError, logSkippedRow, processOrSkipRow } from '@/domain/import/import-error'
import { truncateText } from '@/domain/names'
import { isOccurrenceDate, NO_REPEAT } from '@/domain/recurrence'
import { forEachYielding, yieldIfDue } from '@/lib/yield'
import { expandRule, toOccurrence } from './expand-rule'
import { findSeriesRule } from './series-rule'
import { parseSourceEvent, runIcalCall } from './source-event'
import { createZoneResolver } from './time-zones'

export interface CalendarItem {
  event: AgendaEvent
  /** One by title and start, because some producers change UIDs in each export, and one by UID, for an event that moves. */
  sourceKeys: string[]
  /** The keys of the same event in its other form, because the phone's time zone decides whether it is a series. */
  relatedKeys: string[]
}

export interface CalendarFile {
  source: 'icalendar'
  items: CalendarItem[]
  /** Of the events whose single occurrences end before their rule does. */
  truncatedTitles: string[]
  skipLog: SkipLog
}

interface CalendarOptions {
  todayDate: LocalDate
  defaultTitle: string
  generateId: () => string
}

const MAX_EVENT_COUNT = 20_000

/** Each component is parsed on its own, so that the UI can render in between and one invalid event loses no other. */
function listComponentTexts(text: string, componentName: string): string[] {
  return text.split(`BEGIN:${componentName}`).slice(1).map(part =>
    `BEGIN:${componentName}${part.split(`END:${componentName}`, 1)[0]}END:${componentName}`)
}

/** Returns the events that share a UID together. */
async function parseEventGroups(text: string, defaultTitle: string, skipLog: SkipLog): Promise<SourceEvent[][]> {
  const resolveZone = createZoneResolver(listComponentTexts(text, 'VTIMEZONE'))
  const eventTexts = listComponentTexts(text, 'VEVENT')
  const eventsByUid = new Map<string, SourceEvent[]>()
  assertWithinCountLimit('events', eventTexts.length, MAX_EVENT_COUNT)
  await forEachYielding(eventTexts, (eventText) => {
    const location = truncateText(/^SUMMARY[^:]*:(.+)/m.exec(eventText)?.[1]?.replaceAll('\\', '') ?? defaultTitle)
    processOrSkipRow(skipLog, location, () => {
      const event = runIcalCall(() => parseSourceEvent(eventText.replace(/\r\n?/g, '\n'), resolveZone))
      const group = eventsByUid.get(event.uid) ?? []
      event.title ||= defaultTitle
      group.push(event)
      eventsByUid.set(event.uid, group)
    })
  })
  return [...eventsByUid.values()]
}

function toAgendaEvent(id: string, { title, location, note, isAllDay }: SourceEvent, occurrence: Occurrence): AgendaEvent {
  const { localStartTime, localEndTime } = occurrence
  const start = parseUtcWallTime(localStartTime)
  // The end of an all-day event is exclusive.
  const end = parseUtcWallTime(isAllDay ? Math.max(localStartTime, localEndTime - 1) : localEndTime)
  const span = { isAllDay, startDate: start.date, startMinute: start.minuteOfDay, endDate: end.date, endMinute: end.minuteOfDay }
  const details = { title, location, note, color: 'blue' as const, reminderLeadMin: null }
  return { id, ...details, ...span, ...NO_REPEAT, seriesId: null, excludedDates: [] }
}

function toSeries(firstEvent: AgendaEvent, repeatRule: RepeatRule, localExcludedTimes: readonly number[]): AgendaEvent {
  const series = { ...firstEvent, ...repeatRule }
  const exclusions = uniq(localExcludedTimes)
    .map(parseUtcWallTime)
    .filter(({ date, minuteOfDay }) => minuteOfDay === series.startMinute && isOccurrenceDate(series, date))
  return { ...series, excludedDates: exclusions.map(({ date }) => date) }
}

/** The RDATE occurrences that the rule does not already give. */
function listAddedOccurrences(event: SourceEvent, ruleOccurrences: readonly Occurrence[]): Occurrence[] {
  const ruleTimes = new Set(ruleOccurrences.map(occurrence => occurrence.localStartTime))
  return uniq(event.localAddedTimes).filter(time => !ruleTimes.has(time)).map((time) => {
    const { localStartTime, localEndTime } = toOccurrence(event, event.sourceStartTime)
    return { sourceStartTime: time, localStartTime: time, localEndTime: time + localEndTime - localStartTime }
  })
}

/** Converts `event` to a series where Daykeel's repeats express it, and to single events otherwise. */
async function convertEvent(event: SourceEvent, eventKeys: string[], { todayDate, generateId }: CalendarOptions) {
  const listOccurrenceKeys = ({ sourceStartTime }: Occurrence) =>
    event.rule || sourceStartTime !== event.sourceStartTime ? eventKeys.map(key => `${key} ${sourceStartTime}`) : eventKeys
  const toSingleItems = (occurrences: Occurrence[]) => occurrences
    .filter(occurrence => !event.localExcludedTimes.includes(occurrence.localStartTime))
    .map((occurrence): CalendarItem => ({
      event: toAgendaEvent(generateId(), event, occurrence),
      sourceKeys: listOccurrenceKeys(occurrence),
      relatedKeys: eventKeys,
    }))

  const expansion = await expandRule(event, event.sourceStartTime)
  const addedItems = toSingleItems(listAddedOccurrences(event, expansion.occurrences))
  const repeatRule = findSeriesRule(event, expansion)
  if (repeatRule) {
    const firstOccurrence = expansion.occurrences[0]!
    const series = toSeries(toAgendaEvent(generateId(), event, firstOccurrence), repeatRule, event.localExcludedTimes)
    const seriesItem = { event: series, sourceKeys: eventKeys, relatedKeys: listOccurrenceKeys(firstOccurrence) }
    return { items: [seriesItem, ...addedItems], isComplete: true }
  }
  const { occurrences, isComplete } = expansion.isComplete
    ? expansion
    : await expandRule(event, Math.max(event.sourceStartTime, toUtcWallTime(todayDate)))
  return { items: [...toSingleItems(occurrences), ...addedItems], isComplete }
}

/** Adds the events of one UID to `file`: an event and the replacements of its occurrences, or several unrelated events. */
async function addEventGroup(file: CalendarFile, group: readonly SourceEvent[], options: CalendarOptions) {
  async function addEvent(event: SourceEvent, uidKey: string | false) {
    const eventKeys = compact([`${event.title} ${event.sourceStartTime}`, uidKey])
    const conversion = event.isCancelled
      ? undefined
      : await convertEvent(event, eventKeys, options).catch(error => logSkippedRow(file.skipLog, event.title, error))
    const { items = [], isComplete = true } = conversion ?? {}
    assertWithinCountLimit('events', file.items.length + items.length, MAX_EVENT_COUNT)
    file.items.push(...items)
    if (!isComplete)
      file.truncatedTitles.push(event.title)
    await yieldIfDue()
    return items
  }

  const [mainEvents, replacements] = partition(group, event => event.localReplacedTime === null)
  const replacedTimes = replacements.map(replacement => replacement.localReplacedTime!)
  let seriesItem: CalendarItem | undefined
  for (const event of mainEvents) {
    const localExcludedTimes = [...event.localExcludedTimes, ...replacedTimes]
    const items = await addEvent({ ...event, localExcludedTimes }, mainEvents.length === 1 && event.uid)
    seriesItem = items.find(item => item.event.frequency !== null)
  }
  for (const replacement of replacements) {
    const [item] = await addEvent({ ...replacement, rule: null }, `${replacement.uid} ${replacement.sourceReplacedTime}`)
    if (item && seriesItem) {
      item.event.seriesId = seriesItem.event.id
      item.relatedKeys = seriesItem.sourceKeys
    }
  }
}

export async function parseCalendar(text: string, options: CalendarOptions): Promise<CalendarFile> {
  if (!text.includes('END:VCALENDAR'))
    throw new InvalidFileError('incompleteCalendar')
  const file: CalendarFile = { source: 'icalendar', items: [], truncatedTitles: [], skipLog: createSkipLog() }
  for (const group of await parseEventGroups(text, options.defaultTitle, file.skipLog))
    await addEventGroup(file, group, options)
  return file
}
