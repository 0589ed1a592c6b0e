import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FieldLayout } from '@/components/form/field'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, RADIUS } from '@/config/tokens'
import { HABIT_ICONS } from '@/domain/habits/habit'
import { useTheme } from '@/hooks/use-theme'

const styles = StyleSheet.create({
  grid: { gap: 0 },
  option: { width: '16.6%', height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.md },
})

/** Pressing the selected icon clears the field to null. */
export function HabitIconField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation('habits')
  const { colors } = useTheme()
  const { field: { value, onChange } } = useController(props)
  return (
    <FieldLayout label={props.label} isStacked>
      <Row role="radiogroup" isWrapping style={styles.grid}>
        {HABIT_ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`icons.${icon}`)}
            aria-checked={icon === value}
            style={[styles.option, icon === value && { backgroundColor: colors.text }]}
            onPress={() => onChange(icon === value ? null : icon)}
          >
            <Icon name={icon} color={icon === value ? 'textInverse' : 'textSecondary'} />
          </Touchable>
        ))}
      </Row>
    </FieldLayout>
  )
}
