import type { CsvLine, CsvTable } from './csv-table'
import type { SkipLog } from './import-error'
import type { LocalDate } from '@/domain/date'
import type { Mood } from '@/domain/journal/journal-entry'
import { compact } from 'es-toolkit/array/compact'
import { unescape } from 'es-toolkit/string/unescape'
import { toLocalDate } from '@/domain/date'
import { MAX_ENTRY_LENGTH, MOODS } from '@/domain/journal/journal-entry'
import { truncateText } from '@/domain/names'
import { normalizeText } from '@/domain/text'
import { forEachYielding } from '@/lib/yield'
import { assertColumnExists, readAllRows, readCell, validateCellCount } from './csv-table'
import { assertNotFuture, createDateParser, parseMinuteOfDay } from './date-parser'
import { assertWithinCountLimit, createSkipLog, InvalidRowError, processOrSkipRow } from './import-error'
import { createKeyIndexer } from './key-indexer'

export interface DaylioEntry {
  sourceKey: string
  date: LocalDate
  minuteOfDay: number
  /** In lower case. */
  moodLabel: string
  text: string
  tagNames: string[]
}

export interface DaylioFile {
  source: 'daylio'
  /** Oldest first. */
  entries: DaylioEntry[]
  skipLog: SkipLog
}

const HEADER_NAMES = ['full date', 'year', 'date', 'weekday', 'time', 'mood', 'activities', 'note title', 'note']
const MAX_ROW_COUNT = 30_000
const MAX_MOOD_LABEL_COUNT = 100
const MAX_TAG_COUNT = 2000

/** Daylio's default labels in English, Italian and Polish, worst first and without accents. */
const DEFAULT_MOOD_LABELS = [
  ['awful', 'bad', 'meh', 'good', 'rad'],
  ['malissimo', 'male', 'cosi cosi', 'bene', 'alla grande'],
  ['okropnie', 'zle', 'tak sobie', 'dobrze', 'wspaniale'],
]
const HTML_TAG_PATTERN = /<\/?(?:[biups]|br|div|em|font|li|ol|span|strike|strong|ul)(?: [^<>]*=[^<>=]*| ?\/)?>/gi

export function isDaylioHeader({ names }: CsvLine): boolean {
  return HEADER_NAMES.filter(name => names.includes(name)).length >= 4
}

export function findDefaultMood(moodLabel: string): Mood | undefined {
  const label = normalizeText(moodLabel)
  return MOODS.find(mood => DEFAULT_MOOD_LABELS.some(labels => labels[mood - 1] === label))
}

/** A note that was formatted in Daylio is HTML. */
function toPlainText(note: string): string {
  const text = note.replace(/<br ?\/?>|<\/(?:p|div|li)>/gi, '\n').replace(/<li>/gi, '• ').replace(HTML_TAG_PATTERN, '')
  return text === note ? note : unescape(text.replaceAll('&nbsp;', ' ')).trim()
}

function createEntryParser(header: CsvLine) {
  const readField = (cells: readonly string[], name: string) => readCell(cells, header.names.indexOf(name))

  /** The oldest dialect has a year and a localised day in place of `full_date`. */
  function readDateText(cells: readonly string[]): string {
    const hasFullDate = header.names.includes('full date')
    return hasFullDate ? readField(cells, 'full date') : `${readField(cells, 'date')} ${readField(cells, 'year')}`
  }

  function parseEntry(cells: readonly string[], date: LocalDate): DaylioEntry {
    const moodLabel = truncateText(readField(cells, 'mood').toLowerCase())
    const paragraphs = [readField(cells, 'note title'), toPlainText(readField(cells, 'note')), readField(cells, 'scales')]
    const text = compact(paragraphs).join('\n\n')
    if (moodLabel === '')
      throw new InvalidRowError('missingMood', '')
    if (text.length > MAX_ENTRY_LENGTH)
      throw new InvalidRowError('longEntry', text)
    const tagNames = compact(readField(cells, 'activities').split('|').map(name => truncateText(name.trim())))
    const minuteOfDay = parseMinuteOfDay(readField(cells, 'time'))
    return { sourceKey: `${date} ${minuteOfDay}`, date, minuteOfDay, moodLabel, text, tagNames }
  }

  return { readDateText, parseEntry }
}

export async function parseDaylio(table: CsvTable, todayDate: LocalDate): Promise<DaylioFile> {
  const { header } = table
  for (const name of [header.names.includes('year') ? 'date' : 'full date', 'time', 'mood'])
    assertColumnExists('daylio', name.replace(' ', '_'), header.names.indexOf(name))
  const rows = await readAllRows(table, MAX_ROW_COUNT)
  const { readDateText, parseEntry } = createEntryParser(header)
  const parseDate = createDateParser(rows.map(({ cells }) => readDateText(cells)))
  const skipLog = createSkipLog()
  const entries: DaylioEntry[] = []

  await forEachYielding(rows, ({ rowNumber, cells }) => processOrSkipRow(skipLog, rowNumber, () => {
    validateCellCount(cells, header)
    const date = toLocalDate(parseDate(readDateText(cells)))
    assertNotFuture(date, todayDate)
    entries.push(parseEntry(cells, date))
  }))

  // The export is newest first. Counted from the oldest, entries of one minute keep their keys in a later export.
  const indexKey = createKeyIndexer()
  const moodLabels = new Set<string>()
  const tagNames = new Set<string>()
  await forEachYielding(entries.reverse(), (entry) => {
    entry.sourceKey = indexKey(entry.sourceKey)
    entry.tagNames.forEach(name => tagNames.add(name))
    assertWithinCountLimit('moods', moodLabels.add(entry.moodLabel).size, MAX_MOOD_LABEL_COUNT)
    assertWithinCountLimit('tags', tagNames.size, MAX_TAG_COUNT)
  })
  return { source: 'daylio', entries, skipLog }
}
