import { difference } from 'es-toolkit/array/difference'
import { xor } from 'es-toolkit/array/xor'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FieldLayout } from '@/components/form/field'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { Column, Row } from '@/components/ui/layout'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { BAR_WEIGHTS, computePlateLoading, PLATE_WEIGHTS } from '@/domain/gym/plates'
import { convertFromKg } from '@/domain/units'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting, useUpdateSettings } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'

const MIN_PLATE_HEIGHT = 22
const MAX_PLATE_HEIGHT = 64

const styles = StyleSheet.create({
  sleeve: { height: MAX_PLATE_HEIGHT, gap: 2, overflow: 'hidden' },
  bar: { width: 48, height: 8, borderRadius: 4 },
  plate: { width: 12, borderRadius: 4 },
})

function SleeveDrawing({ plates, maxPlateWeight }: { plates: number[], maxPlateWeight: number }) {
  const { colors } = useTheme()
  const barStyle = [styles.bar, { backgroundColor: colors.outline }]
  return (
    <Row aria-hidden justify="center" style={styles.sleeve}>
      <View style={barStyle} />
      {plates.map((plateWeight, plateIndex) => {
        const height = MIN_PLATE_HEIGHT + (MAX_PLATE_HEIGHT - MIN_PLATE_HEIGHT) * plateWeight / maxPlateWeight
        return <View key={plateIndex} style={[styles.plate, { height, backgroundColor: colors.accent }]} />
      })}
      <View style={barStyle} />
    </Row>
  )
}

export function PlateCalculator({ weightKg }: { weightKg: number | null }) {
  const { t } = useTranslation('gym')
  const { formatNumber } = useFormatters()
  const unit = useSetting('weightUnit')
  const missingPlateWeights = useSetting('missingPlateWeights')
  const updateSettings = useUpdateSettings()
  const [barWeight, setBarWeight] = useState<number>(BAR_WEIGHTS[unit][0])
  const totalWeight = weightKg === null ? barWeight : convertFromKg(weightKg, unit)
  const availablePlateWeights = difference(PLATE_WEIGHTS[unit], missingPlateWeights)
  const { plates, remainder } = computePlateLoading(totalWeight, barWeight, availablePlateWeights)
  const formatUnitWeight = (weight: number) => `${formatNumber(Math.abs(weight))} ${unit}`
  const platesText = plates.map(plateWeight => formatNumber(plateWeight)).join(' + ')

  return (
    <>
      <FieldLayout label={t('plates.title')} isStacked>
        <Column gap="sm">
          <SleeveDrawing plates={plates} maxPlateWeight={Math.max(...PLATE_WEIGHTS[unit])} />
          <Text variant="bodyBold" isCentered>
            {plates.length === 0 ? t('plates.emptyBar') : t('plates.perSide', { plates: `${platesText} ${unit}` })}
          </Text>
          {remainder !== 0 && (
            <Text variant="small" color="textSecondary" isCentered>
              {t(remainder > 0 ? 'plates.remainder' : 'plates.barTooHeavy', { weight: formatUnitWeight(remainder) })}
            </Text>
          )}
          <SegmentedControl<number>
            label={t('plates.barWeight')}
            options={BAR_WEIGHTS[unit].map(value => (
              { value, label: t('plates.bar', { weight: formatUnitWeight(value) }) }
            ))}
            value={barWeight}
            onChange={setBarWeight}
          />
        </Column>
      </FieldLayout>
      <FieldLayout label={t('plates.available')} isStacked>
        <ChipGroup>
          {PLATE_WEIGHTS[unit].map(plateWeight => (
            <Chip
              key={plateWeight}
              role="checkbox"
              label={formatNumber(plateWeight)}
              accessibilityLabel={formatUnitWeight(plateWeight)}
              isSelected={availablePlateWeights.includes(plateWeight)}
              onPress={() => updateSettings({ missingPlateWeights: xor(missingPlateWeights, [plateWeight]) })}
            />
          ))}
        </ChipGroup>
      </FieldLayout>
    </>
  )
}
