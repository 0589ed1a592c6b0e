import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Metric, MetricRow } from '@/components/ui/metric'
import { Text } from '@/components/ui/text'
import { useHealthFormatters } from '@/hooks/health/use-health-formatters'
import { useHealthRecordQuery } from '@/hooks/queries/health'
import { usePermissionQuery } from '@/hooks/queries/permissions'

/** A finished workout's average heart rate, calories and sync state, for a card beneath a row of three metrics. */
export function HealthSummary({ workoutId }: { workoutId: string }) {
  const { t } = useTranslation('health')
  const { storeName, formatHeartRate, formatCalories } = useHealthFormatters()
  const { data: record } = useHealthRecordQuery(workoutId)
  const isGranted = usePermissionQuery('healthStore').data === 'granted'
  const isSynced = record?.syncState === 'synced'
  const isPending = record?.syncState === 'pending' && isGranted
  return (
    <>
      <MetricRow>
        <Metric title={t('averageHeartRate')} value={formatHeartRate(record?.avgHeartRateBpm)} />
        <Metric title={t('calories')} value={formatCalories(record?.activeKcal)} />
      </MetricRow>
      {(isSynced || isPending) && (
        <Row gap="xs">
          <Icon name={isSynced ? 'checkmark-circle' : 'time-outline'} size={16} color={isSynced ? 'success' : 'textSecondary'} />
          <Text variant="small" color="textSecondary" isFlexible>{t(isSynced ? 'synced' : 'pending', { storeName })}</Text>
        </Row>
      )}
    </>
  )
}
