import type { Option } from '@/components/ui/option'
import type { LocalDate } from '@/domain/date'
import type { Frequency, RepeatRule } from '@/domain/recurrence'
import { useState } from 'react'
import { useFormContext, useFormState, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { DateField } from '@/components/form/date-fields'
import { FieldError } from '@/components/form/field'
import { ListRow } from '@/components/ui/list-row'
import { OptionSheet } from '@/components/ui/option-sheet'
import { addDaysToDate } from '@/domain/date'
import { FREQUENCIES, NO_REPEAT } from '@/domain/recurrence'
import { isCustomRule, normalizeRepeatRule, pickRepeatRule } from '@/domain/repeat-rule'
import { useRepeatFormatters } from '@/hooks/agenda/use-repeat-formatters'
import { CustomRepeatSheet } from './custom-repeat-sheet'

type RepeatChoice = Frequency | 'custom' | null

/** Edits the `RepeatRule` among the values of the surrounding `FormProvider`. */
export function RepeatFields({ startDate }: { startDate: LocalDate }) {
  const { t } = useTranslation('agenda')
  const { formatRule } = useRepeatFormatters(startDate)
  const { control, setValues } = useFormContext<RepeatRule>()
  const { errors } = useFormState({ control })
  const rule = normalizeRepeatRule(useWatch({ control, compute: pickRepeatRule }), startDate)
  const [sheetName, setSheetName] = useState<'choices' | 'custom' | null>(null)
  const isCustom = isCustomRule(rule)
  const options: Option<RepeatChoice>[] = [
    ...[null, ...FREQUENCIES].map(value => ({ value, label: t(`frequencies.${value ?? 'never'}`) })),
    { value: 'custom', label: t('repeat.custom') },
  ]
  const closeSheet = () => setSheetName(null)
  const changeRule = (nextRule: RepeatRule) => setValues(normalizeRepeatRule(nextRule, startDate), { shouldDirty: true })

  function selectChoice(choice: RepeatChoice) {
    if (choice === 'custom')
      setSheetName('custom')
    else
      changeRule({ ...NO_REPEAT, frequency: choice, monthDay: rule.monthDay, untilDate: rule.untilDate })
  }

  return (
    <>
      <ListRow
        title={t('form.frequency')}
        subtitle={isCustom ? formatRule(rule) : undefined}
        value={isCustom ? undefined : formatRule(rule)}
        hasChevron
        onPress={() => setSheetName('choices')}
      />
      <FieldError message={errors.frequency?.message} />
      {rule.frequency !== null && rule.repeatCount === null && (
        <DateField control={control} name="untilDate" label={t('form.untilDate')} initialValue={addDaysToDate(startDate, 90)} />
      )}
      {sheetName === 'choices' && (
        <OptionSheet
          title={t('form.frequency')}
          options={options}
          value={isCustom ? 'custom' : rule.frequency}
          onSelect={selectChoice}
          onClose={closeSheet}
        />
      )}
      {sheetName === 'custom' && (
        <CustomRepeatSheet rule={rule} startDate={startDate} onSubmit={changeRule} onClose={closeSheet} />
      )}
    </>
  )
}
