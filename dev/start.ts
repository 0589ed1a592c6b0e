import { fork, spawn } from 'node:child_process'
import { serverConfigSchema } from '../server/config'

function startDevServer() {
  if (process.env.DATABASE_URL)
    return fork('dev/server.ts', { env: { LOG_LEVEL: 'warn', ...process.env } })
  console.log('DATABASE_URL is not set, so no server is started and the app runs solo.')
  return null
}

const server = startDevServer()
const serverPort = String(serverConfigSchema.shape.PORT.parse(process.env.PORT))
const expo = spawn('expo', ['start', 'dev', '--dev-client', '--web', ...process.argv.slice(2)], {
  stdio: 'inherit',
  env: { ...process.env, ...server && { EXPO_PUBLIC_DEV_SERVER_PORT: serverPort } },
})

process.once('SIGTERM', () => expo.kill())
expo.once('exit', (exitCode) => {
  server?.kill()
  process.exitCode = exitCode ?? 0
})
