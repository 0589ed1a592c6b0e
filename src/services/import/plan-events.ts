import type { ImportChoices, ImportWriter, SourcePlan } from './import-plan'
import type { RecordLookup } from './new-items'
import type { LocalDate } from '@/domain/date'
import type { DerivedTerm } from '@/domain/import/calendar/derive-timetable'
import type { CalendarFile, CalendarItem } from '@/domain/import/calendar/parse-calendar'
import type { ServiceContext } from '@/services/dependencies'
import { uniq } from 'es-toolkit/array/uniq'
import { uniqBy } from 'es-toolkit/array/uniqBy'
import { sumBy } from 'es-toolkit/math/sumBy'
import { SWATCH_NAMES } from '@/config/tokens'
import { upsertEvents } from '@/db/agenda/events'
import { upsertHolidays } from '@/db/school/holidays'
import { upsertSubjects } from '@/db/school/subjects'
import { listTerms, upsertTerm } from '@/db/school/terms'
import { updateTimetableSlots } from '@/db/school/timetable'
import { listEventStartDates } from '@/domain/agenda/event'
import { deriveTerms } from '@/domain/import/calendar/derive-timetable'
import { createUniqueName } from '@/domain/names'
import { MAX_DATE } from '@/domain/recurrence'
import { getCurrentTerm } from '@/domain/school/term'
import { isSameName } from '@/domain/text'
import { i18n } from '@/lib/i18n'
import { forEachYielding } from '@/lib/yield'
import { getTodayDate, getWeekStartsOn } from '@/services/calendar'
import { getFormatters } from '@/services/formatters'
import { excludeDeletedItems, listNewItems } from './new-items'

type PlannedTerm = DerivedTerm & { id: string }

const MAX_NAMED_TITLE_COUNT = 10
const EVENT_LOOKUP: RecordLookup<CalendarItem> = {
  kinds: ['event', 'subjectSlots'],
  listKeys: item => [...item.sourceKeys, ...item.relatedKeys],
}

/** Removes the occurrences that become classes, so that the agenda does not show them twice. */
async function removeClasses(items: readonly CalendarItem[], terms: readonly DerivedTerm[]): Promise<CalendarItem[]> {
  const classDatesByEventId = new Map<string, LocalDate[]>()
  await forEachYielding(terms.flatMap(term => term.classes), ({ occurrences }) => occurrences.forEach(({ eventId, date }) =>
    classDatesByEventId.set(eventId, [...classDatesByEventId.get(eventId) ?? [], date])))
  const remainingItems: CalendarItem[] = []
  await forEachYielding(items, (item) => {
    const classDates = classDatesByEventId.get(item.event.id)
    const event = classDates ? { ...item.event, excludedDates: [...item.event.excludedDates, ...classDates] } : item.event
    if (listEventStartDates(event, { startDate: event.startDate, endDate: MAX_DATE }, 1).length > 0)
      remainingItems.push({ ...item, event })
  })
  return remainingItems
}

async function storeTerm(context: ServiceContext, { transaction, insertRecords }: ImportWriter, term: PlannedTerm) {
  const storedTerms = await listTerms(transaction)
  const month = getFormatters(context).formatDate(term.startDate, 'month')
  const name = createUniqueName(i18n.t('names.term', { ns: 'import', month }), storedTerms)
  const holidayName = i18n.t('names.holiday', { ns: 'import' })
  const holidays = term.holidays.map(dateRange => ({ ...dateRange, id: context.generateId(), name: holidayName }))
  await upsertTerm(transaction, { ...term, name, scale: getCurrentTerm(storedTerms, getTodayDate(context)).scale })
  await upsertHolidays(transaction, holidays)
  await insertRecords('term', [{ recordId: term.id }])
  await insertRecords('holiday', holidays.map(({ id }) => ({ recordId: id })))
}

