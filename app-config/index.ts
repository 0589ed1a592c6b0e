import type { ExpoConfig } from 'expo/config'
import { cloneDeep, mergeWith } from 'es-toolkit'
import { activityConfig } from './activity'
import { coreConfig } from './core'
import { withAndroidBackupRules } from './plugins/with-android-backup-rules'
import { withLegalUrls } from './plugins/with-legal-urls'
import { withoutUnusedPermissions } from './plugins/without-unused-permissions'
import { socialConfig } from './social'

/** Returning undefined leaves other values to the default deep merge. */
function concatenateArrays(targetValue: unknown, sourceValue: unknown) {
  return Array.isArray(targetValue) ? targetValue.concat(sourceValue) : undefined
}

const config: ExpoConfig = cloneDeep(coreConfig)
for (const partialConfig of [activityConfig, socialConfig])
  mergeWith(config, partialConfig, concatenateArrays)

export default withLegalUrls(withAndroidBackupRules(withoutUnusedPermissions(config)))
