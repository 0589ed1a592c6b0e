import { createFieldSchemas } from '@/domain/field-schemas'
import { i18n } from '@/lib/i18n'
import { createAmountSchema, getMoneyFormatter, listCurrencies } from './money'

function parseAmount(text: string, currencyCode: string) {
  return createAmountSchema(createFieldSchemas('.', i18n.t), currencyCode).safeParse(text)
}

describe('createAmountSchema', () => {
  it.each([
    ['19.99', 'EUR', 1999],
    ['1,1', 'EUR', 110],
    ['1500', 'JPY', 1500],
    ['1.005', 'KWD', 1005],
  ])('reads %s %s as %i minor units', (text, currencyCode, expected) => {
    expect(parseAmount(text, currencyCode).data).toBe(expected)
  })

  it.each([
    ['1.005', 'EUR', 'EUR amounts have at most 2 decimals.'],
    ['1,500', 'JPY', 'Enter a whole number, using digits only.'],
    ['10.5', 'JPY', 'JPY amounts have no decimals.'],
    ['0', 'EUR', 'Enter a number from 0.01 to 1,000,000,000.'],
  ])('rejects %s %s', (text, currencyCode, expectedMessage) => {
    expect(parseAmount(text, currencyCode).error?.issues[0]?.message).toBe(expectedMessage)
  })
})

describe('getMoneyFormatter', () => {
  it('shows the ISO 4217 decimals where the locale data has fewer', () => {
    expect(getMoneyFormatter('en-GB')(1005, 'IQD')).toBe('IQD\u00A01.005')
  })
})

describe('listCurrencies', () => {
  it('has Spanish names', () => {
    expect(listCurrencies('es').find(currency => currency.code === 'GBP')?.name).toBe('Libra esterlina')
  })
})