async function storeClasses({ generateId }: ServiceContext, writer: ImportWriter, term: PlannedTerm, items: CalendarItem[]) {
  const { id: termId, classes } = term
  const subjects = uniqBy(classes, ({ title }) => title.toLowerCase()).map(({ title }, subjectIndex) => {
    const color = SWATCH_NAMES[subjectIndex % SWATCH_NAMES.length]!
    return { id: generateId(), termId, name: title, color, creditWeight: 1, targetValue: null }
  })
  const getSubjectId = (title: string) => subjects.find(subject => isSameName(subject.name, title))!.id
  const slots = classes.map(({ title, weekday, week, startMinute, endMinute, room }) => (
    { subjectId: getSubjectId(title), weekday, week, startMinute, endMinute, room }
  ))
  const keysByEventId = new Map(items.map(item => [item.event.id, item.sourceKeys]))
  await upsertSubjects(writer.transaction, subjects)
  await updateTimetableSlots(writer.transaction, { termId, slots })
  await writer.insertRecords('subject', subjects.map(({ id }) => ({ recordId: id })))
  await writer.insertRecords('subjectSlots', classes.flatMap(({ title, occurrences }) => {
    const recordId = getSubjectId(title)
    return uniq(occurrences.flatMap(({ eventId }) => keysByEventId.get(eventId)!)).map(sourceKey => ({ recordId, sourceKey }))
  }))
}

function storeEvents({ transaction, insertRecords, storeInBatches }: ImportWriter, items: readonly CalendarItem[]) {
  const eventIds = new Set<string | null>(items.map(item => item.event.id))
  return storeInBatches(items, async (batch) => {
    // A moved occurrence outlives a series that became classes.
    await upsertEvents(transaction, batch.map(({ event }) => eventIds.has(event.seriesId) ? event : { ...event, seriesId: null }))
    await insertRecords('event', batch.flatMap(({ event, sourceKeys }) =>
      sourceKeys.map(sourceKey => ({ recordId: event.id, sourceKey }))))
  })
}

/** The date of the next occurrence of any of `items`, or else the latest start date. */
async function findAgendaDate(items: readonly CalendarItem[], todayDate: LocalDate): Promise<LocalDate | undefined> {
  const nextDates: LocalDate[] = []
  await forEachYielding(items, ({ event }) =>
    nextDates.push(...listEventStartDates(event, { startDate: todayDate, endDate: MAX_DATE }, 1)))
  return nextDates.sort()[0] ?? items.map(({ event }) => event.startDate).sort().at(-1)
}

export async function planEvents(context: ServiceContext, file: CalendarFile, choices: ImportChoices): Promise<SourcePlan> {
  const missingItems = await listNewItems(context.database, file.items, EVENT_LOOKUP)
  const { items: newItems, deletedCount } = await excludeDeletedItems(context.database, missingItems, EVENT_LOOKUP, choices)
  const derivedTerms = context.settingsStore.getState().isStudiesHidden
    ? []
    : await deriveTerms(newItems.map(item => item.event), getWeekStartsOn(context))
  const terms = choices.shouldCreateTimetable ? derivedTerms.map(term => ({ ...term, id: context.generateId() })) : []
  const items = terms.length > 0 ? await removeClasses(newItems, terms) : newItems
  const seriesCount = items.filter(item => item.event.frequency !== null).length
  const lastTerm = terms.at(-1)
  const titles = uniq(file.truncatedTitles).slice(0, MAX_NAMED_TITLE_COUNT).join(', ')
  return {
    counts: {
      series: seriesCount,
      events: items.length - seriesCount,
      classes: sumBy(terms, term => term.classes.length),
      holidays: sumBy(terms, term => term.holidays.length),
    },
    duplicateCount: file.items.length - missingItems.length,
    deletedCount,
    skipLog: file.skipLog,
    target: lastTerm
      ? { name: 'Timetable', params: { termId: lastTerm.id, date: lastTerm.startDate } }
      : { name: 'Agenda', params: { date: await findAgendaDate(items, getTodayDate(context)) } },
    derivedTerms,
    notices: titles ? [i18n.t('notices.truncated', { ns: 'import', titles })] : [],
    async storeRows(writer) {
      for (const term of terms) {
        await storeTerm(context, writer, term)
        await storeClasses(context, writer, term, newItems)
      }
      await storeEvents(writer, items)
    },
  }
}
