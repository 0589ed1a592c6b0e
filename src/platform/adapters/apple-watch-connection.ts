import type { NativeModule } from 'expo'
import type { WatchConnection } from '@/platform/watch-connection'
import { startWatchApp } from '@kingstinct/react-native-healthkit'
import { requireNativeModule } from 'expo'
import { HEALTHKIT_ACTIVITY_TYPES } from './healthkit-mapping'

/** Implemented in modules/watch-connection. */
declare class WatchConnectionModule extends NativeModule<{ onChange: () => void, onReading: (event: { json: string }) => void }> {
  isWatchAppInstalled: () => Promise<boolean>
  sendSnapshot: (snapshotJson: string) => Promise<void>
  listCommands: () => Promise<string[]>
  deleteCommands: (commandsJson: string[]) => Promise<void>
}

export function createAppleWatchConnection(): WatchConnection {
  const nativeModule = requireNativeModule<WatchConnectionModule>('DaykeelWatchConnection')
  return {
    isWatchAppInstalled: () => nativeModule.isWatchAppInstalled(),
    async launchWatchApp(activity) {
      await startWatchApp({ activityType: HEALTHKIT_ACTIVITY_TYPES[activity] })
    },
    sendSnapshot: snapshot => nativeModule.sendSnapshot(JSON.stringify(snapshot)),
    listCommands: () => nativeModule.listCommands(),
    deleteCommands: commandsJson => nativeModule.deleteCommands(commandsJson),
    subscribeToChanges(listener) {
      const subscription = nativeModule.addListener('onChange', listener)
      return () => subscription.remove()
    },
    subscribeToReadings(listener) {
      const subscription = nativeModule.addListener('onReading', ({ json }) => listener(JSON.parse(json)))
      return () => subscription.remove()
    },
  }
}
