import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from './field'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Row } from '@/components/ui/layout'
import { Touchable } from '@/components/ui/touchable'
import { MIN_TOUCH_SIZE, RADIUS, SWATCH_NAMES } from '@/config/tokens'
import { useTheme } from '@/hooks/use-theme'
import { FieldLayout } from './field'

const styles = StyleSheet.create({
  swatch: {
    flexGrow: 1,
    flexBasis: '20%',
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.md,
  },
})

/** The field's value is a `SwatchName`. */
export function SwatchField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { t } = useTranslation()
  const { swatches } = useTheme()
  const { field } = useController(props)
  return (
    <FieldLayout label={props.label} isStacked>
      <Row role="radiogroup" isWrapping>
        {SWATCH_NAMES.map(swatchName => (
          <Touchable
            key={swatchName}
            role="radio"
            aria-label={t(`swatches.${swatchName}`)}
            aria-checked={field.value === swatchName}
            style={[styles.swatch, { backgroundColor: swatches[swatchName] }]}
            onPress={() => field.onChange(swatchName)}
          >
            {field.value === swatchName && <Icon name="checkmark" color="textInverse" />}
          </Touchable>
        ))}
      </Row>
    </FieldLayout>
  )
}
