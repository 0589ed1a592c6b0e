import type { TestContext } from './test-context'
import type { JournalEntry } from '@/domain/journal/journal-entry'
import { upsertJournalEntries } from '@/db/journal/entries'

/** Stores an entry, by default "Rainy day" with mood 3 on 12 January 2027. */
export async function seedJournalEntry(context: TestContext, overrides: Partial<JournalEntry> = {}): Promise<string> {
  const id = context.generateId()
  const entry: JournalEntry = { id, date: '2027-01-12', minuteOfDay: 600, mood: 3, text: 'Rainy day', tagIds: [] }
  await upsertJournalEntries(context.database, [{ ...entry, ...overrides }])
  return id
}
