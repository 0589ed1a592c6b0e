import type { ConfigPlugin } from 'expo/config-plugins'
import { cpSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { withDangerousMod } from 'expo/config-plugins'

const SOURCE_DIRECTORY = 'modules/screen-time/ios/Shared'
const TARGET_NAMES = ['activity-monitor', 'shield-action', 'shield-config']

/**
 * Copies the Swift sources that the Screen Time module shares with its extensions into each extension's git-ignored
 * Generated directory. targets/_shared would not reach the module's pod, and would also be compiled for the watch.
 */
const withSharedShieldSources: ConfigPlugin = config => withDangerousMod(config, ['ios', (modConfig) => {
  const { projectRoot } = modConfig.modRequest
  for (const targetName of TARGET_NAMES) {
    const outputDirectory = join(projectRoot, 'targets', targetName, 'Generated')
    rmSync(outputDirectory, { recursive: true, force: true })
    cpSync(join(projectRoot, SOURCE_DIRECTORY), outputDirectory, { recursive: true })
  }
  return modConfig
}])

export default withSharedShieldSources
