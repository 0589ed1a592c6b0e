import type { ConfigPlugin } from 'expo/config-plugins'
import { cp } from 'node:fs/promises'
import { join } from 'node:path'
import { AndroidConfig, withAndroidManifest, withDangerousMod } from 'expo/config-plugins'

/** Excludes app data from Android's cloud backup and keeps it in direct device transfer. */
export const withAndroidBackupRules: ConfigPlugin = (config) => {
  const configWithResources = withDangerousMod(config, ['android', async (modConfig) => {
    const { projectRoot, platformProjectRoot } = modConfig.modRequest
    const resourceDirectory = join(platformProjectRoot, 'app/src/main/res')
    await cp(join(projectRoot, 'app-config/android-resources'), resourceDirectory, { recursive: true })
    return modConfig
  }])
  return withAndroidManifest(configWithResources, (modConfig) => {
    Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults).$, {
      'android:dataExtractionRules': '@xml/data_extraction_rules',
      'android:fullBackupContent': '@xml/backup_rules',
    })
    return modConfig
  })
}
