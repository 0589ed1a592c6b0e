import type { FieldSchemas } from '@/domain/field-schemas'
import { MAX_AMOUNT_MINOR_UNITS } from '@contracts/trips'
import { data as currencies, code as findCurrency } from 'currency-codes'
import { memoize } from 'es-toolkit/function/memoize'

const DEFAULT_FRACTION_DIGIT_COUNT = 2

/** ISO 4217 assigns metals and test codes to the pseudo-countries ZZ01 to ZZ11. */
export function listCurrencies(language: string) {
  const nameByCode: Record<string, string> = language === 'es' ? require('@/assets/currency-names.es.json') : {}
  return currencies
    .filter(({ countries }) => !countries[0]?.startsWith('Zz'))
    .map(({ code, currency, countries }) => ({ code, name: nameByCode[code] ?? currency, countryNames: countries }))
}

/** The ISO 4217 minor unit: 2 for EUR, 0 for JPY and 3 for KWD. */
export function getFractionDigitCount(currencyCode: string): number {
  return findCurrency(currencyCode)?.digits ?? DEFAULT_FRACTION_DIGIT_COUNT
}

export function toMajorUnits(amountMinorUnits: number, currencyCode: string): number {
  return amountMinorUnits / 10 ** getFractionDigitCount(currencyCode)
}

function toMinorUnits(amount: number, currencyCode: string): number {
  return Math.round(amount * 10 ** getFractionDigitCount(currencyCode))
}

/** Parses typed text into minor units. It rejects extra decimals rather than round them. */
export function createAmountSchema({ requiredNumber, t }: FieldSchemas, currencyCode: string, minMinorUnits = 1) {
  const count = getFractionDigitCount(currencyCode)
  const range = { min: toMajorUnits(minMinorUnits, currencyCode), max: toMajorUnits(MAX_AMOUNT_MINOR_UNITS, currencyCode) }
  const decimalsMessage = t(count === 0 ? 'expense.noDecimals' : 'expense.tooManyDecimals', { ns: 'trips', currencyCode, count })
  return requiredNumber({ ...range, isInteger: count === 0, fractionMessage: decimalsMessage })
    .refine(amount => toMajorUnits(toMinorUnits(amount, currencyCode), currencyCode) === amount, decimalsMessage)
    .transform(amount => toMinorUnits(amount, currencyCode))
}

/** Cached per locale and currency, because creating an `Intl` formatter is slow on Hermes. */
export const getMoneyFormatter = memoize((languageTag: string) => {
  const getNumberFormat = memoize((currency: string) => new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency,
    minimumFractionDigits: getFractionDigitCount(currency),
    maximumFractionDigits: getFractionDigitCount(currency),
  }))
  return (amountMinorUnits: number, currencyCode: string) =>
    getNumberFormat(currencyCode).format(toMajorUnits(amountMinorUnits, currencyCode))
})
