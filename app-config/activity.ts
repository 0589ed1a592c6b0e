import type { ExpoConfig } from 'expo/config'
import { APP_ID } from './core'

const APP_GROUP_ID = `group.${APP_ID}`

/** Screen time, the health store, the watch and lock-screen timers. */
export const activityConfig: Partial<ExpoConfig> = {
  ios: {
    // Signs the extensions and the watch app.
    appleTeamId: process.env.APPLE_TEAM_ID,
    entitlements: {
      'com.apple.developer.family-controls': true,
      'com.apple.security.application-groups': [APP_GROUP_ID],
    },
  },
  android: {
    permissions: [
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_SPECIAL_USE',
      'android.permission.PACKAGE_USAGE_STATS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.health.READ_ACTIVE_CALORIES_BURNED',
      'android.permission.health.READ_HEART_RATE',
      'android.permission.health.WRITE_EXERCISE',
    ],
  },
  // modules/health-rationale replaces react-native-health-connect's plugin, which would open the main screen instead.
  plugins: [
    ['@kingstinct/react-native-healthkit', { background: false }],
    './app-config/plugins/with-shield-service.ts',
    './app-config/plugins/with-shared-shield-sources.ts',
    '@bacons/apple-targets',
    ['expo-widgets', { bundleIdentifier: `${APP_ID}.live-timer`, groupIdentifier: APP_GROUP_ID }],
  ],
}
