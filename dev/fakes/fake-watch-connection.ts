import type { WorkoutActivity } from '@/domain/health/health-record'
import type { WatchSnapshot } from '@/domain/watch/snapshot'
import type { WatchReading } from '@/platform/watch-connection'
import { difference } from 'es-toolkit/array/difference'
import { createEmitter } from '@/lib/emitter'

/** The phone's endpoint of the connection. `createFakeWatch` is its peer. */
export function createFakeWatchConnection() {
  const changes = createEmitter()
  const readings = createEmitter<WatchReading>()
  const launchedActivities: WorkoutActivity[] = []
  let inbox: string[] = []
  let snapshot: WatchSnapshot | null = null

  return {
    isWatchAppInstalled: async () => true,
    async launchWatchApp(activity: WorkoutActivity) {
      launchedActivities.push(activity)
    },
    async sendSnapshot(nextSnapshot: WatchSnapshot) {
      snapshot = nextSnapshot
    },
    listCommands: async () => inbox,
    async deleteCommands(commandsJson: string[]) {
      inbox = difference(inbox, commandsJson)
    },
    subscribeToChanges: changes.subscribe,
    subscribeToReadings: readings.subscribe,

    launchedActivities,
    findSnapshot: () => snapshot,
    receiveReading: readings.emit,
    receiveCommands(commandsJson: string[]) {
      inbox = [...inbox, ...commandsJson]
      changes.emit()
    },
  }
}

export type FakeWatchConnection = ReturnType<typeof createFakeWatchConnection>
