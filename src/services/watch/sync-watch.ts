import type { WatchConnection } from '@/platform/watch-connection'
import type { ServiceContext } from '@/services/dependencies'
import { Mutex } from 'async-mutex'
import { parseWatchCommand } from '@/domain/watch/command'
import { rootKeys } from '@/lib/query-keys'
import { applyCommand } from './apply-command'
import { buildEmptySnapshot, buildSnapshot } from './build-snapshot'

const DELETED_AT_KEY = 'watch.deletedAt'
const AFFECTED_KEYS = [rootKeys.activeWorkout, rootKeys.workouts, rootKeys.exercises, rootKeys.cardio]

// Keeps the commands in order, and each snapshot consistent with its acknowledgement.
const syncMutex = new Mutex()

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
    const { watchConnection, dataChanges } = context
    if (!watchConnection || !await watchConnection.isWatchAppInstalled())
      return
    const processedCommands = await processInbox(context, watchConnection)
    if (processedCommands.length > 0) {
      AFFECTED_KEYS.forEach(queryKey => dataChanges.emit(queryKey))
      await watchConnection.deleteCommands(processedCommands)
    }
    await watchConnection.sendSnapshot(await buildSnapshot(context))
  })
}

/** Empties the inbox and the watch. Earlier commands that the watch still holds will be acknowledged without effect. */
export function deleteWatchData(context: ServiceContext): Promise<void> {
  return syncMutex.runExclusive(async () => {
    const { watchConnection, keyValueStore, clock } = context
    if (!watchConnection)
      return
    keyValueStore.setItem(DELETED_AT_KEY, String(clock.getNow()))
    await watchConnection.deleteCommands(await watchConnection.listCommands())
    if (await watchConnection.isWatchAppInstalled())
      await watchConnection.sendSnapshot(buildEmptySnapshot(context))
  })
}
