import type { Control } from 'react-hook-form'
import type { RoutineFormOutput, RoutineFormValues } from '@/domain/gym/routine-form'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { NumberField } from '@/components/form/text-field'
import { SupersetLabel } from '@/components/gym/superset-label'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { getDefaultIncrement } from '@/domain/gym/progression'
import { useFontScale } from '@/hooks/use-font-scale'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'

interface RoutineItemCardProps {
  control: Control<RoutineFormValues, unknown, RoutineFormOutput>
  item: RoutineFormValues['items'][number]
  itemIndex: number
  supersetLetter: string | null
  onShowMenu: () => void
}

type TargetName = 'setCount' | 'reps' | 'maxReps' | 'restSec' | 'warmUpCount' | 'warmUpRestSec' | 'increment'

const MIN_TARGET_WIDTH = 66

export function RoutineItemCard({ control, item, itemIndex, supersetLetter, onShowMenu }: RoutineItemCardProps) {
  const { t } = useTranslation('gym')
  const { fontScale } = useFontScale()
  const { formatNumber } = useFormatters()
  const weightUnit = useSetting('weightUnit')
  const [isExpanded, setIsExpanded] = useState(item.warmUpCount !== '' || item.increment !== '')
  const name = item.exerciseName
  const getFieldProps = (targetName: TargetName, label: string) =>
    ({ control, label, 'name': `items.${itemIndex}.${targetName}` as const, 'aria-label': `${name}, ${label}` })
  const mainFields = [
    getFieldProps('setCount', t('routine.sets')),
    getFieldProps('reps', t(item.setMetricKind === 'duration' ? 'set.seconds' : 'set.reps')),
    getFieldProps('maxReps', t('routine.maxReps')),
    getFieldProps('restSec', t('routine.restSec')),
  ]

  return (
    <Card style={{ paddingTop: SPACING.sm, paddingBottom: isExpanded ? SPACING.lg : SPACING.xs, gap: SPACING.xs }}>
      <Row>
        <Column isFlexible>
          <Text variant="bodyBold">{name}</Text>
          <SupersetLabel letter={supersetLetter} />
        </Column>
        <IconButton icon="ellipsis-horizontal" label={t('actions.optionsFor', { name })} onPress={onShowMenu} />
      </Row>
      <Row align="flex-start" gap="xs" isWrapping>
        {mainFields.map(fieldProps => (
          <Column key={fieldProps.label} style={{ flexGrow: 1, flexBasis: MIN_TARGET_WIDTH * fontScale }}>
            <NumberField {...fieldProps} isInteger isStacked style={{ textAlign: 'center' }} />
          </Column>
        ))}
      </Row>
      {!isExpanded && (
        <Button
          label={t('routine.moreTargets')}
          accessibilityLabel={`${name}, ${t('routine.moreTargets')}`}
          variant="ghost"
          isCompact
          onPress={() => setIsExpanded(true)}
        />
      )}
      {isExpanded && (
        <Column gap="xs" style={{ paddingTop: SPACING.sm }}>
          <NumberField {...getFieldProps('warmUpCount', t('routine.warmUpSets'))} isInteger />
          <NumberField {...getFieldProps('warmUpRestSec', t('routine.warmUpRestSec'))} isInteger />
          <NumberField
            {...getFieldProps('increment', t('routine.increment', { unit: weightUnit }))}
            placeholder={formatNumber(getDefaultIncrement(item.equipment, weightUnit))}
          />
        </Column>
      )}
    </Card>
  )
}
