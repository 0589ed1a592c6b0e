import { setTimeout as waitForTimeout } from 'node:timers/promises'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { sqlProbe, waitUntilAppIsIdle } from './app-activity'

type Name = string | RegExp

const MOCK_ANIMATION_MS = 16
const TAB_DETACH_DELAY_MS = 32

/** Waits for local reads, writes and side effects, until the renders that follow them start no further statement. */
export async function flushUpdates() {
  let statementCount: number
  do {
    statementCount = sqlProbe.statements.length
    await act(waitUntilAppIsIdle)
  } while (sqlProbe.statements.length > statementCount)
}

/** Runs `action` and the work that it starts inside `act`, then waits as `flushUpdates` does. */
export async function runAndFlush(action: () => unknown) {
  await act(async () => {
    await action()
    await waitUntilAppIsIdle()
  })
  await flushUpdates()
}

/** Presses the last match, which is the one in the topmost sheet or dialog. */
export async function pressRole(role: string, name: Name) {
  const elements = await screen.findAllByRole(role, { name })
  await fireEvent.press(elements.at(-1)!)
  await flushUpdates()
}

export function pressButton(name: Name) {
  return pressRole('button', name)
}

/** The tab navigator updates its state on a timer that starts when its animation ends, also after mounting. */
export function waitForTabTransition() {
  return runAndFlush(async () => {
    await waitForTimeout(MOCK_ANIMATION_MS)
    await waitForTimeout(TAB_DETACH_DELAY_MS)
  })
}

export async function pressTab(name: string) {
  await pressButton(new RegExp(`^${name}, tab`))
  await waitForTabTransition()
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: Name, text: string) {
  const fields = await screen.findAllByLabelText(label)
  await fireEvent.changeText(fields.at(-1)!, text)
  await flushUpdates()
}
