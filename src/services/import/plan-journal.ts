import type { ImportChoices, SourcePlan } from './import-plan'
import type { RecordLookup } from './new-items'
import type { DaylioEntry, DaylioFile } from '@/domain/import/parse-daylio'
import type { JournalTag } from '@/domain/journal/journal-tag'
import type { ServiceContext } from '@/services/dependencies'
import { memoize } from 'es-toolkit/function/memoize'
import { upsertJournalEntries } from '@/db/journal/entries'
import { listJournalTags, upsertJournalTags } from '@/db/journal/tags'
import { findDefaultMood } from '@/domain/import/parse-daylio'
import { getTagName } from '@/domain/journal/journal-tag'
import { i18n } from '@/lib/i18n'
import { forEachYielding } from '@/lib/yield'
import { excludeDeletedItems, listNewItems } from './new-items'

const ENTRY_LOOKUP: RecordLookup<DaylioEntry> = { kinds: ['journalEntry'], listKeys: entry => [entry.sourceKey] }

/** An activity takes the tag that has its name, ignoring case. */
async function planTags({ database, generateId }: ServiceContext, entries: readonly DaylioEntry[]) {
  const idByName = new Map((await listJournalTags(database)).map(tag => [getTagName(tag, i18n.t).toLowerCase(), tag.id]))
  const newTags: JournalTag[] = []
  await forEachYielding(entries, entry => entry.tagNames.forEach((name) => {
    if (idByName.has(name.toLowerCase()))
      return
    const id = generateId()
    idByName.set(name.toLowerCase(), id)
    newTags.push({ id, name })
  }))
  return { newTags, getTagId: (name: string) => idByName.get(name.toLowerCase())! }
}

function listUnknownMoods(entries: readonly DaylioEntry[]) {
  const countByLabel = new Map<string, number>()
  entries.forEach(({ moodLabel }) => countByLabel.set(moodLabel, (countByLabel.get(moodLabel) ?? 0) + 1))
  return [...countByLabel].filter(([label]) => !findDefaultMood(label)).map(([label, entryCount]) => ({ label, entryCount }))
}

export async function planJournal(context: ServiceContext, file: DaylioFile, choices: ImportChoices): Promise<SourcePlan> {
  const missingEntries = await listNewItems(context.database, file.entries, ENTRY_LOOKUP)
  const { items: entries, deletedCount } = await excludeDeletedItems(context.database, missingEntries, ENTRY_LOOKUP, choices)
  const { newTags, getTagId } = await planTags(context, entries)
  const unknownMoods = listUnknownMoods(entries)
  const chosenMoods = new Map(Object.entries(choices.moods ?? {}))
  const getMood = memoize((label: string) => findDefaultMood(label) ?? chosenMoods.get(label)!)
  return {
    counts: { entries: entries.length, tags: newTags.length },
    duplicateCount: file.entries.length - missingEntries.length,
    deletedCount,
    skipLog: file.skipLog,
    target: { name: 'Journal' },
    hasOpenQuestions: unknownMoods.some(({ label }) => !chosenMoods.has(label)),
    unknownMoods,
    async storeRows({ transaction, insertRecords, storeInBatches }) {
      await upsertJournalTags(transaction, newTags)
      await insertRecords('journalTag', newTags.map(({ id }) => ({ recordId: id })))
      await storeInBatches(entries, async (batch) => {
        const rows = batch.map(entry => (
          { ...entry, id: context.generateId(), mood: getMood(entry.moodLabel), tagIds: entry.tagNames.map(getTagId) }
        ))
        await upsertJournalEntries(transaction, rows)
        await insertRecords('journalEntry', rows.map(({ id, sourceKey }) => ({ recordId: id, sourceKey })))
      })
    },
  }
}
