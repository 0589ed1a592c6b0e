import { partition } from 'es-toolkit/array/partition'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { CheckMark } from '@/components/ui/checkbox'
import { Icon } from '@/components/ui/icon'
import { ListRow } from '@/components/ui/list-row'
import { Touchable } from '@/components/ui/touchable'
import { useCountries } from '@/hooks/trips/use-countries'
import { CountryFlag } from './country-flag'
import { SearchSheet } from './search-sheet'

interface CountrySheetProps {
  title: string
  selectedCodes: readonly string[]
  /** Selected countries that come from a trip, and so cannot be cleared here. */
  lockedCodes?: readonly string[]
  onToggle: (code: string) => void
  onClose: () => void
}

/** Picks any number of countries. Those selected when it opens are listed first. */
export function CountrySheet({ title, selectedCodes, lockedCodes = [], onToggle, onClose }: CountrySheetProps) {
  const { t } = useTranslation('trips')
  const countries = useCountries()
  const [items] = useState(() => partition(countries, country => selectedCodes.includes(country.code))
    .flat()
    .map(({ code, name, aliases }) => ({ id: code, name, searchText: [name, ...aliases].join('\n') })))

  function renderCountry({ id: code, name }: typeof items[number]) {
    const rowProps = { leading: <CountryFlag code={code} width={33} />, title: name }
    const isSelected = selectedCodes.includes(code)
    if (lockedCodes.includes(code))
      return <ListRow {...rowProps} subtitle={t('countries.fromTrip')} trailing={<Icon name="airplane" color="success" />} />
    return (
      <Touchable role="checkbox" aria-label={name} aria-checked={isSelected} onPress={() => onToggle(code)}>
        <ListRow {...rowProps} trailing={<CheckMark isChecked={isSelected} />} />
      </Touchable>
    )
  }

  return (
    <SearchSheet
      title={title}
      searchLabel={t('countries.search')}
      query={{ data: items, error: null }}
      renderItem={renderCountry}
      footer={<Button label={t('actions.done')} onPress={onClose} />}
      onClose={onClose}
    />
  )
}
