import { setImmediate as waitForNextTask } from 'node:timers/promises'
import { act, fireEvent, screen } from '@testing-library/react-native'

type Name = string | RegExp

// A write, the refetch that it causes and the queries of the components that then mount.
const FLUSH_ROUND_COUNT = 3

/** Waits for pending local reads and writes and for the renders that follow them. */
export async function flushUpdates() {
  for (let roundIndex = 0; roundIndex < FLUSH_ROUND_COUNT; roundIndex++)
    await act(() => waitForNextTask())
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

export function pressTab(name: string) {
  return pressButton(new RegExp(`^${name}, tab`))
}

/** Replaces the text of the field labelled `label`. */
export async function fillField(label: Name, text: string) {
  const fields = await screen.findAllByLabelText(label)
  await fireEvent.changeText(fields.at(-1)!, text)
  await flushUpdates()
}
