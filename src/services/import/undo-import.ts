import type { StoredImport } from '@/domain/import/import'
import type { RecordEntry } from '@/domain/trips/trip-record'
import type { ServiceContext } from '@/services/dependencies'
import { groupBy } from 'es-toolkit/array/groupBy'
import { deleteImport, listImportPhotos } from '@/db/import/delete-import'
import { listImportedExpenses } from '@/db/import/import-records'
import { upsertChanges } from '@/db/trips/trip-changes'
import { upsertRecords } from '@/db/trips/trip-records'
import { commitWrite } from '@/services/commit-write'
import { deletePhotoFiles } from '@/services/photos'
import { listImportChanges } from './import-changes'

/** Deletes what an import stored. An exercise, habit, tag, trip, subject or term that holds anything else stays. */
export async function undoImport(context: ServiceContext, { id: importId, source }: StoredImport) {
  const photos = await commitWrite(context, listImportChanges(source), async (transaction) => {
    const importPhotos = await listImportPhotos(transaction, importId)
    const expenses = (await listImportedExpenses(transaction)).filter(expense => expense.importId === importId)
    for (const [tripId, tripExpenses] of Object.entries(groupBy(expenses, expense => expense.tripId))) {
      const entries = tripExpenses.map(({ expenseId }): RecordEntry => (
        { recordKind: 'expense', recordId: expenseId, record: null }
      ))
      await upsertRecords(transaction, tripId, entries)
      await upsertChanges(transaction, tripId, entries)
    }
    await deleteImport(transaction, importId)
    return importPhotos
  })
  await deletePhotoFiles(context, photos)
}
