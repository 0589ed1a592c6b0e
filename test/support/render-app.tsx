import type { AppStateStatus } from 'react-native'
import type { EnvironmentOverrides, TestContext } from './test-context'
import type { RouteTarget } from '@/config/routes'
import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { FakeDateTimePicker } from '@dev/fakes/fake-date-time-picker'
import { FakeAppleSignInButton, FakeQrScanner } from '@dev/fakes/fake-social-components'
import { render, screen } from '@testing-library/react-native'
import { AppState } from 'react-native'
import { App } from '@/app/app'
import { createEmitter } from '@/lib/emitter'
import { sqlProbe, trackTaskScheduler } from './app-activity'
import { openTemplateFile } from './database-template'
import { runAndFlush, waitForTabTransition } from './interactions'
import { createLatencyDriver } from './latency-driver'
import { createTestContext, openTestContext } from './test-context'

const databaseDirectory = mkdtempSync(join(tmpdir(), 'daykeel-test-'))
afterAll(() => rmSync(databaseDirectory, { recursive: true }))

const appStateChanges = createEmitter<AppStateStatus>()
beforeEach(() => {
  jest.spyOn(AppState, 'addEventListener')
    .mockImplementation((_type, listener) => ({ remove: appStateChanges.subscribe(listener) }))
})

/** An installed app that has completed onboarding, on a database file. Seed it, then pass it to `renderApp`. */
export async function createAppContext(overrides?: EnvironmentOverrides): Promise<TestContext> {
  const databasePath = join(databaseDirectory, `${randomUUID()}.db`)
  const context = await createTestContext({
    openSqlDriver: async () => createLatencyDriver(await openTemplateFile(databasePath), sqlProbe),
    DateTimePicker: FakeDateTimePicker,
    AppleSignInButton: FakeAppleSignInButton,
    QrScanner: FakeQrScanner,
    ...overrides,
  })
  context.settingsStore.setState({ isOnboardingComplete: true })
  context.notifications.setPermissionStatus('granted')
  return context
}

/** Renders the whole app. With `target`, it opens on that screen, as it does from a notification. */
export async function renderApp(context: TestContext, target?: RouteTarget) {
  if (target)
    context.notifications.setLaunchTarget(target)
  trackTaskScheduler(context.taskScheduler)
  await render(<App dependencies={context.dependencies} />)
  await screen.findAllByRole('heading')
  await waitForTabTransition()
}

/** Ends the app as a force-quit does: only the database file and the state of the fakes remain. */
export async function quitApp(context: TestContext) {
  await screen.unmount()
  await context.database.close()
}

/** Starts the app again after `quitApp`, and returns its new context. */
export async function launchApp(previousContext: TestContext, target?: RouteTarget): Promise<TestContext> {
  const context = await openTestContext({ ...previousContext.dependencies })
  await renderApp(context, target)
  return context
}

export async function relaunchApp(context: TestContext, target?: RouteTarget): Promise<TestContext> {
  await quitApp(context)
  return launchApp(context, target)
}

export async function changeAppState(...states: AppStateStatus[]) {
  await runAndFlush(() => states.forEach(state => appStateChanges.emit(state)))
}

export async function advanceClock(context: TestContext, durationMs: number) {
  await runAndFlush(() => context.clock.advanceBy(durationMs))
}
