import type { ImportChoices } from './import-plan'
import type { SqlExecutor } from '@/db/database'
import type { ImportRecordKind } from '@/db/import/import-records'
import { chunk } from 'es-toolkit/array/chunk'
import { listDeletedSourceKeys, listExistingRecords } from '@/db/import/import-records'
import { yieldIfDue } from '@/lib/yield'

export const LOOKUP_BATCH_SIZE = 500

/** How the items of a file are matched with the records of earlier imports. */
export interface RecordLookup<Item> {
  kinds: readonly ImportRecordKind[]
  listKeys: (item: Item) => string[]
}

/** Returns the `items` none of whose keys belongs to an existing record. */
export async function listNewItems<Item>(
  executor: SqlExecutor,
  items: readonly Item[],
  { kinds, listKeys }: RecordLookup<Item>,
): Promise<Item[]> {
  const newItems: Item[] = []
  for (const batch of chunk(items, LOOKUP_BATCH_SIZE)) {
    const recordLists = await Promise.all(kinds.map(kind => listExistingRecords(executor, kind, batch.flatMap(listKeys))))
    const existingKeys = new Set(recordLists.flat().map(record => record.sourceKey))
    newItems.push(...batch.filter(item => !listKeys(item).some(key => existingKeys.has(key))))
    await yieldIfDue()
  }
  return newItems
}

/** Counts the `items` whose imported row the user has deleted, and excludes them unless `shouldRestoreDeleted` is set. */
export async function excludeDeletedItems<Item>(
  executor: SqlExecutor,
  items: Item[],
  { kinds, listKeys }: RecordLookup<Item>,
  { shouldRestoreDeleted }: ImportChoices,
) {
  const deletedKeys = new Set((await Promise.all(kinds.map(kind => listDeletedSourceKeys(executor, kind)))).flat())
  const remainingItems = items.filter(item => !listKeys(item).some(key => deletedKeys.has(key)))
  return { items: shouldRestoreDeleted ? items : remainingItems, deletedCount: items.length - remainingItems.length }
}
