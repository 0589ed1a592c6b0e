import type { HeartRateSample, WorkoutActivity } from '@/domain/health/health-record'
import type { WatchSnapshot } from '@/domain/watch/snapshot'
import type { Unsubscribe } from '@/lib/emitter'

/** A live measurement from the watch's sensors. */
export interface WatchReading extends HeartRateSample {
  workoutId: string
  activeKcal: number
}

export interface WatchConnection {
  isWatchAppInstalled: () => Promise<boolean>
  /** Opens the watch app, so that it records a workout that was started on the phone. */
  launchWatchApp: (activity: WorkoutActivity) => Promise<void>
  /** Replaces the previous snapshot. An unreachable watch gets the latest one when it reconnects. */
  sendSnapshot: (snapshot: WatchSnapshot) => Promise<void>
  /** The received commands as JSON, oldest first. They survive a restart until they are deleted. */
  listCommands: () => Promise<string[]>
  deleteCommands: (commandsJson: string[]) => Promise<void>
  /** Calls `listener` when commands arrive and when the watch app is installed. */
  subscribeToChanges: (listener: () => void) => Unsubscribe
  subscribeToReadings: (listener: (reading: WatchReading) => void) => Unsubscribe
}
