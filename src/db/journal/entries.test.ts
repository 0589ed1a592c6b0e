import type { TestContext } from '@test/support/test-context'
import { seedJournalEntry } from '@test/support/journal'
import { createTestContext } from '@test/support/test-context'
import { range } from 'es-toolkit'
import { listJournalPage } from './entries'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function seedEntries(texts: string[]) {
  for (const text of texts)
    await seedJournalEntry(context, { text })
}

describe('listJournalPage', () => {
  it.each([
    ['CAFE', ['Un café con Íñigo']],
    ['inigo café', ['Un café con Íñigo']],
    ['%', ['Gave 100% [really]']],
    ['[really]', ['Gave 100% [really]']],
    ['*', []],
    ['?', []],
    ['\' OR 1=1 --', []],
  ])('matches %j literally, ignoring case and accents', async (searchText, expectedTexts) => {
    await seedEntries(['Un café con Íñigo', 'Gave 100% [really]'])
    const entries = await listJournalPage(context.database, { searchText }, null)
    expect(entries.map(entry => entry.text)).toEqual(expectedTexts)
  })

  it('continues after lastEntry among entries of the same minute', async () => {
    await seedEntries(range(32).map(String))
    const firstPage = await listJournalPage(context.database, {}, null)
    const secondPage = await listJournalPage(context.database, {}, firstPage.at(-1)!)
    expect(secondPage.map(entry => entry.text)).toEqual(['1', '0'])
  })
})
