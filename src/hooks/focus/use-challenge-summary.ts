import type { Challenge } from '@/domain/focus/challenge'
import { useTranslation } from 'react-i18next'
import { useTodayDate } from '@/hooks/use-clock'

/** The badge and text that describe the state of `challenge`. */
export function useChallengeSummary({ state, startDate, loosenedDate, metDayCount, group: { name } }: Challenge) {
  const { t } = useTranslation('focus')
  const hasStarted = useTodayDate() >= startDate

  if (state === 'succeeded') {
    const message = t('challenge.succeeded.message', { name })
    return { icon: 'trophy', tone: 'success', title: t('challenge.succeeded.title'), message } as const
  }
  if (state === 'failed') {
    const message = t(loosenedDate === null ? 'challenge.failed.message' : 'challenge.failed.loosenedMessage', { name })
    return { icon: 'flag', tone: 'danger', title: t('challenge.failed.title'), message } as const
  }
  const title = hasStarted ? t('challenge.dayNumber', { dayNumber: metDayCount + 1 }) : t('challenge.startsTomorrow')
  return { icon: 'flame', tone: 'streak', title, message: t('challenge.runningMessage', { name }) } as const
}
