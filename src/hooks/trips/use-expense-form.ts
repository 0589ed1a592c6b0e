import type { Expense } from '@contracts/trips'
import type { ExpenseFormValues } from '@/domain/trips/expense-form'
import type { ExpenseDraft, SuggestedTransfer, Trip } from '@/domain/trips/trip'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { createExpenseSchema, toExpenseFormValues, toTransferFormValues } from '@/domain/trips/expense-form'
import { getDefaultPayerId } from '@/domain/trips/trip'
import { useDeleteExpenseMutation, useExpenseQuery, useMarkTransferPaidMutation, useSaveExpenseMutation } from '@/hooks/queries/trips'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useServices } from '@/hooks/use-services'

/** The form of the expense screen and the repayment sheet. `expense` is as it was when the form opened. */
export function useExpenseForm(trip: Trip, kind: Expense['kind'], expense?: Expense, transfer?: SuggestedTransfer) {
  const { t } = useTranslation('trips')
  const { generateId, deviceLocale } = useServices()
  const { confirmDelete } = useConfirmations()
  const fieldSchemas = useFieldSchemas()
  const todayDate = useTodayDate()
  const saveExpenseMutation = useSaveExpenseMutation()
  const markTransferPaidMutation = useMarkTransferPaidMutation()
  const deleteExpenseMutation = useDeleteExpenseMutation()

  function createInitialValues(): ExpenseFormValues {
    const memberIds = trip.members.map(member => member.id)
    const payerId = getDefaultPayerId(trip)
    return {
      id: generateId(),
      description: '',
      amount: '',
      isRefund: false,
      category: 'other',
      splitMode: 'equal',
      exact: {},
      weighted: Object.fromEntries(memberIds.map(memberId => [memberId, '1'])),
      currencyCode: trip.lastExpense?.currencyCode ?? deviceLocale.currencyCode,
      date: todayDate,
      payerId,
      participantIds: kind === 'expense' ? memberIds : memberIds.filter(memberId => memberId !== payerId).slice(0, 1),
      ...transfer && toTransferFormValues(transfer, fieldSchemas),
    }
  }

  const [defaultValues] = useState((): ExpenseFormValues => {
    const values = expense ? toExpenseFormValues(expense, fieldSchemas) : createInitialValues()
    const blankTexts = Object.fromEntries(trip.members.map(member => [member.id, '']))
    return { ...values, exact: { ...blankTexts, ...values.exact }, weighted: { ...blankTexts, ...values.weighted } }
  })
  const form = useForm({ resolver: zodResolver(createExpenseSchema(fieldSchemas, kind)), defaultValues })
  const { data: storedExpense } = useExpenseQuery(trip.id, defaultValues.id)
  const isDeletedElsewhere = expense !== undefined && storedExpense === null && deleteExpenseMutation.isIdle

  async function saveDraft(draft: ExpenseDraft) {
    if (transfer)
      await markTransferPaidMutation.mutateAsync({ tripId: trip.id, draft, transfer })
    else if (!expense || isDeletedElsewhere)
      await saveExpenseMutation.mutateAsync({ tripId: trip.id, draft })
    else
      await saveExpenseMutation.mutateAsync({ tripId: trip.id, draft, original: expense })
  }

  async function requestDeletion(onDeleted?: () => void) {
    if (await confirmDelete(defaultValues.description || t('repayment.title'), t('expense.deleteMessage')))
      deleteExpenseMutation.mutate({ tripId: trip.id, expenseId: defaultValues.id }, { onSuccess: onDeleted })
  }

  return {
    form,
    memberOptions: trip.members.map(member => ({ value: member.id, label: member.name })),
    isDeletedElsewhere,
    saveDraft,
    requestDeletion,
  }
}
