import type { CardioSegment } from '@/domain/cardio/cardio-session'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SelectField } from '@/components/form/choice-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { useCardioFormatters } from '@/hooks/cardio/use-cardio-formatters'
import { useCardioForms } from '@/hooks/cardio/use-cardio-forms'
import { useEditCardioSegmentMutation } from '@/hooks/queries/cardio'

interface SegmentSheetProps {
  sessionId: string
  segment: CardioSegment
  segmentIndex: number
  onClose: () => void
}

/** Edits the type and distance of a segment of the active session. The timer supplies its duration. */
export function SegmentSheet({ sessionId, segment, segmentIndex, onClose }: SegmentSheetProps) {
  const { t } = useTranslation('cardio')
  const { typeOptions, distanceLabel } = useCardioFormatters()
  const { segmentSchema, toSegmentValues } = useCardioForms()
  const editCardioSegmentMutation = useEditCardioSegmentMutation()
  const form = useForm({ resolver: zodResolver(segmentSchema), defaultValues: toSegmentValues(segment) })
  return (
    <FormSheet
      title={t('segments.numbered', { number: segmentIndex + 1 })}
      form={form}
      onSubmit={({ type, distanceM }) => editCardioSegmentMutation.mutateAsync({ sessionId, segmentIndex, type, distanceM })}
      onClose={onClose}
    >
      <SelectField control={form.control} name="type" label={t('editor.type')} options={typeOptions} />
      <NumberField control={form.control} name="distance" label={distanceLabel} placeholder={t('editor.optional')} />
    </FormSheet>
  )
}
