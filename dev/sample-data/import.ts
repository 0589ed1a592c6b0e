import type { ServiceContext } from '@/services/dependencies'
import { createDocument } from '@dev/fakes/fake-documents'
import { addDaysToDate } from '@/domain/date'
import { getTodayDate } from '@/services/calendar'
import { applyImport, planImport } from '@/services/import/import-file'

/** A FitNotes workout with a custom exercise, older than the other sample workouts. */
export async function loadImportSamples(context: ServiceContext) {
  const csvText = [
    'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time',
    `${addDaysToDate(getTodayDate(context), -130)},Garden Log Lift,Back,40.0,8,,,`,
  ].join('\n')
  const document = createDocument('fitnotes.csv', new TextEncoder().encode(csvText))
  await applyImport(context, await planImport(context, document))
}
