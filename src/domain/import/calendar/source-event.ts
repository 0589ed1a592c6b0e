import type { ZoneConverter } from './time-zones'
import type { LocalDate } from '@/domain/date'
import { isExists } from 'date-fns/isExists'
import { identity } from 'es-toolkit/function/identity'
import ICAL from 'ical.js'
import { MAX_NOTE_LENGTH } from '@/config/limits'
import { MAX_EVENT_DAY_COUNT } from '@/domain/agenda/event-form'
import { MS_PER_DAY, MS_PER_SECOND, toUtcWallTime } from '@/domain/date'
import { InvalidRowError } from '@/domain/import/import-error'
import { truncateText } from '@/domain/names'
import { convertFromUtc } from './time-zones'

/** A VEVENT. A `…Time` is a wall time (see `toUtcWallTime`): `source…` in the event's zone, `local…` in the phone's. */
export interface SourceEvent {
  uid: string
  title: string
  location: string
  note: string
  isAllDay: boolean
  isCancelled: boolean
  sourceStartTime: number
  /** Between the wall times of the start and the end, which can be in different zones. */
  wallDurationMs: number
  convertStart: ZoneConverter
  convertEnd: ZoneConverter
  /** Without its UNTIL. */
  rule: ICAL.Recur | null
  localUntilTime: number
  localExcludedTimes: number[]
  localAddedTimes: number[]
  /** The start of the occurrence that this event replaces. */
  localReplacedTime: number | null
  sourceReplacedTime: number | null
}

interface DateValue {
  date: LocalDate
  /** null for a date without a time. */
  minuteOfDay: number | null
  /** null for a floating time. */
  convert: ZoneConverter | null
}

type ZoneResolver = (zoneId: string) => ZoneConverter

const DATE_VALUE_PATTERN = /^(([1-8]\d{3})-(\d\d)-(\d\d))(?:T([01]\d|2[0-3]):([0-5]\d):\d*(Z)?|T::$|$)/

/** Runs a call of ical.js, which throws plain errors for invalid content. */
export function runIcalCall<Result>(runCall: () => Result): Result {
  try {
    return runCall()
  }
  catch (error) {
    throw error instanceof InvalidRowError ? error : new InvalidRowError('invalidEvent', String(error))
  }
}

function parseDateValue(text: string, findConverter: () => ZoneConverter | null): DateValue {
  const [, date = '', year, month, day, hour, minute, utcMarker] = DATE_VALUE_PATTERN.exec(text) ?? []
  if (!isExists(Number(year), Number(month) - 1, Number(day)))
    throw new InvalidRowError('invalidDate', text)
  if (hour === undefined)
    return { date, minuteOfDay: null, convert: null }
  return { date, minuteOfDay: Number(hour) * 60 + Number(minute), convert: utcMarker ? convertFromUtc : findConverter() }
}

/** Reads the jCal text, because ical.js silently makes a time floating when the file does not define its zone. */
function listDateValues(component: ICAL.Component, propertyName: string, resolveZone: ZoneResolver): DateValue[] {
  return component.getAllProperties(propertyName).flatMap((property) => {
    const [, { tzid }, , ...values] = property.toJSON() as [string, { tzid?: string }, string, ...unknown[]]
    return values.map(value => parseDateValue(String(value), () => tzid ? resolveZone(tzid) : null))
  })
}

function toSourceTime({ date, minuteOfDay }: DateValue): number {
  return toUtcWallTime(date, minuteOfDay ?? 0)
}

/** A value that refers to an occurrence takes its missing time or zone from `start`. */
function toLocalOccurrenceTime(value: DateValue, start: DateValue): number {
  if (start.minuteOfDay === null)
    return toUtcWallTime(value.date)
  return (value.convert ?? start.convert ?? identity<number>)(toUtcWallTime(value.date, value.minuteOfDay ?? start.minuteOfDay))
}

function readSpan(component: ICAL.Component, start: DateValue, end: DateValue | undefined) {
  const duration = component.getFirstPropertyValue('duration') as ICAL.Duration | null
  const wallDurationMs = end ? toSourceTime(end) - toSourceTime(start) : (duration?.toSeconds() ?? 0) * MS_PER_SECOND
  if (Math.abs(wallDurationMs) >= MAX_EVENT_DAY_COUNT * MS_PER_DAY)
    throw new InvalidRowError('longEvent', '')
  const convertStart: ZoneConverter = start.convert ?? identity
  return { sourceStartTime: toSourceTime(start), wallDurationMs, convertStart, convertEnd: end?.convert ?? convertStart }
}

function readRule(component: ICAL.Component, start: DateValue) {
  const rule = component.getFirstPropertyValue('rrule')
  if (!(rule instanceof ICAL.Recur))
    return { rule: null, localUntilTime: Infinity }
  // Some producers end an open rule in the year 9999.
  const until = rule.until && rule.until.year < 9000 && parseDateValue(rule.until.toString(), () => null)
  rule.until = null
  return { rule, localUntilTime: until ? toLocalOccurrenceTime(until, start) : Infinity }
}

export function parseSourceEvent(eventText: string, resolveZone: ZoneResolver): SourceEvent {
  const component = ICAL.Component.fromString(eventText)
  const readText = (propertyName: string) => String(component.getFirstPropertyValue(propertyName) ?? '').trim()
  const [start] = listDateValues(component, 'dtstart', resolveZone)
  if (!start)
    throw new InvalidRowError('missingStart', '')
  const listLocalTimes = (propertyName: string) =>
    listDateValues(component, propertyName, resolveZone).map(value => toLocalOccurrenceTime(value, start))
  return {
    ...readSpan(component, start, listDateValues(component, 'dtend', resolveZone)[0]),
    ...readRule(component, start),
    uid: readText('uid'),
    title: truncateText(readText('summary').replace(/\s+/g, ' ')),
    location: truncateText(readText('location').replace(/\s+/g, ' ')),
    note: truncateText(readText('description'), MAX_NOTE_LENGTH),
    isAllDay: start.minuteOfDay === null,
    isCancelled: readText('status').toUpperCase() === 'CANCELLED',
    localExcludedTimes: listLocalTimes('exdate'),
    localAddedTimes: listLocalTimes('rdate'),
    localReplacedTime: listLocalTimes('recurrence-id')[0] ?? null,
    sourceReplacedTime: listDateValues(component, 'recurrence-id', resolveZone).map(toSourceTime)[0] ?? null,
  }
}
