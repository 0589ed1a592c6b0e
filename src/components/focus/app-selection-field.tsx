import type { Control } from 'react-hook-form'
import type { AppGroupFormOutput, AppGroupFormValues } from '@/domain/focus/app-group-form'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldError } from '@/components/form/field'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { useServices } from '@/hooks/use-services'
import { showErrorToast } from '@/lib/toast'
import { AppListSheet } from './app-list-sheet'

export function AppSelectionField({ control }: { control: Control<AppGroupFormValues, unknown, AppGroupFormOutput> }) {
  const { t } = useTranslation('focus')
  const { appPicker } = useServices().screenTime
  const { field: { value: appTokens, onChange }, fieldState } = useController({ control, name: 'appTokens' })
  const [isListOpen, setIsListOpen] = useState(false)

  async function openPicker() {
    if (appPicker.kind === 'list')
      return setIsListOpen(true)
    const labels = { title: t('editor.chooseApps'), doneLabel: t('actions.done'), cancelLabel: t('actions.cancel') }
    onChange(await appPicker.pickApps({ appTokens, ...labels }) ?? appTokens)
  }

  return (
    <Column gap="xs">
      <Card isList>
        <ListRow
          icon="apps-outline"
          title={t('editor.chooseApps')}
          value={appTokens.length > 0 ? t('editor.appCount', { count: appTokens.length }) : undefined}
          hasChevron
          onPress={() => openPicker().catch(showErrorToast)}
        />
      </Card>
      <FieldError message={fieldState.error?.message} />
      {appPicker.kind === 'system' && <Text variant="small" color="textSecondary">{t('editor.notificationNote')}</Text>}
      {isListOpen && appPicker.kind === 'list' && (
        <AppListSheet
          listApps={appPicker.listApps}
          appTokens={appTokens}
          onChange={onChange}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Column>
  )
}
