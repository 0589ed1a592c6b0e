import type { Page } from '@playwright/test'
import { expect, test } from '@playwright/test'
import { clickButton, clickOnce, clickTab, openAppWithoutAccount } from './page-actions'

const EXERCISE_NAMES = [
  'Bench Press (Barbell)',
  'Squat (Barbell)',
  'Lat Pulldown (Cable)',
  'Overhead Press (Barbell)',
  'Bicep Curl (Dumbbell)',
]

async function logThreeSets(page: Page, exerciseName: string) {
  await page.getByLabel(`${exerciseName} set 1, Weight`).fill('40')
  await page.getByLabel(`${exerciseName} set 1, Reps`).fill('10')
  for (const setNumber of [1, 2, 3]) {
    await expect(page.getByLabel(`${exerciseName} set ${setNumber}, Reps`)).toHaveValue('10')
    await clickOnce(page.getByRole('checkbox', { name: `${exerciseName} set ${setNumber}` }))
  }
}

async function renameWorkout(page: Page, name: string) {
  await clickButton(page, 'Rename')
  await page.getByRole('textbox', { name: 'Workout name' }).fill(name)
  await clickButton(page, 'Save')
  await expect(page.getByRole('heading', { name })).toBeVisible()
}

test('logs a five-exercise workout across a reload', async ({ page }) => {
  await openAppWithoutAccount(page)
  await clickTab(page, 'Gym')
  await clickButton(page, 'Start empty workout')
  await clickButton(page, 'Add exercises')
  for (const name of EXERCISE_NAMES)
    await clickOnce(page.getByRole('checkbox', { name, exact: true }))
  await clickButton(page, 'Done')
  for (const name of EXERCISE_NAMES.slice(0, 2))
    await logThreeSets(page, name)
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(6)
  // A tick shows before its commit. The new name shows after its own, which follows those of the ticks.
  await renameWorkout(page, 'Full body')

  await page.reload()
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(6)
  for (const name of EXERCISE_NAMES.slice(2))
    await logThreeSets(page, name)
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(15)
  await clickButton(page, 'Finish')

  await expect(page.getByRole('heading', { name: 'Workout complete' })).toBeVisible()
  await expect(page.getByLabel('Volume: 6,000 kg').last()).toBeVisible()
})
