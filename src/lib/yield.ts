import { delay } from 'es-toolkit/promise/delay'

const MAX_BLOCKING_MS = 40

let lastYieldMs = 0

function isYieldDue(): boolean {
  return performance.now() - lastYieldMs > MAX_BLOCKING_MS
}

/** Lets the UI render, at most once per `MAX_BLOCKING_MS`. Call it between the steps of a long computation. */
export async function yieldIfDue() {
  if (!isYieldDue())
    return
  await delay(1)
  lastYieldMs = performance.now()
}

/** Calls `processItem` for each of `items`, and yields to the UI in between. */
export async function forEachYielding<Item>(items: Iterable<Item>, processItem: (item: Item) => void) {
  for (const item of items) {
    processItem(item)
    if (isYieldDue())
      await yieldIfDue()
  }
}
