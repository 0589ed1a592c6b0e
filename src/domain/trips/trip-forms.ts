import type { Expense } from '@contracts/trips'
import type { ExpenseDraft, SuggestedTransfer } from './trip'
import type { FieldSchemas } from '@/domain/field-schemas'
import { z } from 'zod'
import { MAX_NAME_LENGTH } from '@/config/limits'
import { createAmountSchema, toMajorUnits } from './money'
import { hasDuplicateName } from './trip'

export function createTripSchema({ requiredText, optionalText, t }: FieldSchemas) {
  return z.object({
    name: requiredText(),
    startDate: z.string().nullable(),
    endDate: z.string().nullable(),
    countryCodes: z.array(z.string()),
    members: z.array(z.object({ name: optionalText(MAX_NAME_LENGTH) })).superRefine((members, context) => {
      const names = members.map(member => member.name)
      const duplicateIndex = names.findIndex((_, index) => hasDuplicateName(names.slice(0, index + 1).filter(Boolean)))
      const message = t('members.duplicate', { ns: 'trips' })
      if (duplicateIndex !== -1)
        context.addIssue({ code: 'custom', path: [duplicateIndex, 'name'], message })
    }),
  }).refine(
    ({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate,
    { path: ['endDate'], error: t('trip.endBeforeStart', { ns: 'trips' }) },
  )
}

export type TripFormValues = z.infer<ReturnType<typeof createTripSchema>>

/** The form of an expense or a repayment. */
export function createExpenseSchema(fieldSchemas: FieldSchemas, kind: Expense['kind']) {
  const { requiredText, t } = fieldSchemas
  return z.object({
    id: z.string(),
    description: kind === 'expense' ? requiredText() : z.string(),
    amount: z.string(),
    currencyCode: z.string(),
    date: z.string(),
    payerId: z.string(),
    participantIds: z.array(z.string()).min(1, t('expense.participantsRequired', { ns: 'trips' })),
  })
    .superRefine(({ amount, currencyCode }, context) => {
      const [issue] = createAmountSchema(fieldSchemas, currencyCode).safeParse(amount).error?.issues ?? []
      if (issue)
        context.addIssue({ code: 'custom', path: ['amount'], message: issue.message })
    })
    .refine(
      ({ payerId, participantIds }) => kind === 'expense' || participantIds[0] !== payerId,
      { path: ['participantIds', 0], error: t('repayment.sameMember', { ns: 'trips' }) },
    )
    .transform(({ amount, ...values }): ExpenseDraft => ({
      ...values,
      kind,
      amountMinorUnits: createAmountSchema(fieldSchemas, values.currencyCode).parse(amount),
    }))
}

export type ExpenseFormValues = z.input<ReturnType<typeof createExpenseSchema>>

export function toTransferFormValues(transfer: SuggestedTransfer, { formatNumberInput }: FieldSchemas) {
  const { fromMemberId, toMemberId, amountMinorUnits, currencyCode } = transfer
  const amount = formatNumberInput(toMajorUnits(amountMinorUnits, currencyCode))
  return { amount, currencyCode, payerId: fromMemberId, participantIds: [toMemberId] }
}

export function toExpenseFormValues(expense: Expense, { formatNumberInput }: FieldSchemas): ExpenseFormValues {
  const { id, description, currencyCode, date, payerId } = expense
  return {
    id,
    description,
    amount: formatNumberInput(toMajorUnits(expense.amountMinorUnits, currencyCode)),
    currencyCode,
    date,
    payerId,
    participantIds: expense.shares.map(share => share.memberId),
  }
}
