import { expect, test } from '@playwright/test'
import { clickButton, clickTab, openAppWithoutAccount } from './page-actions'

test('shows the pause screen above an open sheet, which keeps its input', async ({ page }) => {
  await openAppWithoutAccount(page)
  await clickTab(page, 'Focus')
  await clickButton(page, 'Allow')
  await clickButton(page, 'Create a group')
  await page.getByLabel('Name').fill('Social')
  await clickButton(page, 'Choose apps')
  await page.getByRole('checkbox', { name: 'TikTok' }).click()
  await clickButton(page, 'Done · 1 app')
  await clickButton(page, 'Save')
  await clickButton(page, 'New group')
  await clickButton(page, 'Choose apps')
  const searchField = page.getByRole('textbox', { name: 'Search apps' })
  await searchField.fill('red')

  await clickButton(page, 'Developer menu')
  await clickButton(page, 'Open TikTok')
  await expect(searchField).toBeHidden()
  await clickButton(page, 'Continue once')

  await expect(searchField).toHaveValue('red')
})
