import { setTimeout as waitForTimeout } from 'node:timers/promises'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { sqlProbe, waitUntilAppIsIdle } from './app-activity'

type Name = string | RegExp

// The tab navigator updates its state 32 ms after the frame that ends a transition.
const TAB_TRANSITION_MS = 64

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

export async function pressTab(name: string) {
  await pressButton(new RegExp(`^${name}, tab`))
  await runAndFlush(() => waitForTimeout(TAB_TRANSITION_MS))
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: Name, text: string) {
  const fields = await screen.findAllByLabelText(label)
  await fireEvent.changeText(fields.at(-1)!, text)
  await flushUpdates()
}
