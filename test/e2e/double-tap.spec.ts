import { expect, test } from '@playwright/test'
import { clickButton, openAppWithoutAccount } from './page-actions'

test('checks one shopping item with a double tap', async ({ page }) => {
  await openAppWithoutAccount(page)
  await clickButton(page, 'Shopping')
  for (const name of ['Bread', 'Milk']) {
    await page.getByLabel('Add an item').fill(name)
    await clickButton(page, 'Add')
    await expect(page.getByRole('checkbox', { name })).toBeVisible()
  }

  await page.getByRole('checkbox', { name: 'Bread' }).dblclick({ delay: 80 })

  await expect(page.getByRole('heading', { name: 'In the basket' })).toBeVisible()
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1)
})
