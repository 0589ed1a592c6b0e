import type { AppGroupOverview } from '@/domain/focus/app-group'
import { useTranslation } from 'react-i18next'
import { Notice } from '@/components/ui/notice'
import { addDaysToDate } from '@/domain/date'
import { useLimitFormatters } from '@/hooks/focus/use-limit-formatters'
import { useClockValue } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

function PendingChangeNotice({ group: { pendingChange, today } }: { group: AppGroupOverview }) {
  const { t } = useTranslation('focus')
  const { formatDate } = useFormatters()
  const { formatLimits, formatDetails } = useLimitFormatters()
  if (!pendingChange)
    return null
  const { startDate, restriction } = pendingChange
  // The start date is later than tomorrow after the clock has moved back.
  const message = t(startDate === addDaysToDate(today.date, 1) ? 'notices.pendingChange' : 'notices.datedChange', {
    date: formatDate(startDate, 'short'),
    limit: formatLimits(restriction.limits, '; '),
    details: formatDetails(restriction),
  })
  return <Notice icon="time-outline" message={message} />
}

export function AppGroupNotices({ group, onChooseApps }: { group: AppGroupOverview, onChooseApps: () => void }) {
  const { t } = useTranslation('focus')
  const { formatDate, formatTime } = useFormatters()
  const ignoredUntil = group.ignoredUntil ?? 0
  const isIgnored = useClockValue(now => now < ignoredUntil)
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
      <PendingChangeNotice group={group} />
    </>
  )
}
