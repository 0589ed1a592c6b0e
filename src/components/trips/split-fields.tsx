import type { ExpenseFormControl } from './amount-fields'
import type { ExpenseFormValues } from '@/domain/trips/expense-form'
import type { SplitMode, TripMember } from '@/domain/trips/trip'
import { xor } from 'es-toolkit/array/xor'
import { sum } from 'es-toolkit/math/sum'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { SegmentedField } from '@/components/form/choice-fields'
import { FieldError } from '@/components/form/field'
import { NumberField } from '@/components/form/text-field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { CheckMark } from '@/components/ui/checkbox'
import { Column } from '@/components/ui/layout'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { Touchable } from '@/components/ui/touchable'
import { computeSplit } from '@/domain/trips/expense'
import { parseAmount, parseSplitValues } from '@/domain/trips/expense-form'
import { SPLIT_MODES } from '@/domain/trips/trip'
import { useTripFormatters } from '@/hooks/trips/use-trip-formatters'
import { useFieldSchemas } from '@/hooks/use-field-schemas'

interface SplitProps {
  control: ExpenseFormControl
  members: readonly TripMember[]
}

/** The split as far as it is typed. `unassignedMinorUnits` is null unless an exact split has a valid amount. */
function useSplitPreview(control: ExpenseFormControl) {
  const fieldSchemas = useFieldSchemas()
  const { formatMoney } = useTripFormatters()
  const values = useWatch({ control }) as ExpenseFormValues
  const { data: amountMinorUnits } = parseAmount(values, fieldSchemas)
  const { splitValues, participantIds } = parseSplitValues(values, fieldSchemas)
  const isExact = values.splitMode === 'exact'
  const shares = amountMinorUnits && !isExact ? computeSplit({ ...values, amountMinorUnits, splitValues }).shares : []
  const formatAmount = (minorUnits: number) => formatMoney(minorUnits, values.currencyCode)
  return {
    splitMode: values.splitMode,
    hasParticipants: participantIds.length > 0,
    unassignedMinorUnits: amountMinorUnits && isExact ? amountMinorUnits - sum(Object.values(splitValues)) : null,
    shareTextByMemberId: Object.fromEntries(shares.map(share => [share.memberId, formatAmount(share.amountMinorUnits)])),
    formatAmount,
  }
}

function MemberValueFields({ control, members, mode }: SplitProps & { mode: Exclude<SplitMode, 'equal'> }) {
  const { t } = useTranslation('trips')
  const { unassignedMinorUnits, shareTextByMemberId, formatAmount } = useSplitPreview(control)
  const amount = formatAmount(Math.abs(unassignedMinorUnits ?? 0))
  return (
    <Card>
      {unassignedMinorUnits === 0 && <Text variant="smallBold" color="success">{t('split.assigned')}</Text>}
      {Boolean(unassignedMinorUnits) && (
        <Text aria-live="polite" variant="smallBold" color="streak">
          {t(unassignedMinorUnits! > 0 ? 'split.unassigned' : 'split.excess', { amount })}
        </Text>
      )}
      {members.map(({ id, name }) => (
        <Column key={`${mode}:${id}`}>
          <NumberField control={control} name={`${mode}.${id}`} label={name} placeholder="0" isInteger={mode === 'weighted'} />
          {id in shareTextByMemberId && <Text variant="small" color="textSecondary">{shareTextByMemberId[id]}</Text>}
        </Column>
      ))}
    </Card>
  )
}

/** Picks who shares an expense and how, and shows each share while the amount is typed. */
export function SplitFields({ control, members }: SplitProps) {
  const { t } = useTranslation('trips')
  const { field: { value: participantIds, onChange }, fieldState } = useController({ control, name: 'participantIds' })
  const { splitMode, hasParticipants, unassignedMinorUnits, shareTextByMemberId } = useSplitPreview(control)
  const isEveryoneSelected = participantIds.length === members.length
  // Typing in a member's field does not validate `participantIds` again.
  const isComplete = hasParticipants && !unassignedMinorUnits

  return (
    <>
      <SectionHeader title={t('split.title')}>
        {splitMode === 'equal' && (
          <Button
            label={t(isEveryoneSelected ? 'actions.clear' : 'expense.everyone')}
            variant="ghost"
            isCompact
            onPress={() => onChange(isEveryoneSelected ? [] : members.map(member => member.id))}
          />
        )}
      </SectionHeader>
      <SegmentedField
        control={control}
        name="splitMode"
        label={t('split.mode')}
        options={SPLIT_MODES.map(value => ({ value, label: t(`split.modes.${value}`) }))}
      />
      {!isComplete && <FieldError message={fieldState.error?.message} />}
      {splitMode !== 'equal' && <MemberValueFields control={control} members={members} mode={splitMode} />}
      {splitMode === 'equal' && (
        <Card isList>
          {members.map(({ id, name }) => (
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
                value={shareTextByMemberId[id]}
              />
            </Touchable>
          ))}
        </Card>
      )}
    </>
  )
}
