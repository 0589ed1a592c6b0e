import type { Expense } from '@contracts/trips'
import type { SuggestedTransfer, Trip } from '@/domain/trips/trip'
import { useTranslation } from 'react-i18next'
import { SelectField } from '@/components/form/choice-fields'
import { DateField } from '@/components/form/date-fields'
import { FormSheet } from '@/components/form/form-sheet'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { useExpenseForm } from '@/hooks/trips/use-expense-form'
import { AmountFields } from './amount-fields'

interface RepaymentSheetProps {
  trip: Trip
  /** The stored repayment to edit. */
  repayment?: Expense
  /** Fills in a new repayment. */
  transfer?: SuggestedTransfer
  onClose: () => void
}

export function RepaymentSheet({ trip, repayment, transfer, onClose }: RepaymentSheetProps) {
  const { t } = useTranslation('trips')
  const expenseForm = useExpenseForm(trip, 'repayment', repayment, transfer)
  const { form, memberOptions, isDeletedElsewhere, saveDraft, requestDeletion } = expenseForm
  return (
    <FormSheet
      title={t('repayment.title')}
      form={form}
      onSubmit={saveDraft}
      onDelete={repayment && (() => requestDeletion(onClose))}
      onClose={onClose}
    >
      {isDeletedElsewhere && <Notice tone="streak" message={t('expense.deletedElsewhere')} />}
      <Column>
        <SelectField control={form.control} name="payerId" label={t('repayment.from')} options={memberOptions} />
        <SelectField control={form.control} name="participantIds.0" label={t('repayment.to')} options={memberOptions} />
        <AmountFields control={form.control} />
        <DateField control={form.control} name="date" label={t('expense.date')} />
      </Column>
    </FormSheet>
  )
}
