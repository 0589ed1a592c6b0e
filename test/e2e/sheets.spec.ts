import { expect, test } from '@playwright/test'
import { clickButton, clickOnce, clickTab, openAppWithoutAccount } from './page-actions'

test.describe('the pause screen above an open sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openAppWithoutAccount(page)
    await clickTab(page, 'Focus')
    await clickButton(page, 'Allow')
    await clickButton(page, 'Create a group')
    await page.getByLabel('Name').fill('Social')
    await clickButton(page, 'Choose apps')
    await clickOnce(page.getByRole('checkbox', { name: 'TikTok' }))
    await clickButton(page, 'Done · 1 app')
    await clickButton(page, 'Save')
    await clickButton(page, 'New group')
    await clickButton(page, 'Choose apps')
    await page.getByRole('textbox', { name: 'Search apps' }).fill('red')
    await clickButton(page, 'Developer menu')
    await clickButton(page, 'Open TikTok')
  })

  test('hides the sheet', async ({ page }) => {
    await expect(page.getByRole('button', { name: 'Continue once' })).toBeVisible()
    await expect(page.getByRole('textbox', { name: 'Search apps' })).toBeHidden()
  })

  test('restores the sheet with its input when it closes', async ({ page }) => {
    await clickButton(page, 'Continue once')

    await expect(page.getByRole('textbox', { name: 'Search apps' })).toHaveValue('red')
  })
})

test.describe('a closing sheet', () => {
  test.beforeEach(async ({ page }) => {
    await openAppWithoutAccount(page)
    await clickTab(page, 'More')
    await clickButton(page, 'Albums')
    await clickButton(page, 'New album')
    await expect(page.getByLabel('Name')).toBeFocused()
  })

  test('slides down before it unmounts', async ({ page }) => {
    const positionCount = page.getByLabel('Name').evaluate(async (element) => {
      const positions = new Set<number>()
      while (element.isConnected) {
        positions.add(element.getBoundingClientRect().top)
        await new Promise(requestAnimationFrame)
      }
      return positions.size
    })

    await clickButton(page, 'Cancel')

    expect(await positionCount).toBeGreaterThan(2)
  })

  test('ignores a drag', async ({ page }) => {
    await clickButton(page, 'Cancel')
    await page.mouse.move(8, 830)
    await page.mouse.down()
    await page.mouse.move(8, 800)
    await page.mouse.move(8, 500, { steps: 3 })
    await page.mouse.up()

    await expect(page.getByLabel('Name')).not.toBeAttached()
  })

  test('unmounts after a tap on its backdrop', async ({ page }) => {
    await page.mouse.click(20, 200)

    await expect(page.getByLabel('Name')).not.toBeAttached()
  })
})
