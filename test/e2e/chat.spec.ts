import type { Browser, Page } from '@playwright/test'
import type { ServerProcess, TestDatabase } from '@test/support/server-process'
import { expect, test } from '@playwright/test'
import { createTestDatabase, startServerProcess } from '@test/support/server-process'
import { clickButton, clickOnce, clickTab, skipPermissionSteps } from './page-actions'
import { SERVER_PORT } from './ports'

let database: TestDatabase
let server: ServerProcess

test.beforeAll(async () => {
  database = await createTestDatabase()
  server = await startServerProcess({ DATABASE_URL: database.url, PORT: String(SERVER_PORT) })
})

test.afterAll(async ({ browser }) => {
  await Promise.all(browser.contexts().map(context => context.close()))
  await server?.stop()
  await database?.drop()
})

async function openFriendsScreen(browser: Browser, loginName: string): Promise<Page> {
  const page = await (await browser.newContext()).newPage()
  await page.goto('/')
  await clickButton(page, 'Developer menu')
  await clickOnce(page.getByRole('radio', { name: loginName, exact: true }))
  await clickButton(page, 'Close')
  await clickButton(page, 'Sign in with Google')
  await skipPermissionSteps(page)
  await clickTab(page, 'More')
  await clickButton(page, 'Friends')
  return page
}

async function sendMessage(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text)
  await clickButton(page, 'Send')
}

test('two users become friends and exchange messages', async ({ browser }) => {
  const anaPage = await openFriendsScreen(browser, 'Ana')
  const benPage = await openFriendsScreen(browser, 'Ben')
  await anaPage.getByLabel('Friend’s code').fill((await benPage.getByText(/^\w{4}-\w{4}$/).textContent())!)
  await clickButton(anaPage, 'Find')
  await clickButton(anaPage, 'Send request')
  await clickButton(benPage, 'Accept: Ana')
  await clickButton(anaPage, 'Chat with Ben')
  await clickButton(benPage, 'Chat with Ana')

  await sendMessage(anaPage, 'Gym at six?')
  await expect(benPage.getByText('Gym at six?')).toBeVisible()
  await sendMessage(benPage, 'See you there')
  await expect(anaPage.getByText('See you there')).toBeVisible()
})
