import type { PropsWithChildren } from 'react'
import { QueryClient, QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook } from '@testing-library/react-native'
import { useRetainedItems } from './use-retained-items'

const MILK = { id: 'milk', isChecked: false }
const EGGS = { id: 'eggs', isChecked: false }
const CHECKED_MILK = { ...MILK, isChecked: true }
const CHECKED_EGGS = { ...EGGS, isChecked: true }

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

const queryClient = new QueryClient()

function Wrapper({ children }: PropsWithChildren) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
}

async function renderWithRetainedMilk() {
  const hook = await renderHook(useRetainedItems<typeof MILK>, { initialProps: [MILK, EGGS], wrapper: Wrapper })
  await act(async () => hook.result.current.retainItem(CHECKED_MILK))
  await hook.rerender([EGGS])
  return hook
}

const advanceTimers = (durationMs: number) => act(async () => jest.advanceTimersByTime(durationMs))

describe('useRetainedItems', () => {
  it('keeps a removed item at its index', async () => {
    const { result } = await renderWithRetainedMilk()
    await advanceTimers(899)
    expect(result.current.items).toEqual([CHECKED_MILK, EGGS])
  })

  it('returns the current items after 900 ms', async () => {
    const { result } = await renderWithRetainedMilk()
    await advanceTimers(900)
    expect(result.current.items).toEqual([EGGS])
  })

  it('restarts the timeout for each retained item', async () => {
    const { result } = await renderWithRetainedMilk()
    await advanceTimers(800)
    await act(async () => result.current.retainItem(CHECKED_EGGS))
    await advanceTimers(800)
    expect(result.current.items).toEqual([CHECKED_MILK, CHECKED_EGGS])
  })

  it('returns the current items after releaseItems', async () => {
    const { result } = await renderWithRetainedMilk()
    await act(async () => result.current.releaseItems())
    expect(result.current.items).toEqual([EGGS])
  })
})
