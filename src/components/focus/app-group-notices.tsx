import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { useFocusFormatters } from '@/hooks/focus/use-focus-formatters'
import { useClockValue } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

export function AppGroupNotices({ group, onChooseApps }: { group: AppGroupOverview, onChooseApps: () => void }) {
  const { t } = useTranslation('focus')
  const { formatDate, formatTime } = useFormatters()
  const { formatLimit } = useFocusFormatters()
  const ignoredUntil = group.ignoredUntil ?? 0
  const isIgnored = useClockValue(now => now < ignoredUntil)
  const pendingRestriction = group.pendingChange?.restriction
  const unenforcedDates = group.recentDays.filter(day => day.result === 'unenforced').map(day => formatDate(day.date, 'short'))
  return (
    <>
      {group.restriction.appTokens.length === 0 && (
        <Notice
          tone="danger"
          icon="apps-outline"
          message={t('notices.needsApps')}
          action={{ label: t('editor.chooseApps'), onPress: onChooseApps }}
        />
      )}
      {group.today.result === 'failed' && <Notice tone="danger" icon="close-circle-outline" message={t('notices.failed')} />}
      {isIgnored && <Notice icon="lock-open-outline" message={t('notices.ignored', { time: formatTime(ignoredUntil) })} />}
      {unenforcedDates.length > 0 && (
        <Notice message={t('notices.unenforced', { count: unenforcedDates.length, dates: unenforcedDates.join(', ') })} />
      )}
      {pendingRestriction && (
        <Notice
          icon="time-outline"
          message={t('notices.pendingChange', {
            limit: formatLimit(pendingRestriction.limit),
            details: t('limit.details', { count: pendingRestriction.appTokens.length, minutes: pendingRestriction.unlockMin }),
          })}
        />
      )}
    </>
  )
}
