import type { SetRecordKind } from '@/domain/gym/set-records'
import type { SetEntry, WorkoutExercise } from '@/domain/gym/workout'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FieldError } from '@/components/form/field'
import { Checkbox } from '@/components/ui/checkbox'
import { Icon } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/config/tokens'
import { WEIGHT_SIGN_BY_METRIC_KIND } from '@/domain/gym/set-format'
import { findSetRecordKind } from '@/domain/gym/set-records'
import { findMatchingSet, getRoundIndex, isSetDone } from '@/domain/gym/workout'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useSetRow } from '@/hooks/gym/use-set-row'
import { useFontScale } from '@/hooks/use-font-scale'
import { useFormatters } from '@/hooks/use-formatters'
import { useSetting } from '@/hooks/use-settings'
import { useTheme } from '@/hooks/use-theme'
import { SetInput } from './set-input'

const COLOR_BY_SET_TYPE = { 'normal': 'text', 'warm-up': 'streak', 'drop': 'accent', 'failure': 'danger' } as const

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.md },
  edgeColumn: { width: MIN_TOUCH_SIZE },
  badge: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  previousColumn: { flex: 1.35 },
  inputColumn: { flex: 1 },
  recordText: { flexShrink: 1 },
})

export function SetColumnLabels({ exercise }: { exercise: WorkoutExercise }) {
  const { t } = useTranslation('gym')
  const weightUnit = useSetting('weightUnit')
  const { isLargeText } = useFontScale()
  const columns = compact([
    { label: t('set.column'), style: styles.edgeColumn },
    !isLargeText && { label: t('set.previous'), style: styles.previousColumn },
    { label: WEIGHT_SIGN_BY_METRIC_KIND[exercise.setMetricKind] + weightUnit, style: styles.inputColumn },
    { label: t(exercise.setMetricKind === 'duration' ? 'set.seconds' : 'set.reps'), style: styles.inputColumn },
    { label: '', style: styles.edgeColumn },
  ])
  return (
    <Row aria-hidden gap="xs" style={styles.row}>
      {columns.map(({ label, style }) => (
        <Text key={label} variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered style={style}>
          {label}
        </Text>
      ))}
    </Row>
  )
}

function RecordLabel({ kind }: { kind: SetRecordKind }) {
  const { t } = useTranslation('gym')
  return (
    <Row accessible aria-label={t('set.newRecord', { name: t(`recordKinds.${kind}`) })} gap="xs" justify="center">
      <Icon name="trophy" size={14} color="streak" />
      <Text variant="caption" style={styles.recordText}>{t(`set.recordLabels.${kind}`)}</Text>
    </Row>
  )
}

interface SetRowProps {
  workoutId: string
  exercise: WorkoutExercise
  set: SetEntry
  onShowOptions: () => void
}

export function SetRow({ workoutId, exercise, set, onShowOptions }: SetRowProps) {
  const { t } = useTranslation('gym')
  const { colors } = useTheme()
  const { formatNumber } = useFormatters()
  const { formatSet, formatSetBadge } = useGymFormatters()
  const { weightField, countField, setIsDone } = useSetRow(workoutId, exercise, set)
  const previousSet = findMatchingSet(exercise.sets, set, exercise.previousSets)
  const previousText = previousSet && formatSet(previousSet, exercise.setMetricKind)
  const { isLargeText } = useFontScale()
  const isDone = isSetDone(set)
  const recordKind = isDone ? findSetRecordKind(exercise, set) : undefined
  const name = t(set.setType === 'warm-up' ? 'set.warmUpName' : 'set.name', {
    exerciseName: exercise.name,
    number: getRoundIndex(exercise.sets, set) + 1,
  })

  return (
    <Column>
      <Row gap="xs" style={[styles.row, isDone && { backgroundColor: colors.successTint }]}>
        <Touchable
          aria-label={t('actions.optionsFor', { name })}
          style={[styles.edgeColumn, styles.badge]}
          onPress={onShowOptions}
        >
          <Text variant="bodyBold" color={COLOR_BY_SET_TYPE[set.setType]} isCentered>
            {formatSetBadge(exercise.sets, set)}
          </Text>
          {set.rpe !== null && (
            <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} isCentered>
              {`@${formatNumber(set.rpe)}`}
            </Text>
          )}
        </Touchable>
        {!isLargeText && (
          <Column style={styles.previousColumn}>
            {recordKind
              ? <RecordLabel kind={recordKind} />
              : <Text variant="caption" color="textSecondary" isCentered>{previousText ?? '—'}</Text>}
          </Column>
        )}
        <SetInput
          label={`${name}, ${t('set.weight')}`}
          inputMode="decimal"
          placeholder="0"
          isDone={isDone}
          {...weightField.inputProps}
        />
        <SetInput
          label={`${name}, ${t(exercise.setMetricKind === 'duration' ? 'set.seconds' : 'set.reps')}`}
          inputMode="numeric"
          isDone={isDone}
          {...countField.inputProps}
        />
        <Checkbox label={name} isChecked={isDone} onChange={setIsDone} />
      </Row>
      {isLargeText && previousText && (
        <Text variant="caption" color="textSecondary" isCentered>{`${t('set.previous')}: ${previousText}`}</Text>
      )}
      {isLargeText && recordKind && <RecordLabel kind={recordKind} />}
      <FieldError message={weightField.errorMessage ?? countField.errorMessage} />
    </Column>
  )
}
