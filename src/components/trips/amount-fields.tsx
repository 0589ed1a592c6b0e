import type { Control } from 'react-hook-form'
import type { ExpenseFormValues } from '@/domain/trips/expense-form'
import type { ExpenseDraft } from '@/domain/trips/trip'
import { partition } from 'es-toolkit/array/partition'
import { useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { NumberField } from '@/components/form/text-field'
import { Icon } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { getFractionDigitCount, listCurrencies } from '@/domain/trips/money'
import { useFormatters } from '@/hooks/use-formatters'
import { useServices } from '@/hooks/use-services'
import { SearchSheet } from './search-sheet'

export type ExpenseFormControl = Control<ExpenseFormValues, unknown, ExpenseDraft>

/** `preferredCodes` come first. A currency is also found by the countries that use it. */
function listCurrencyItems(preferredCodes: readonly string[], language = 'en') {
  return partition(listCurrencies(language), ({ code }) => preferredCodes.includes(code))
    .flat()
    .map(({ code, name, countryNames }) => ({ id: code, name, searchText: [code, name, ...countryNames].join('\n') }))
}

/** The amount and currency of an expense or a repayment. */
export function AmountFields({ control }: { control: ExpenseFormControl }) {
  const { t, i18n } = useTranslation('trips')
  const { deviceLocale } = useServices()
  const { formatNumber } = useFormatters()
  const { field: { value: currencyCode, onChange } } = useController({ control, name: 'currencyCode' })
  const [isOpen, setIsOpen] = useState(false)
  const fractionDigitCount = getFractionDigitCount(currencyCode)

  function selectCurrency(code: string) {
    setIsOpen(false)
    onChange(code)
  }

  return (
    <>
      <NumberField
        control={control}
        name="amount"
        label={t('expense.amount')}
        placeholder={formatNumber(0, fractionDigitCount)}
        isInteger={fractionDigitCount === 0}
      />
      <ListRow title={t('expense.currency')} value={currencyCode} hasChevron onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SearchSheet
          title={t('expense.currency')}
          searchLabel={t('expense.searchCurrencies')}
          query={{ data: listCurrencyItems([currencyCode, deviceLocale.currencyCode], i18n.resolvedLanguage), error: null }}
          renderItem={({ id: code, name }) => (
            <ListRow
              title={code}
              subtitle={name}
              trailing={code === currencyCode && <Icon name="checkmark" color="accent" />}
              onPress={() => selectCurrency(code)}
            />
          )}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
