import type { TestContext } from '@test/support/test-context'
import { createTestContext, TEST_NOW } from '@test/support/test-context'
import { exportBackup } from '@/services/settings/export-backup'
import { isJournalLocked, setJournalLockEnabled, unlockJournal } from './journal-lock'

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('a locked journal', () => {
  beforeEach(() => {
    context.settingsStore.setState({ isJournalLockEnabled: true })
  })

  it.each([['accepted', false], ['refused', true], ['unavailable', false]] as const)(
    'after the outcome %s has isJournalLocked %s',
    async (outcome, expectedIsLocked) => {
      context.deviceLock.setAuthenticationOutcome(outcome)
      await unlockJournal(context)
      expect(isJournalLocked(context)).toBe(expectedIsLocked)
    },
  )

  it('prevents an export when the prompt is refused', async () => {
    context.deviceLock.setAuthenticationOutcome('refused')
    await expect(exportBackup(context, () => {})).rejects.toThrow('The journal is locked')
  })

  it('allows an export when the prompt is accepted', async () => {
    expect(await exportBackup(context, () => {})).toMatchObject({ exportedAt: TEST_NOW })
  })
})

describe('setJournalLockEnabled', () => {
  it('rejects on a device without a screen lock', async () => {
    context.deviceLock.setAuthenticationOutcome('unavailable')
    await expect(setJournalLockEnabled(context, true)).rejects.toThrow('The device has no screen lock')
  })

  it('changes nothing when the prompt is refused', async () => {
    context.deviceLock.setAuthenticationOutcome('refused')
    await setJournalLockEnabled(context, true)
    expect(context.settingsStore.getState().isJournalLockEnabled).toBe(false)
  })
})
