import type { Page } from '@playwright/test'

/** Clicks the last match, which is the one in the topmost sheet or dialog. */
export function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click()
}

export function clickTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click()
}

export async function skipPermissionSteps(page: Page) {
  const skipButton = page.getByRole('button', { name: 'Not now' })
  await skipButton.waitFor()
  while (await skipButton.isVisible())
    await skipButton.click()
}

export async function openAppWithoutAccount(page: Page) {
  await page.goto('/')
  await clickButton(page, 'Continue without an account')
  await skipPermissionSteps(page)
}
