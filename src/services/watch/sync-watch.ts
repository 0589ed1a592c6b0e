import type { Workout } from '@/domain/gym/workout'
import type { WatchSnapshot } from '@/domain/watch/snapshot'
import type { WatchConnection } from '@/platform/watch-connection'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { findActiveWorkout, getWorkoutWithCurrentSets } from '@/db/gym/workouts'
import { parseWatchCommand } from '@/domain/watch/command'
import { applyCommand } from './apply-command'
import { buildEmptySnapshot, buildSnapshot, replaceSnapshotWorkout } from './build-snapshot'

const DELETED_AT_KEY = 'watch.deletedAt'

// Keeps the commands in order, and each snapshot consistent with its acknowledgement.
const syncMutex = new Mutex()
const sentStateByConnection = new WeakMap<WatchConnection, { snapshot: WatchSnapshot, workout: Workout | null }>()

/** Returns the commands that were processed. Those from a deferred one onwards stay in the inbox. */
async function processInbox(context: ServiceContext, connection: WatchConnection): Promise<string[]> {
  const deletedAt = Number(context.keyValueStore.getItem(DELETED_AT_KEY))
  const processedCommands: string[] = []
  for (const json of await connection.listCommands()) {
    const command = parseWatchCommand(json)
    const action = command && command.issuedAt >= deletedAt ? command.action : null
    if (command && await applyCommand(context, { ...command, action }) === 'deferred')
      break
    processedCommands.push(json)
  }
  return processedCommands
}

/** Applies the received commands, then sends the snapshot that acknowledges them. */
export function syncWatch(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const { watchConnection } = context
    if (!watchConnection || !await watchConnection.isWatchAppInstalled())
      return
    // After a failure, the previous snapshot would not acknowledge the commands that were applied.
    sentStateByConnection.delete(watchConnection)
    const processedCommands = await processInbox(context, watchConnection)
    if (processedCommands.length > 0)
      await watchConnection.deleteCommands(processedCommands)
    const workout = await findActiveWorkout(context.database)
    const snapshot = await buildSnapshot(context, workout)
    await watchConnection.sendSnapshot(snapshot)
    sentStateByConnection.set(watchConnection, { snapshot, workout })
  })
}

/** `syncWatch` after a change of nothing but the active workout's sets or rest. It reads only those. */
export async function syncWatchSets(context: ServiceContext): Promise<void> {
  const { watchConnection, database } = context
  const isSent = await syncMutex.runExclusive(async () => {
    const sentState = watchConnection && sentStateByConnection.get(watchConnection)
    if (!watchConnection || !sentState?.workout || !await watchConnection.isWatchAppInstalled())
      return false
    const workout = await getWorkoutWithCurrentSets(database, sentState.workout)
    await watchConnection.sendSnapshot(replaceSnapshotWorkout(context, sentState.snapshot, workout))
    return true
  })
  if (!isSent)
    await syncWatch(context)
}

/** Empties the inbox and the watch. Earlier commands that the watch still holds will be acknowledged without effect. */
export function deleteWatchData(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const { watchConnection, keyValueStore, clock } = context
    if (!watchConnection)
      return
    sentStateByConnection.delete(watchConnection)
    keyValueStore.setItem(DELETED_AT_KEY, String(clock.getNow()))
    await watchConnection.deleteCommands(await watchConnection.listCommands())
    if (await watchConnection.isWatchAppInstalled())
      await watchConnection.sendSnapshot(buildEmptySnapshot(context))
  })
}
