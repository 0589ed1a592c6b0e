import type { SqlExecutor } from '@/db/database'
import type { ImportRecordKind } from '@/db/import/import-records'
import { chunk } from 'es-toolkit/array/chunk'
import { listExistingRecords } from '@/db/import/import-records'
import { yieldIfDue } from '@/lib/yield'

export const LOOKUP_BATCH_SIZE = 500

/** Returns the `items` none of whose keys belongs to an existing record of one of `kinds`. */
export async function listNewItems<Item>(
  executor: SqlExecutor,
  kinds: readonly ImportRecordKind[],
  items: readonly Item[],
  listKeys: (item: Item) => string[],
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
