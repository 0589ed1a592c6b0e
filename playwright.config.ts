import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import which from 'which'
import { APP_PORT, SERVER_PORT } from './test/e2e/ports'

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '*.spec.ts',
  timeout: 240_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  webServer: {
    // By default, Metro leaves one core idle.
    command: `npm run dev -- --port ${APP_PORT} --max-workers ${availableParallelism()}`,
    url: `http://localhost:${APP_PORT}`,
    // A spec that needs the server starts it on SERVER_PORT, with a temporary database.
    env: {
      BROWSER: 'none',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      DATABASE_URL: '',
      EXPO_PUBLIC_DEV_SERVER_PORT: String(SERVER_PORT),
    },
    reuseExistingServer: !process.env.CI,
    timeout: 120_000,
  },
})
