import { execFileSync } from 'node:child_process'
import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

const OUTPUT_DIRECTORY = 'dist/app'
const PLATFORMS = ['ios', 'android']
const MAX_BUNDLE_SIZE_BYTES = 10_500_000

function readJsonFile(path: string) {
  return JSON.parse(readFileSync(path, 'utf8'))
}

// The Hermes compiler has no build for Linux on Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : []
execFileSync('expo', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...bytecodeFlags], { stdio: 'inherit' })
const { fileMetadata } = readJsonFile(join(OUTPUT_DIRECTORY, 'metadata.json'))

for (const platform of PLATFORMS) {
  const bundlePath = join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle)
  const sources: string[] = readJsonFile(`${bundlePath}.map`).sources
  if (!sources.includes('/src/app/app.tsx'))
    throw new Error(`The ${platform} source map does not list /src/app/app.tsx`)
  const devSources = sources.filter(source => /^\/(?:dev|test|bench|server)\//.test(source))
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle contains non-production sources: ${devSources.join(', ')}`)
  const sizeBytes = statSync(bundlePath).size
  if (sizeBytes > MAX_BUNDLE_SIZE_BYTES)
    throw new RangeError(`The ${platform} bundle must be at most ${MAX_BUNDLE_SIZE_BYTES} bytes, got ${sizeBytes}`)
  console.log(`${platform}: ${sizeBytes} bytes, ${sources.length} modules, none from dev/, test/, bench/ or server/`)
}
