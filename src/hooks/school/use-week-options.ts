import { useTranslation } from 'react-i18next'
import { ROTATION_WEEKS } from '@/domain/school/timetable'

/** Both weeks, which is null, then week A and week B. */
export function useWeekOptions() {
  const { t } = useTranslation('school')
  return [null, ...ROTATION_WEEKS].map(week => (
    { value: week, label: week ? t('timetable.week', { week }) : t('timetable.bothWeeks') }
  ))
}
