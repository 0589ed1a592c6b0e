import { execFileSync } from 'node:child_process'
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join, resolve } from 'node:path'

const PROJECT_ROOT = resolve(__dirname, '../..')
const INPUT_PATHS = ['app.config.ts', 'app-config', 'modules', 'package.json', 'src', 'targets', 'tsconfig.json']

/** Generates ios/ and android/ in a temporary copy of the project. Call `deleteOutput` afterwards. */
export function runPrebuild(environment: Record<string, string> = {}) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'daykeel-prebuild-'))
  for (const path of INPUT_PATHS)
    cpSync(join(PROJECT_ROOT, path), join(outputDirectory, path), { recursive: true })
  symlinkSync(join(PROJECT_ROOT, 'node_modules'), join(outputDirectory, 'node_modules'))

  function runPackageBinary(args: string[]) {
    const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment }
    return execFileSync('npx', ['--no', '--', ...args], { cwd: outputDirectory, env, encoding: 'utf8', stdio: 'pipe' })
  }

  runPackageBinary(['expo', 'prebuild', '--no-install'])
  return {
    /** `path` is relative to the project root, such as `ios/Daykeel/Info.plist`. */
    readFile: (path: string) => readFileSync(join(outputDirectory, path), 'utf8'),
    /** The JSON that describes the native modules that a build links. */
    resolveModules: (platform: 'apple' | 'android') =>
      runPackageBinary(['expo-modules-autolinking', 'resolve', '--platform', platform, '--json']),
    deleteOutput: () => rmSync(outputDirectory, { recursive: true }),
  }
}
