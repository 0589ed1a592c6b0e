import type { Pause } from '@/domain/focus/pause'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { MS_PER_HOUR, MS_PER_SECOND, toLocalDate } from '@/domain/date'
import { findScheduleEndAt } from '@/domain/focus/group-schedule'
import { useClockValue } from '@/hooks/use-clock'
import { useFormatters } from '@/hooks/use-formatters'

/** The heading and the phrase of the pause screen. */
export function usePauseText({ request, groups }: Pause) {
  const { t } = useTranslation('focus')
  const { formatDate, formatTime } = useFormatters()
  const scheduleEndAt = useClockValue(now => findScheduleEndAt(groups, now))

  function getTitle() {
    if (scheduleEndAt === null)
      return request.appName === null ? t('pause.title') : t('pause.titleForApp', { appName: request.appName })
    if (scheduleEndAt === Infinity)
      return t('pause.alwaysBlocked')
    const time = formatTime(scheduleEndAt)
    return scheduleEndAt - request.requestedAt < 24 * MS_PER_HOUR
      ? t('pause.blockedUntil', { time })
      : t('pause.blockedUntilDate', { date: formatDate(toLocalDate(scheduleEndAt), 'short'), time })
  }

  const ownPhrases = compact(groups.map(group => group.phrase))
  const phrases = ownPhrases.length > 0 ? ownPhrases : Object.values(t('phrases', { returnObjects: true }))
  const phraseIndex = Math.floor(request.requestedAt / MS_PER_SECOND) % phrases.length
  return { title: getTitle(), phrase: phrases[phraseIndex]! }
}
