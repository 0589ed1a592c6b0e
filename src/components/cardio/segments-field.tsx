import type { Control } from 'react-hook-form'
import type { CardioFormOutput, CardioFormValues } from '@/domain/cardio/cardio-form'
import { useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SelectField } from '@/components/form/choice-fields'
import { NumberField } from '@/components/form/text-field'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { MAX_SEGMENT_COUNT } from '@/domain/cardio/cardio-session'
import { useCardioFormatters } from '@/hooks/cardio/use-cardio-formatters'

interface SegmentsFieldProps {
  control: Control<CardioFormValues, unknown, CardioFormOutput>
  emptySegment: CardioFormValues['segments'][number]
}

export function SegmentsField({ control, emptySegment }: SegmentsFieldProps) {
  const { t } = useTranslation('cardio')
  const { typeOptions, distanceLabel } = useCardioFormatters()
  const { fields, append, remove } = useFieldArray({ control, name: 'segments' })
  return (
    <>
      {fields.map(({ id }, index) => {
        const path = `segments.${index}` as const
        const name = t('segments.numbered', { number: index + 1 })
        return (
          <Card key={id}>
            <Row>
              <Column isFlexible>
                <SelectField control={control} name={`${path}.type`} label={name} options={typeOptions} />
              </Column>
              {fields.length > 1 && (
                <IconButton icon="trash-outline" label={t('actions.removeNamed', { name })} onPress={() => remove(index)} />
              )}
            </Row>
            <NumberField control={control} name={`${path}.minutes`} label={t('editor.minutes')} placeholder="0" isInteger />
            <NumberField control={control} name={`${path}.seconds`} label={t('editor.seconds')} placeholder="0" isInteger />
            <NumberField control={control} name={`${path}.distance`} label={distanceLabel} placeholder={t('editor.optional')} />
          </Card>
        )
      })}
      <Button
        icon="add"
        label={t('segments.add')}
        variant="secondary"
        isDisabled={fields.length >= MAX_SEGMENT_COUNT}
        onPress={() => append(emptySegment, { shouldFocus: false })}
      />
    </>
  )
}
