import type { DatedResult } from '@/domain/focus/challenge'
import { useTranslation } from 'react-i18next'
import { DayPills } from '@/components/ui/day-pills'

const STATUS_BY_RESULT = { passed: 'met', failed: 'missed', unenforced: 'skipped', none: 'open' } as const

export function ResultPills({ days }: { days: readonly DatedResult[] }) {
  const { t } = useTranslation('focus')
  const pills = days.map((day) => {
    const result = day.result ?? 'none'
    return { date: day.date, status: STATUS_BY_RESULT[result], statusLabel: t(`results.${result}`) }
  })
  return <DayPills days={pills} />
}
