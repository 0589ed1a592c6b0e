import type { Expense, MemberAmount } from '@contracts/trips'
import type { ExpenseDraft, SplitMode, SuggestedTransfer } from './trip'
import type { FieldSchemas } from '@/domain/field-schemas'
import { EXPENSE_CATEGORIES, MAX_SHARE_WEIGHT } from '@contracts/trips'
import { sum } from 'es-toolkit/math/sum'
import { pick } from 'es-toolkit/object/pick'
import { z } from 'zod'
import { MINUS_SIGN } from '@/domain/number'
import { createAmountSchema, toMajorUnits } from './money'
import { SPLIT_MODES } from './trip'

const WEIGHT_RULE = { min: 0, max: MAX_SHARE_WEIGHT, isInteger: true }

/** The input of an expense or a repayment. */
export interface ExpenseFormValues
  extends Pick<Expense, 'id' | 'description' | 'currencyCode' | 'date' | 'payerId' | 'category'> {
  amount: string
  isRefund: boolean
  splitMode: SplitMode
  /** Each split mode has its own input, so that switching between them loses nothing. */
  participantIds: string[]
  exact: Record<string, string | undefined>
  weighted: Record<string, string | undefined>
}

/** A typed minus sign also makes a refund. */
export function isRefund({ amount, isRefund }: Pick<ExpenseFormValues, 'amount' | 'isRefund'>): boolean {
  return isRefund || MINUS_SIGN.test(amount)
}

/** Parses the amount without its sign. */
export function parseAmount({ amount, currencyCode }: ExpenseFormValues, fieldSchemas: FieldSchemas) {
  return createAmountSchema(fieldSchemas, currencyCode).safeParse(amount.replace(MINUS_SIGN, ''))
}

/** Parses the members' fields of the selected split mode. A blank field or 0 leaves its member out. */
export function parseSplitValues(values: ExpenseFormValues, fieldSchemas: FieldSchemas) {
  const { splitMode, currencyCode } = values
  const schema = splitMode === 'exact'
    ? createAmountSchema(fieldSchemas, currencyCode, 0)
    : fieldSchemas.requiredNumber(WEIGHT_RULE)
  const splitValues: Record<string, number> = {}
  const issues: { path: string[], message: string }[] = []
  for (const [memberId, text] of Object.entries(splitMode === 'equal' ? {} : values[splitMode])) {
    const { data, error } = schema.safeParse(text?.trim() || '0')
    if (error)
      issues.push({ path: [splitMode, memberId], message: error.issues[0]!.message })
    else if (data > 0)
      splitValues[memberId] = data
  }
  const participantIds = splitMode === 'equal' ? values.participantIds : Object.keys(splitValues)
  return { splitValues, participantIds, issues }
}

function listMoneyIssues(values: ExpenseFormValues, fieldSchemas: FieldSchemas) {
  const { t } = fieldSchemas
  const { data: amountMinorUnits, error } = parseAmount(values, fieldSchemas)
  const { splitValues, participantIds, issues } = parseSplitValues(values, fieldSchemas)
  if (error)
    issues.push({ path: ['amount'], message: error.issues[0]!.message })
  if (participantIds.length === 0)
    issues.push({ path: ['participantIds'], message: t('expense.participantsRequired', { ns: 'trips' }) })
  if (issues.length === 0 && values.splitMode === 'exact' && sum(Object.values(splitValues)) !== amountMinorUnits)
    issues.push({ path: ['participantIds'], message: t('split.mismatch', { ns: 'trips' }) })
  return issues
}

export function createExpenseSchema(fieldSchemas: FieldSchemas, kind: Expense['kind']) {
  const { requiredText, t } = fieldSchemas
  const memberTextsSchema = z.record(z.string(), z.string().optional())
  return z.object({
    id: z.string(),
    description: kind === 'expense' ? requiredText() : z.string(),
    amount: z.string(),
    isRefund: z.boolean(),
    currencyCode: z.string(),
    date: z.string(),
    payerId: z.string(),
    category: z.enum(EXPENSE_CATEGORIES),
    splitMode: z.enum(SPLIT_MODES),
    participantIds: z.array(z.string()),
    exact: memberTextsSchema,
    weighted: memberTextsSchema,
  })
    .superRefine((values, context) => {
      for (const issue of listMoneyIssues(values, fieldSchemas))
        context.addIssue({ code: 'custom', ...issue })
    })
    .refine(
      values => kind === 'expense' || !isRefund(values),
      { path: ['amount'], error: t('repayment.negative', { ns: 'trips' }) },
    )
    .refine(
      ({ payerId, participantIds }) => kind === 'expense' || participantIds[0] !== payerId,
      { path: ['participantIds', 0], error: t('repayment.sameMember', { ns: 'trips' }) },
    )
    .transform((values): ExpenseDraft => ({
      ...pick(values, ['id', 'description', 'currencyCode', 'date', 'payerId', 'category', 'splitMode']),
      ...pick(parseSplitValues(values, fieldSchemas), ['participantIds', 'splitValues']),
      kind,
      amountMinorUnits: parseAmount(values, fieldSchemas).data! * (isRefund(values) ? -1 : 1),
    }))
}

export function toTransferFormValues(transfer: SuggestedTransfer, { formatNumberInput }: FieldSchemas) {
  const { fromMemberId, toMemberId, amountMinorUnits, currencyCode } = transfer
  const amount = formatNumberInput(toMajorUnits(amountMinorUnits, currencyCode))
  return { amount, currencyCode, payerId: fromMemberId, participantIds: [toMemberId] }
}

export function toExpenseFormValues(expense: Expense, { formatNumberInput }: FieldSchemas): ExpenseFormValues {
  const { currencyCode, amountMinorUnits, split, shares } = expense
  const formatAmount = (minorUnits: number) => formatNumberInput(toMajorUnits(Math.abs(minorUnits), currencyCode))
  const mapShares = (formatShare: (share: MemberAmount) => string) =>
    Object.fromEntries(shares.map(share => [share.memberId, formatShare(share)]))
  return {
    ...pick(expense, ['id', 'description', 'currencyCode', 'date', 'payerId', 'category']),
    amount: formatAmount(amountMinorUnits),
    isRefund: amountMinorUnits < 0,
    splitMode: split.mode,
    participantIds: shares.map(share => share.memberId),
    exact: mapShares(share => split.mode === 'exact' ? formatAmount(share.amountMinorUnits) : ''),
    weighted: mapShares(share => String(split.mode === 'weighted' ? split.weightByMemberId[share.memberId] : 1)),
  }
}
