import type { Control } from 'react-hook-form'
import type { TripFormValues } from '@/domain/trips/trip-form'
import { xor } from 'es-toolkit/array/xor'
import { useState } from 'react'
import { useController, useFieldArray } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { FieldLayout } from '@/components/form/field'
import { TextField } from '@/components/form/text-field'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { Text } from '@/components/ui/text'
import { MAX_MEMBER_COUNT } from '@/domain/trips/trip'
import { useCountries } from '@/hooks/trips/use-countries'
import { CountrySheet } from './country-sheet'

interface TripFieldProps {
  control: Control<TripFormValues>
}

export function CountriesField({ control }: TripFieldProps) {
  const { t } = useTranslation('trips')
  const { field: { value: selectedCodes, onChange } } = useController({ control, name: 'countryCodes' })
  const selectedCountries = useCountries().filter(country => selectedCodes.includes(country.code))
  const [isOpen, setIsOpen] = useState(false)
  const toggleCountry = (code: string) => onChange(xor(selectedCodes, [code]))
  return (
    <FieldLayout label={t('countries.title')} isStacked>
      <ChipGroup>
        {selectedCountries.map(({ code, name }) => (
          <Chip
            key={code}
            label={name}
            accessibilityLabel={t('actions.removeNamed', { name })}
            trailingIcon="close"
            isSelected
            onPress={() => toggleCountry(code)}
          />
        ))}
        <Chip icon="add" label={t('countries.add')} onPress={() => setIsOpen(true)} />
      </ChipGroup>
      {isOpen && (
        <CountrySheet
          title={t('countries.title')}
          selectedCodes={selectedCodes}
          onToggle={toggleCountry}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldLayout>
  )
}

/** The members of a new trip. An empty field is ignored. */
export function MemberNamesField({ control }: TripFieldProps) {
  const { t } = useTranslation('trips')
  const { fields, append } = useFieldArray({ control, name: 'members' })
  return (
    <Card>
      <Text variant="small" color="textSecondary">{t('members.hint')}</Text>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          control={control}
          name={`members.${index}.name`}
          label={t('members.position', { position: index + 1 })}
          placeholder={t(index === 0 ? 'members.ownName' : 'members.name')}
          autoCapitalize="words"
        />
      ))}
      {fields.length < MAX_MEMBER_COUNT && (
        <Button label={t('members.add')} icon="add" variant="secondary" isCompact onPress={() => append({ name: '' })} />
      )}
    </Card>
  )
}
