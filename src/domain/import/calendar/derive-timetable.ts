import type { AgendaEvent } from '@/domain/agenda/event'
import type { DateRange, LocalDate, Weekday } from '@/domain/date'
import type { TimetableSlot } from '@/domain/school/timetable'
import { sortBy } from 'es-toolkit/array/sortBy'
import { uniq } from 'es-toolkit/array/uniq'
import { sumBy } from 'es-toolkit/math/sumBy'
import { getLastEventDate, listEventStartDates } from '@/domain/agenda/event'
import { countDaysBetween, getWeekday, getWeekRange } from '@/domain/date'
import { listOccurrenceDates } from '@/domain/recurrence'
import { getRotationWeek } from '@/domain/school/class-schedule'
import { areSlotsOverlapping } from '@/domain/school/timetable'
import { forEachYielding } from '@/lib/yield'

/** The occurrences that share a title, a weekday and their times. */
interface ClassGroup extends Omit<TimetableSlot, 'subjectId' | 'week'> {
  title: string
  /** Ascending. */
  dates: LocalDate[]
  occurrences: { eventId: string, date: LocalDate }[]
}

export interface WeeklyClass extends ClassGroup, Pick<TimetableSlot, 'week'> {
  /** The dates on which the timetable would show it. */
  slotDates: LocalDate[]
}

export interface DerivedTerm extends DateRange {
  rotationStartDate: LocalDate
  classes: WeeklyClass[]
  /** The dates on which the timetable would have classes and the file has none. */
  holidays: DateRange[]
  /** The occurrences that the timetable shows although the file lacks them. */
  extraOccurrenceCount: number
}

const MIN_CLASS_DATE_COUNT = 3
const MAX_TERM_DAY_COUNT = 366

function listClassDates(event: AgendaEvent): LocalDate[] {
  const dateRange = { startDate: event.startDate, endDate: getLastEventDate(event) }
  const isWithinOneDay = !event.isAllDay && event.startDate === event.endDate && event.startMinute < event.endMinute
  const isWithinOneTerm = countDaysBetween(dateRange.startDate, dateRange.endDate) < MAX_TERM_DAY_COUNT
  return isWithinOneDay && isWithinOneTerm ? listEventStartDates(event, dateRange) : []
}

async function listClassGroups(events: readonly AgendaEvent[]): Promise<ClassGroup[]> {
  const groupByKey = new Map<string, ClassGroup>()
  await forEachYielding(events, event => listClassDates(event).forEach((date) => {
    const { id: eventId, title, startMinute, endMinute, location: room } = event
    const weekday = getWeekday(date)
    const key = `${weekday} ${startMinute} ${endMinute} ${title.toLowerCase()}`
    const group = groupByKey.get(key) ?? { title, weekday, startMinute, endMinute, room, dates: [], occurrences: [] }
    group.occurrences.push({ eventId, date })
    groupByKey.set(key, group)
  }))
  return [...groupByKey.values()]
    .filter(group => group.occurrences.length >= MIN_CLASS_DATE_COUNT)
    .map(group => ({ ...group, dates: uniq(group.occurrences.map(({ date }) => date)).sort() }))
    .filter(group => group.dates.length >= MIN_CLASS_DATE_COUNT)
}

/** Groups whose dates overlap belong to one term. */
function splitIntoTerms(groups: readonly ClassGroup[]) {
  const terms: (DateRange & { groups: ClassGroup[] })[] = []
  for (const group of sortBy(groups, [({ dates }) => dates[0]])) {
    const [startDate, endDate] = [group.dates[0]!, group.dates.at(-1)!]
    const term = terms.at(-1)
    if (term && startDate <= term.endDate) {
      term.groups.push(group)
      term.endDate = endDate > term.endDate ? endDate : term.endDate
    }
    else {
      terms.push({ startDate, endDate, groups: [group] })
    }
  }
  return terms.filter(term => countDaysBetween(term.startDate, term.endDate) < MAX_TERM_DAY_COUNT)
}

function toWeeklyClass(group: ClassGroup, termRange: DateRange, rotationStartDate: LocalDate): WeeklyClass {
  const weeks = uniq(group.dates.map(date => getRotationWeek(date, rotationStartDate)))
  const recurrence = { startDate: termRange.startDate, frequency: 'weekly' as const, weekdays: [group.weekday] }
  const weeklyDates = listOccurrenceDates(recurrence, termRange)
  const slotDates = weeklyDates.filter(date => weeks.includes(getRotationWeek(date, rotationStartDate)))
  return { ...group, week: weeks.length === 1 ? weeks[0]! : null, slotDates }
}

function listHolidays(classes: readonly WeeklyClass[], classDates: ReadonlySet<LocalDate>): DateRange[] {
  const slotDates = uniq(classes.flatMap(weeklyClass => weeklyClass.slotDates)).sort()
  const holidays: DateRange[] = []
  slotDates.forEach((date, dateIndex) => {
    const holiday = holidays.at(-1)
    if (classDates.has(date))
      return
    if (holiday && holiday.endDate === slotDates[dateIndex - 1])
      holiday.endDate = date
    else
      holidays.push({ startDate: date, endDate: date })
  })
  return holidays
}

/** Finds the weekly and fortnightly classes. One that overlaps another, or misses over half of its term, is left out. */
export async function deriveTerms(events: readonly AgendaEvent[], weekStartsOn: Weekday): Promise<DerivedTerm[]> {
  const terms: DerivedTerm[] = []
  for (const { groups, ...termRange } of splitIntoTerms(await listClassGroups(events))) {
    const rotationStartDate = getWeekRange(termRange.startDate, weekStartsOn).startDate
    const classes: WeeklyClass[] = []
    await forEachYielding(sortBy(groups, [group => -group.dates.length]), (group) => {
      const weeklyClass = toWeeklyClass(group, termRange, rotationStartDate)
      const isRegular = group.dates.length * 2 > weeklyClass.slotDates.length
      if (isRegular && !classes.some(other => areSlotsOverlapping(other, weeklyClass)))
        classes.push(weeklyClass)
    })
    const classDates = new Set(classes.flatMap(weeklyClass => weeklyClass.dates))
    const extraOccurrenceCount = sumBy(classes, ({ slotDates, dates }) =>
      slotDates.filter(date => classDates.has(date)).length - dates.length)
    terms.push({ ...termRange, rotationStartDate, classes, holidays: listHolidays(classes, classDates), extraOccurrenceCount })
  }
  return terms.filter(term => term.classes.length > 0)
}
