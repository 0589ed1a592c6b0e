import type { AppGroupOverview } from '@/domain/focus/app-group'
import type { UnlockParams } from '@/services/focus/unlock-app'
import { useTranslation } from 'react-i18next'
import { MS_PER_SECOND } from '@/domain/date'
import { IGNORE_DURATION_MIN } from '@/domain/focus/app-group'
import { getScheduleStartAt } from '@/domain/focus/group-schedule'
import { isLimitInEffect, isLimitSpent } from '@/domain/focus/pause'
import { computeUnlockEndAt } from '@/domain/focus/unlock'
import { useUnlockAppMutation } from '@/hooks/queries/focus'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'
import { showToast } from '@/lib/toast'

/** Returns a function that unlocks an app in `groups`. It asks first when that would lose a streak that is still intact. */
export function useUnlockApp() {
  const { t } = useTranslation('focus')
  const { clock } = useServices()
  const { requestConfirmation } = useDialogs()
  const { formatDuration } = useFormatters()
  const unlockAppMutation = useUnlockAppMutation()

  return async (groups: readonly AppGroupOverview[], params: UnlockParams) => {
    const { mode } = params
    const now = clock.getNow()
    const limitingGroups = groups.filter(group => isLimitInEffect(group, now))
    const failingGroups = limitingGroups
      .filter(group => group.today.result !== 'failed' && (mode === 'ignore' || isLimitSpent(group, now)))
    const isConfirmed = failingGroups.length === 0 || await requestConfirmation({
      title: t(`pause.${mode}.confirmTitle`),
      message: t(`pause.${mode}.confirmMessage`, { names: failingGroups.map(group => group.name).join(', ') }),
      confirmLabel: t(`pause.${mode}.confirm`),
      isDestructive: true,
    })
    if (!isConfirmed)
      return
    const shieldedAt = Math.min(...groups.map(group =>
      limitingGroups.includes(group) ? computeUnlockEndAt(group, now) : getScheduleStartAt(group, now)))
    const durationSec = mode === 'ignore' ? IGNORE_DURATION_MIN * 60 : (shieldedAt - now) / MS_PER_SECOND
    unlockAppMutation.mutate(params, {
      onSuccess: () => limitingGroups.length > 0 && showToast(t('pause.unlocked', { duration: formatDuration(durationSec) })),
    })
  }
}
