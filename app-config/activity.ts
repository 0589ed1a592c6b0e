import type { ExpoConfig } from 'expo/config'

/** Screen time, the health store and the watch. */
export const activityConfig: Partial<ExpoConfig> = {}
