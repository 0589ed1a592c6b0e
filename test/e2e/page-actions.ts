import type { Locator, Page } from '@playwright/test'
import { DURATION_MS } from '@/config/tokens'

/** Waits first, because the app ignores a click that closely follows another at the same position. */
export async function clickOnce(locator: Locator) {
  await locator.page().waitForTimeout(DURATION_MS.doubleTap)
  await locator.click()
}

/** Clicks the last match, which is the one in the topmost sheet or dialog. */
export function clickButton(page: Page, name: string | RegExp) {
  return clickOnce(page.getByRole('button', { name, exact: true }).last())
}

export function clickTab(page: Page, name: string) {
  return clickOnce(page.getByRole('tab', { name }))
}

export async function skipPermissionSteps(page: Page) {
  const skipButton = page.getByRole('button', { name: 'Not now' })
  await skipButton.waitFor()
  while (await skipButton.isVisible())
    await clickOnce(skipButton)
}

export async function openAppWithoutAccount(page: Page) {
  await page.goto('/')
  await clickButton(page, 'Continue without an account')
  await skipPermissionSteps(page)
}
