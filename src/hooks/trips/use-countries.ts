import type { Country } from '@/domain/trips/countries'
import { useTranslation } from 'react-i18next'
import { listCountries } from '@/domain/trips/countries'

export function useCountries(): Country[] {
  const { i18n } = useTranslation()
  return listCountries(i18n.resolvedLanguage ?? 'en')
}
