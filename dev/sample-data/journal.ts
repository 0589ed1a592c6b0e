import type { JournalEntry } from '@/domain/journal/journal-entry'
import type { ServiceContext } from '@/services/dependencies'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { upsertJournalDraft } from '@/db/journal/drafts'
import { upsertJournalEntries } from '@/db/journal/entries'
import { addDaysToDate, getTrailingRange, listDates } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { addJournalPhotos } from '@/services/journal/journal-photos'
import { createRandom } from './random'

const HISTORY_DAY_COUNT = 365
/** The latest dates each have an entry. Before them, every third date has one. */
const DAILY_ENTRY_COUNT = 90

export const SAMPLE_JOURNAL_ENTRIES: Pick<JournalEntry, 'mood' | 'tagIds' | 'text'>[] = [
  { mood: 5, tagIds: ['exercise', 'friends'], text: 'New squat record, then dinner with Lucía. Everything fits today.' },
  { mood: 4, tagIds: ['study'], text: 'Studied at the café all morning and finally understood eigenvectors.' },
  { mood: 4, tagIds: ['outdoors', 'exercise'], text: 'Long walk by the river without my phone.' },
  { mood: 3, tagIds: ['study', 'rest'], text: 'Classes, laundry, an early night.' },
  { mood: 2, tagIds: ['work'], text: 'Slept badly and couldn’t focus. Tomorrow I’ll start with the hard thing.' },
]

export async function loadJournalSamples(context: ServiceContext) {
  const random = createRandom(1)
  const todayDate = getTodayDate(context)
  const dates = listDates(getTrailingRange(addDaysToDate(todayDate, -1), HISTORY_DAY_COUNT))
    .filter((_, dateIndex) => dateIndex % 3 === 0 || dateIndex >= HISTORY_DAY_COUNT - DAILY_ENTRY_COUNT)
  const entries = dates.map((date) => {
    const minuteOfDay = random.getInteger(19 * 60, 23 * 60)
    return { ...random.pickItem(SAMPLE_JOURNAL_ENTRIES), id: context.generateId(), date, minuteOfDay }
  })
  await upsertJournalEntries(context.database, entries)
  const { id: entryId, ...lastEntry } = entries.at(-1)!
  await addJournalPhotos(context, { draft: { ...lastEntry, entryId }, sourceUris: [createSamplePhotoUri(3)] })
  const draft = { entryId: null, date: todayDate, minuteOfDay: 8 * 60, mood: null, text: 'Woke up early and', tagIds: [] }
  await upsertJournalDraft(context.database, draft)
  context.settingsStore.setState({ journalReminderMinute: 21 * 60 + 30 })
}
