import type { ConfigPlugin } from 'expo/config-plugins'
import { AndroidConfig, withAndroidManifest, withEntitlementsPlist, withInfoPlist } from 'expo/config-plugins'

const UNUSED_ANDROID_PERMISSIONS = [
  // The system pickers grant access per file.
  'android.permission.READ_EXTERNAL_STORAGE',
  // The phone's calendars are only read.
  'android.permission.WRITE_CALENDAR',
  // NetInfo's Wi-Fi details.
  'android.permission.ACCESS_WIFI_STATE',
  // expo-screen-capture's screenshot listener.
  'android.permission.READ_MEDIA_IMAGES',
  // expo-application's install referrer.
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // expo-notifications' remote push and launcher badge counts.
  'com.google.android.c2dm.permission.RECEIVE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
]

const MAX_SDK_VERSION_BY_PERMISSION: Record<string, string> = {
  'android.permission.BLUETOOTH': '30',
  'android.permission.BLUETOOTH_ADMIN': '30',
  // Below API 29, expo-image-picker does not open the camera without it.
  'android.permission.WRITE_EXTERNAL_STORAGE': '28',
}

const withLegacyPermissionLimits: ConfigPlugin = config => withAndroidManifest(config, (modConfig) => {
  for (const { $: attributes } of modConfig.modResults.manifest['uses-permission'] ?? []) {
    const maxSdkVersion = MAX_SDK_VERSION_BY_PERMISSION[attributes['android:name']]
    if (maxSdkVersion)
      Object.assign(attributes, { 'android:maxSdkVersion': maxSdkVersion, 'tools:replace': 'android:maxSdkVersion' })
  }
  return modConfig
})

/** expo-notifications adds the entitlement unconditionally. Local notifications do not need it. */
const withoutRemotePush: ConfigPlugin = config => withEntitlementsPlist(config, (modConfig) => {
  delete modConfig.modResults['aps-environment']
  return modConfig
})

/** expo-task-manager adds the `fetch` mode. expo-background-task uses only `processing`. */
const withoutBackgroundFetch: ConfigPlugin = config => withInfoPlist(config, (modConfig) => {
  modConfig.modResults.UIBackgroundModes = modConfig.modResults.UIBackgroundModes?.filter(mode => mode !== 'fetch')
  return modConfig
})

/** Removes what libraries declare for unused features. Mods run in reverse order, so apply it before their plugins. */
export const withoutUnusedPermissions: ConfigPlugin = (config) => {
  const androidConfig = AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED_ANDROID_PERMISSIONS)
  return withoutBackgroundFetch(withoutRemotePush(withLegacyPermissionLimits(androidConfig)))
}
