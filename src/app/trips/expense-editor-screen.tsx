import type { Expense } from '@contracts/trips'
import type { ScreenProps } from '@/config/routes'
import type { Trip } from '@/domain/trips/trip'
import { EXPENSE_CATEGORIES } from '@contracts/trips'
import { useState } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SelectField, SwitchField } from '@/components/form/choice-fields'
import { DateField } from '@/components/form/date-fields'
import { FormScreen } from '@/components/form/form-screen'
import { TextField } from '@/components/form/text-field'
import { AmountFields } from '@/components/trips/amount-fields'
import { SplitFields } from '@/components/trips/split-fields'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { QueryScreen } from '@/components/ui/query-state'
import { isRefund } from '@/domain/trips/expense-form'
import { useExpenseQuery, useTripQuery } from '@/hooks/queries/trips'
import { useExpenseForm } from '@/hooks/trips/use-expense-form'

function ExpenseForm({ trip, expense, onDeleted }: { trip: Trip, expense?: Expense, onDeleted?: () => void }) {
  const { t } = useTranslation('trips')
  const { form, memberOptions, isDeletedElsewhere, saveDraft, requestDeletion } = useExpenseForm(trip, 'expense', expense)
  const isRefunded = useWatch({ control: form.control, compute: isRefund })
  const payerLabel = t(isRefunded ? 'expense.refundReceiver' : 'expense.payer')
  const categoryOptions = EXPENSE_CATEGORIES.map(value => ({ value, label: t(`categories.${value}`) }))
  return (
    <FormScreen
      title={t(expense ? 'expense.edit' : 'expense.new')}
      form={form}
      onSubmit={saveDraft}
      onDelete={expense && (() => requestDeletion(onDeleted))}
    >
      {isDeletedElsewhere && <Notice tone="streak" message={t('expense.deletedElsewhere')} />}
      <Card>
        <TextField
          control={form.control}
          name="description"
          label={t('expense.description')}
          placeholder={t('expense.descriptionExample')}
          autoFocus={!expense}
        />
        <Column>
          <AmountFields control={form.control} />
          <SelectField control={form.control} name="payerId" label={payerLabel} options={memberOptions} />
          <DateField control={form.control} name="date" label={t('expense.date')} />
          <SelectField control={form.control} name="category" label={t('expense.category')} options={categoryOptions} />
          <SwitchField control={form.control} name="isRefund" label={t('expense.refund')} />
        </Column>
      </Card>
      <SplitFields control={form.control} members={trip.members} />
    </FormScreen>
  )
}

function ExistingExpenseForm({ trip, expenseId }: { trip: Trip, expenseId: string }) {
  const { t } = useTranslation('trips')
  const query = useExpenseQuery(trip.id, expenseId)
  // The form outlives a deletion by someone else. null is a deletion from this form, which closes the screen.
  const [openedExpense, setOpenedExpense] = useState<Expense | null>()
  if (openedExpense === undefined && query.data !== undefined && !query.isFetching)
    setOpenedExpense(query.data)
  return (
    <QueryScreen title={t('expense.edit')} query={{ ...query, data: openedExpense }}>
      {expense => <ExpenseForm trip={trip} expense={expense} onDeleted={() => setOpenedExpense(null)} />}
    </QueryScreen>
  )
}

export function ExpenseEditorScreen({ route }: ScreenProps<'ExpenseEditor'>) {
  const { tripId, expenseId } = route.params
  const { t } = useTranslation('trips')
  const query = useTripQuery(tripId)
  return (
    <QueryScreen title={t(expenseId ? 'expense.edit' : 'expense.new')} query={query}>
      {trip => expenseId ? <ExistingExpenseForm trip={trip} expenseId={expenseId} /> : <ExpenseForm trip={trip} />}
    </QueryScreen>
  )
}
