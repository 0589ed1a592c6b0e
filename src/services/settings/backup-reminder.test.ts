import type { TestContext } from '@test/support/test-context'
import { seedHabit } from '@test/support/habits'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { MS_PER_HOUR } from '@/domain/date'
import { findBackupSuggestion } from '@/domain/settings/backup-suggestion'
import { syncBackupReminder } from './backup-reminder'

const MS_PER_DAY = 24 * MS_PER_HOUR

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

async function findSuggestionIn30Days() {
  await syncBackupReminder(context)
  return findBackupSuggestion(context.settingsStore.getState(), TEST_NOW + 30 * MS_PER_DAY)
}

describe('the backup reminder', () => {
  it('starts with the first record', async () => {
    expect(await findSuggestionIn30Days()).toBeNull()

    await seedHabit(context)
    expect(await findSuggestionIn30Days()).toBe('reminder')
  })

  it('returns 30 days after an export that a wrong clock dated a year ahead', async () => {
    await seedHabit(context)
    context.settingsStore.setState({ lastExportAt: TEST_NOW + 365 * MS_PER_DAY })

    expect(await findSuggestionIn30Days()).toBe('reminder')
  })
})
