import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Row } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { isExportDue } from '@/domain/settings/settings'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useClockValue } from '@/hooks/use-clock'
import { useServices } from '@/hooks/use-services'
import { useSetting, useUpdateSettings } from '@/hooks/use-settings'

export function ExportSuggestion() {
  const { t } = useTranslation('dashboard')
  const navigation = useAppNavigation()
  const { clock } = useServices()
  const updateSettings = useUpdateSettings()
  const lastExportAt = useSetting('lastExportAt')
  const exportSuggestionResetAt = useSetting('exportSuggestionResetAt')
  const isDue = useClockValue(now => isExportDue({ lastExportAt, exportSuggestionResetAt }, now))
  return isDue && (
    <Card>
      <ListRow icon="shield-outline" title={t('exportSuggestion.title')} subtitle={t('exportSuggestion.message')} />
      <Row isWrapping>
        <Button
          label={t('exportSuggestion.dismiss')}
          variant="secondary"
          isCompact
          onPress={() => updateSettings({ exportSuggestionResetAt: clock.getNow() })}
        />
        <Button label={t('exportSuggestion.action')} isCompact isFlexible onPress={() => navigation.navigate('Export')} />
      </Row>
    </Card>
  )
}
