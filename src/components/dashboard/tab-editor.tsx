import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { SelectRow } from '@/components/ui/select-row'
import { TAB_AREAS } from '@/domain/dashboard/layout'
import { assignTabArea } from '@/domain/dashboard/tabs'
import { useUpdateSettings } from '@/hooks/use-settings'
import { useTabAreas, useVisibleItems } from '@/hooks/use-visible-items'
import { CardMessage } from './dashboard-card'

/** Chooses the three tabs between Home and More. */
export function TabEditor() {
  const { t } = useTranslation('dashboard')
  const updateSettings = useUpdateSettings()
  const areas = useTabAreas()
  const options = useVisibleItems(TAB_AREAS).map(value => ({ value, label: t(`areas.${value}`) }))
  return (
    <>
      <Card isList>
        {areas.map((area, tabIndex) => (
          <SelectRow
            key={tabIndex}
            label={t('editor.tabPosition', { position: tabIndex + 2 })}
            options={options}
            value={area}
            onChange={chosenArea => updateSettings({ tabAreas: assignTabArea(areas, tabIndex, chosenArea) })}
          />
        ))}
      </Card>
      <CardMessage>{t('editor.tabsHint')}</CardMessage>
    </>
  )
}
