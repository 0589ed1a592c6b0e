import type { ServiceContext } from '@/services/dependencies'
import { i18n } from '@/lib/i18n'
import { UserFacingError } from '@/lib/user-facing-error'

/** While true, no entry, mood, tag or photo of the journal may be shown or leave the app. */
export function isJournalLocked({ settingsStore, journalLockStore }: ServiceContext): boolean {
  return settingsStore.getState().isJournalLockEnabled && !journalLockStore.getState().isUnlocked
}

/** Prompts if the journal is locked. It opens on a phone whose screen lock was removed, where no prompt can succeed. */
export async function unlockJournal(context: ServiceContext) {
  if (!isJournalLocked(context))
    return
  if (await context.deviceLock.authenticateUser(i18n.t('lock.prompt', { ns: 'journal' })) !== 'refused')
    context.journalLockStore.setState({ isUnlocked: true })
}

/** Call before an export that includes the journal. Rejects when the user does not unlock it. */
export async function requireUnlockedJournal(context: ServiceContext) {
  await unlockJournal(context)
  if (isJournalLocked(context))
    throw new UserFacingError('The journal is locked', i18n.t('lock.exportRefused', { ns: 'journal' }))
}

/** Enabling prompts first, which shows that the user can unlock the journal later. */
export async function setJournalLockEnabled(context: ServiceContext, isJournalLockEnabled: boolean) {
  if (isJournalLockEnabled) {
    const outcome = await context.deviceLock.authenticateUser(i18n.t('lock.setting', { ns: 'journal' }))
    if (outcome === 'unavailable')
      throw new UserFacingError('The device has no screen lock', i18n.t('lock.unavailable', { ns: 'journal' }))
    if (outcome === 'refused')
      return
    context.journalLockStore.setState({ isUnlocked: true })
  }
  context.settingsStore.setState({ isJournalLockEnabled })
}
