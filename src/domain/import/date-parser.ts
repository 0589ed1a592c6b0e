import type { LocalDate } from '@/domain/date'
import { isExists } from 'date-fns/isExists'
import { uniq } from 'es-toolkit/array/uniq'
import { memoize } from 'es-toolkit/function/memoize'
import { once } from 'es-toolkit/function/once'
import { range } from 'es-toolkit/math/range'
import { tokenizeText } from '@/domain/text'
import { InvalidFileError, InvalidRowError } from './import-error'

const MONTH_NAME_LANGUAGES = ['en', 'es', 'pt', 'fr', 'de', 'it', 'nl', 'sv', 'pl', 'tr', 'ca', 'ru']

const TIME_PATTERN = /[ T](\d{1,2}):([0-5]\d)(?::([0-5]\d))?(?:\s?([ap])\.?\s?m\.?)?$/i
const ISO_DATE_PATTERN = /^(\d{4})-(\d\d)-(\d\d)$/
const SERIAL_DATE_PATTERN = /^[3-5]\d{4}(?:[.,]\d+)?$/
const YEAR_LAST_PATTERN = /^(\d{1,2})([./-])(\d{1,2})[./-]\d{2}/

const listMonthNames = once(() => MONTH_NAME_LANGUAGES.flatMap(language => (['short', 'long'] as const).flatMap((month) => {
  // With a day, languages that inflect month names give the form that a date uses.
  const format = new Intl.DateTimeFormat(language, { day: 'numeric', month })
  return range(12).map(monthIndex => ({
    month: monthIndex + 1,
    name: tokenizeText(format.format(new Date(2023, monthIndex, 15)).replace('15', '')).at(-1) ?? '',
  }))
})))

/** Returns 1 to 12 for a number, or for a name that starts only one month's names; otherwise NaN. */
const parseMonth = memoize((text: string): number => {
  const months = uniq(listMonthNames().filter(({ name }) => name.startsWith(text)).map(({ month }) => month))
  return Number(months.length === 1 ? months[0] : text)
})

/** Decides from all the dates of a file whether `03/02/2026` has its day first. Rejects a file that does not show it. */
function inferIsDayFirst(dateTexts: readonly string[]): boolean {
  const matches = dateTexts.map(text => YEAR_LAST_PATTERN.exec(text)).filter(match => match !== null)
  const hasDayFirst = matches.some(([, first, separator]) => Number(first) > 12 || separator === '.')
  const hasMonthFirst = matches.some(([, , , second]) => Number(second) > 12)
  if (matches[0] && hasDayFirst === hasMonthFirst)
    throw new InvalidFileError('ambiguousDate', { value: matches[0].input })
  return hasDayFirst
}

/** Leaves out the preposition of "7 de septiembre". */
function tokenizeDate(dateText: string): string[] {
  return ISO_DATE_PATTERN.exec(dateText)?.slice(1) ?? tokenizeText(dateText).filter(token => token !== 'de')
}

function splitDate(dateText: string, isDayFirst: boolean) {
  const [first = '', second = '', third = '', ...extraParts] = tokenizeDate(dateText)
  if (extraParts.length > 0)
    return null
  if (/^\d{4}$/.test(first))
    return { year: Number(first), monthText: second, day: Number(third) }

  const year = Number(third.length === 2 ? `20${third}` : third)
  const isMonthFirst = /^\D/.test(first) || (/^\d/.test(second) && !isDayFirst)
  return isMonthFirst ? { year, monthText: first, day: Number(second) } : { year, monthText: second, day: Number(first) }
}

/** A date without a time gets noon, which stays on that date in neighbouring time zones. */
function parseTime(text: string) {
  const [, hours = 12, minutes = 0, seconds = 0, meridiem] = TIME_PATTERN.exec(text) ?? []
  const meridiemOffset = meridiem?.toLowerCase() === 'p' ? 12 : 0
  return {
    hours: meridiem ? Number(hours) % 12 + meridiemOffset : Number(hours),
    minutes: Number(minutes),
    seconds: Number(seconds),
  }
}

/** Reads a spreadsheet's serial date: days since 30 December 1899, with the time as the fraction. */
function parseSerialDate(text: string): number {
  const [dayCount, fractionDigits = '5'] = text.split(/[.,]/)
  return new Date(1899, 11, 30 + Number(dayCount), 0, 0, Math.round(Number(`0.${fractionDigits}`) * 86_400)).getTime()
}

function isSupportedDate(year: number, monthIndex: number, day: number): boolean {
  return year >= 1970 && year < 9999 && isExists(year, monthIndex, day)
}

/** Returns a parser from the local date and time texts of one file, all listed in `dateTexts`, to instants. */
export function createDateParser(dateTexts: readonly string[]): (text: string) => number {
  const isDayFirst = inferIsDayFirst(dateTexts)
  return (text) => {
    if (SERIAL_DATE_PATTERN.test(text))
      return parseSerialDate(text)
    const { year = 0, monthText = '', day = 0 } = splitDate(text.replace(TIME_PATTERN, ''), isDayFirst) ?? {}
    const monthIndex = (Number(monthText) || parseMonth(monthText)) - 1
    const { hours, minutes, seconds } = parseTime(text)
    if (!isSupportedDate(year, monthIndex, day) || hours > 23)
      throw new InvalidRowError('invalidDate', text)
    return new Date(year, monthIndex, day, hours, minutes, seconds).getTime()
  }
}

/** Reads `21:10`, `9:10 PM`, or a spreadsheet's fraction of a day. */
export function parseMinuteOfDay(text: string): number {
  if (/^0[.,]\d+$/.test(text))
    return Math.round(Number(text.replace(',', '.')) * 1440) % 1440
  const { hours, minutes } = parseTime(` ${text}`)
  if (!TIME_PATTERN.test(` ${text}`) || hours > 23)
    throw new InvalidRowError('invalidTime', text)
  return hours * 60 + minutes
}

export function assertNotFuture(date: LocalDate, todayDate: LocalDate) {
  if (date > todayDate)
    throw new InvalidRowError('futureDate', date)
}
