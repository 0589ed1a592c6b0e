import type { TestContext } from './test-context'
import { pressTab } from './interactions'
import { renderApp } from './render-app'

export async function renderHabitsTab(context: TestContext) {
  await renderApp(context)
  await pressTab('Habits')
}

export function renderHabitDetail(context: TestContext, habitId: string) {
  return renderApp(context, { name: 'HabitDetail', params: { habitId } })
}
