import type { Challenge } from '@/domain/focus/challenge'
import { useTranslation } from 'react-i18next'
import { countDaysBetween } from '@/domain/date'
import { CHALLENGE_DAY_COUNT } from '@/domain/focus/challenge'
import { useTodayDate } from '@/hooks/use-clock'

/** The badge and text that describe the state of `challenge`. */
export function useChallengeSummary({ state, startDate, days, group: { name } }: Challenge) {
  const { t } = useTranslation('focus')
  // The date advances before the completed dates are evaluated.
  const dayNumber = Math.min(countDaysBetween(startDate, useTodayDate()) + 1, CHALLENGE_DAY_COUNT)

  if (state === 'succeeded') {
    const message = t('challenge.succeeded.message', { name })
    return { icon: 'trophy', tone: 'success', title: t('challenge.succeeded.title'), message } as const
  }
  if (state === 'failed') {
    const wasUnenforced = days.some(day => day.result === 'unenforced')
    const message = t(wasUnenforced ? 'challenge.failed.unenforcedMessage' : 'challenge.failed.message', { name })
    return { icon: 'flag', tone: 'danger', title: t('challenge.failed.title'), message } as const
  }
  const title = dayNumber < 1 ? t('challenge.startsTomorrow') : t('challenge.dayNumber', { dayNumber })
  return { icon: 'flame', tone: 'streak', title, message: t('challenge.runningMessage', { name }) } as const
}
