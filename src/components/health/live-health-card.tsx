import type { LiveSession } from '@/hooks/health/use-live-health'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { Metric, MetricRow } from '@/components/ui/metric'
import { useHealthFormatters } from '@/hooks/health/use-health-formatters'
import { useLiveHealth } from '@/hooks/health/use-live-health'
import { useFormatters } from '@/hooks/use-formatters'

export function LiveHealthCard({ session, isHiddenWhenBlank }: { session: LiveSession, isHiddenWhenBlank?: boolean }) {
  const { t } = useTranslation('health')
  const { formatTime } = useFormatters()
  const { formatHeartRate, formatCalories } = useHealthFormatters()
  const { heartRate, isLive, activeKcal } = useLiveHealth(session)
  if (isHiddenWhenBlank && heartRate === null && activeKcal === null)
    return null

  const lastReadingText = heartRate && !isLive
    ? t('lastReading', { bpm: Math.round(heartRate.bpm), time: formatTime(heartRate.measuredAt) })
    : undefined
  return (
    <Card>
      <MetricRow>
        <Metric
          leading={<IconBadge name={isLive ? 'heart' : 'heart-outline'} tone={isLive ? 'danger' : 'text'} />}
          title={t('heartRate')}
          value={formatHeartRate(isLive ? heartRate?.bpm : null)}
          detail={lastReadingText}
        />
        <Metric
          leading={<IconBadge name={activeKcal ? 'flame' : 'flame-outline'} tone={activeKcal ? 'streak' : 'text'} />}
          title={t('calories')}
          value={formatCalories(activeKcal)}
        />
      </MetricRow>
    </Card>
  )
}
