import type { Measurement, MeasurementKind } from '@/domain/measurements/measurement'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { DateField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { NumberField } from '@/components/form/text-field'
import { convertToUnit } from '@/domain/measurements/measurement'
import { useMeasurementUnit } from '@/hooks/measurements/use-measurement-unit'
import { useDeleteMeasurementMutation, useSaveMeasurementsMutation } from '@/hooks/queries/measurements'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'

interface MeasurementSheetProps {
  kind: MeasurementKind
  /** The entry to edit. Without it, the sheet adds one. */
  measurement?: Measurement
  onClose: () => void
}

export function MeasurementSheet({ kind, measurement, onClose }: MeasurementSheetProps) {
  const { t } = useTranslation('measurements')
  const { generateId } = useServices()
  const { confirmDelete } = useConfirmations()
  const { requiredNumber, formatNumberInput } = useFieldSchemas()
  const { unit, formatMeasurement } = useMeasurementUnit(kind)
  const todayDate = useTodayDate()
  const saveMeasurementsMutation = useSaveMeasurementsMutation()
  const deleteMeasurementMutation = useDeleteMeasurementMutation()
  const initialAmount = measurement ? convertToUnit(measurement.value, unit) : null
  const schema = z.object({ amount: requiredNumber(unit.inputRange), date: z.string() })
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { amount: formatNumberInput(initialAmount), date: measurement?.date ?? todayDate },
  })

  function saveMeasurement({ amount, date }: z.output<typeof schema>) {
    // An unchanged amount keeps its unrounded value.
    const value = measurement && amount === initialAmount ? measurement.value : amount * unit.factor
    return saveMeasurementsMutation.mutateAsync([{ id: measurement?.id ?? generateId(), kind, date, value }])
  }

  async function requestDeletion({ id, value }: Measurement) {
    if (await confirmDelete(formatMeasurement(value)))
      deleteMeasurementMutation.mutate(id, { onSuccess: onClose })
  }

  return (
    <FormSheet
      title={t(`kinds.${kind}`)}
      form={form}
      onSubmit={saveMeasurement}
      onDelete={measurement && (() => requestDeletion(measurement))}
      onClose={onClose}
    >
      <NumberField control={form.control} name="amount" label={`${t(`kinds.${kind}`)} (${unit.symbol})`} autoFocus />
      <DateField control={form.control} name="date" label={t('date')} maxDate={todayDate} />
    </FormSheet>
  )
}
