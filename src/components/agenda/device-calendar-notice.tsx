import type { DateRange } from '@/domain/date'
import { useTranslation } from 'react-i18next'
import { SectionLoadError } from '@/components/ui/load-error'
import { Notice } from '@/components/ui/notice'
import { useDeviceItemsQuery } from '@/hooks/queries/device-calendars'
import { usePermissionAction } from '@/hooks/use-permission-action'

function PermissionNotice() {
  const { t } = useTranslation('agenda')
  const action = usePermissionAction('deviceCalendars')
  return action && <Notice icon="calendar-outline" message={t('calendars.accessOff')} action={action} />
}

/** Explains why the chosen calendars of the phone are missing from `dateRange`. Renders nothing when they are not. */
export function DeviceCalendarNotice({ dateRange }: { dateRange: DateRange }) {
  const { t } = useTranslation('agenda')
  const { data: items, error } = useDeviceItemsQuery(dateRange)

  if (error)
    return <SectionLoadError message={t('calendars.readFailed')} />
  return items === null && <PermissionNotice />
}
