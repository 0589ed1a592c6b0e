import type { ExpoConfig } from 'expo/config'
import { mergeWith } from 'es-toolkit'
import { activityConfig } from './activity'
import { coreConfig } from './core'
import { socialConfig } from './social'

/** Returning undefined leaves other values to the default deep merge. */
function concatenateArrays(targetValue: unknown, sourceValue: unknown) {
  return Array.isArray(targetValue) ? targetValue.concat(sourceValue) : undefined
}

const config: Partial<ExpoConfig> = {}
for (const partialConfig of [coreConfig, activityConfig, socialConfig])
  mergeWith(config, partialConfig, concatenateArrays)

export default config
