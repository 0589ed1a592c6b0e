import type { JournalEntry } from '@/domain/journal/journal-entry'
import type { ServiceContext } from '@/services/dependencies'
import { upsertJournalDraft } from '@/db/journal/drafts'
import { upsertJournalEntry } from '@/db/journal/entries'
import { addDaysToDate, getTrailingRange, listDates } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { createRandom } from './random'

export const SAMPLE_JOURNAL_ENTRIES: Pick<JournalEntry, 'mood' | 'text'>[] = [
  { mood: 5, text: 'New squat record, then dinner with Lucía. One of those days when everything fits.' },
  { mood: 4, text: 'Studied at the café all morning and finally understood eigenvectors.' },
  { mood: 4, text: 'Long walk by the river without my phone.' },
  { mood: 3, text: 'Classes, laundry, an early night.' },
  { mood: 2, text: 'Slept badly and couldn’t focus. Tomorrow I’ll start with the hard thing.' },
]

export async function loadJournalSamples(context: ServiceContext) {
  const random = createRandom(1)
  for (const date of listDates(getTrailingRange(addDaysToDate(getTodayDate(context), -1), 40))) {
    const minuteOfDay = random.getInteger(19 * 60, 23 * 60)
    const entry = { ...random.pickItem(SAMPLE_JOURNAL_ENTRIES), id: context.generateId(), date, minuteOfDay }
    await upsertJournalEntry(context.database, entry)
  }
  const draft = { entryId: null, date: getTodayDate(context), minuteOfDay: 8 * 60, mood: null, text: 'Woke up early and' }
  await upsertJournalDraft(context.database, draft)
}
