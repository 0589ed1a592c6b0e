import type { ExpenseFormControl } from './amount-fields'
import type { TripMember } from '@/domain/trips/trip'
import { xor } from 'es-toolkit/array/xor'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldError } from '@/components/form/field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { CheckMark } from '@/components/ui/checkbox'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'
import { Touchable } from '@/components/ui/touchable'
import { createAmountSchema } from '@/domain/trips/money'
import { computeShares } from '@/domain/trips/shares'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

/** Picks who shares an expense, and shows each share while the amount is typed. */
export function ParticipantsField({ control, members }: { control: ExpenseFormControl, members: readonly TripMember[] }) {
  const { t } = useTranslation('trips')
  const { formatMoney } = useTripFormatters()
  const { field: { value: participantIds, onChange }, fieldState } = useController({ control, name: 'participantIds' })
  const [expenseId, amount, currencyCode] = useWatch({ control, name: ['id', 'amount', 'currencyCode'] })
  const { data: amountMinorUnits } = createAmountSchema(useFieldSchemas(), currencyCode).safeParse(amount)
  const shares = amountMinorUnits === undefined ? [] : computeShares(expenseId, amountMinorUnits, participantIds)
  const isEveryoneSelected = participantIds.length === members.length
  return (
    <>
      <SectionHeader title={t('expense.participants')}>
        <Button
          label={t(isEveryoneSelected ? 'actions.clear' : 'expense.everyone')}
          variant="ghost"
          isCompact
          onPress={() => onChange(isEveryoneSelected ? [] : members.map(member => member.id))}
        />
      </SectionHeader>
      <FieldError message={fieldState.error?.message} />
      <Card isList>
        {members.map(({ id, name }) => {
          const share = shares.find(({ memberId }) => memberId === id)
          return (
            <Touchable
              key={id}
              role="checkbox"
              aria-label={name}
              aria-checked={participantIds.includes(id)}
              onPress={() => onChange(xor(participantIds, [id]))}
            >
              <ListRow
                leading={<CheckMark isChecked={participantIds.includes(id)} />}
                title={name}
                value={share && formatMoney(share.amountMinorUnits, currencyCode)}
              />
            </Touchable>
          )
        })}
      </Card>
    </>
  )
}
