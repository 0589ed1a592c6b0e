import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { CheckRow } from '@/components/ui/check-row'
import { Column } from '@/components/ui/layout'
import { QueryState } from '@/components/ui/query-state'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import { useCalendarChoicesQuery, useSetCalendarShownMutation } from '@/hooks/queries/device-calendars'
import { usePermissionAction } from '@/hooks/use-permission-action'

export function DeviceCalendarsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('agenda')
  const permissionAction = usePermissionAction('deviceCalendars')
  const query = useCalendarChoicesQuery()
  const setCalendarShownMutation = useSetCalendarShownMutation()

  return (
    <Sheet title={t('calendars.title')} onClose={onClose}>
      <Text color="textSecondary">{t('calendars.explanation')}</Text>
      <QueryState query={query}>
        {choices => (
          <Column>
            {choices.length === 0 && !permissionAction && <Text>{t('calendars.empty')}</Text>}
            {choices.map(choice => (
              <CheckRow
                key={choice.id}
                title={choice.title}
                detail={choice.accountName === choice.title ? '' : choice.accountName}
                isChecked={choice.isShown}
                isSelection
                onChange={isShown => setCalendarShownMutation.mutate({ ...choice, isShown })}
              />
            ))}
          </Column>
        )}
      </QueryState>
      {permissionAction && <Button {...permissionAction} />}
    </Sheet>
  )
}
