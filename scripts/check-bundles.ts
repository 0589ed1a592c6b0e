import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

const OUTPUT_DIRECTORY = 'dist/app'
const PLATFORMS = ['ios', 'android']

function listBundleSources(platform: string): string[] {
  const bundleDirectory = join(OUTPUT_DIRECTORY, '_expo/static/js', platform)
  return readdirSync(bundleDirectory)
    .filter(fileName => fileName.endsWith('.map'))
    .flatMap(fileName => JSON.parse(readFileSync(join(bundleDirectory, fileName), 'utf8')).sources)
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags], { stdio: 'inherit' })

for (const platform of PLATFORMS) {
  const sources = listBundleSources(platform)
  if (!sources.includes('/src/app/app.tsx'))
    throw new Error(`The ${platform} source map does not list /src/app/app.tsx`)
  const devSources = sources.filter(source => /^\/(?:dev|test|bench|server)\//.test(source))
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains non-production sources: ${devSources.join(', ')}`)
  console.log(`${platform}: ${sources.length} modules, none from dev/, test/, bench/ or server/`)
}
