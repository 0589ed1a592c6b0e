import { useTranslation } from 'react-i18next'
import { EQUIPMENT_TYPES, MUSCLES, SET_METRIC_KINDS } from '@/domain/gym/exercise'

export function useExerciseOptions() {
  const { t } = useTranslation('gym')
  return {
    muscleOptions: MUSCLES.map(value => ({ value, label: t(`muscles.${value}`) })),
    equipmentOptions: EQUIPMENT_TYPES.map(value => ({ value, label: t(`equipment.${value}`) })),
    metricKindOptions: SET_METRIC_KINDS.map(value => ({ value, label: t(`metricKinds.${value}`) })),
  }
}
