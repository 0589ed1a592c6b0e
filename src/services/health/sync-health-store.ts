import type { HealthRecord } from '@/domain/health/health-record'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { deleteHealthRecord, getHealthRecord, listPendingHealthRecords, updateHealthSyncState } from '@/db/health/health-records'
import { findHealthWorkout } from '@/db/health/health-workouts'
import { canRetryDeletion, isAwaitingWatch } from '@/domain/health/health-record'
import { refreshHealthRecord } from './health-values'

// Without it, two overlapping runs would both save a pending workout.
const syncMutex = new Mutex()

async function syncDeletion({ database, healthStore, clock }: ServiceContext, record: HealthRecord) {
  try {
    await healthStore.deleteWorkout(record.workoutId)
  }
  catch (error) {
    if (canRetryDeletion(record, clock.getNow()))
      throw error
  }
  await deleteHealthRecord(database, record.workoutId)
}

async function syncRecord(context: ServiceContext, workoutId: string) {
  const { database, healthStore, clock } = context
  const { record, workout } = await database.runTransaction(async transaction => ({
    record: await getHealthRecord(transaction, workoutId),
    workout: await findHealthWorkout(transaction, workoutId),
  }))
  // Deleting all data or restoring a backup during the run removes the record together with its workout.
  if (record.syncState !== 'pending')
    return
  if (!workout)
    return syncDeletion(context, record)

  const { startedAt, endedAt } = workout
  if (endedAt === null || isAwaitingWatch(record, endedAt, clock.getNow()))
    return
  // Health Connect rejects a workout without a duration.
  if (endedAt === startedAt) {
    await healthStore.deleteWorkout(workoutId)
    return updateHealthSyncState(database, { ...record, syncState: 'skipped' })
  }

  const { activeKcal } = await refreshHealthRecord(context, workoutId)
  await healthStore.saveWorkout({ ...workout, endedAt, activeKcal, version: record.version })
  await updateHealthSyncState(database, { ...record, syncState: 'synced', writer: 'phone' })
}

/** Saves, replaces and deletes the pending workouts. One that fails, or lacks the permission, stays pending. */
export function syncHealthStore(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    if (await context.healthStore.getPermissionStatus() === 'granted') {
      // The workout's summary shows that its save is pending.
      for (const { workoutId } of await listPendingHealthRecords(context.database))
        await syncRecord(context, workoutId).catch(console.warn)
    }
    context.dataChanges.emit('healthRecords')
  })
}
