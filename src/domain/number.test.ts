import fc from 'fast-check'
import { formatDecimalInput, parseDecimalInput, roundHalfUp } from './number'

describe('parseDecimalInput', () => {
  it.each([
    ['65.5', '.', 65.5],
    ['65,5', '.', 65.5],
    ['65.5', ',', 65.5],
    [' 80 ', '.', 80],
    ['.5', '.', 0.5],
    ['5.', '.', 5],
    ['1.200', '.', 1.2],
    ['1,200', ',', 1.2],
  ])('reads "%s" with separator "%s" as %d', (text, decimalSeparator, expectedValue) => {
    expect(parseDecimalInput(text, decimalSeparator)).toBe(expectedValue)
  })

  it.each([['1,200', '.'], ['1.200', ',']])('rejects "%s" as ambiguous with separator "%s"', (text, decimalSeparator) => {
    expect(parseDecimalInput(text, decimalSeparator)).toBeNull()
  })

  it.each(['', '.', 'abc', '-5', '1e3', '1.2.3', '1,200.5', '1 200', '0x10'])('rejects "%s"', (text) => {
    expect(parseDecimalInput(text, '.')).toBeNull()
  })

  it('reads back what formatDecimalInput wrote', () => {
    fc.assert(fc.property(fc.nat(1e9), fc.constantFrom('.', ','), (thousandths, decimalSeparator) => {
      const value = thousandths / 1000
      expect(parseDecimalInput(formatDecimalInput(value, decimalSeparator), decimalSeparator)).toBe(value)
    }), { seed: 1 })
  })
})

describe('roundHalfUp', () => {
  it.each([[62.5, 0, 63], [-62.5, 0, -63], [0.125, 2, 0.13], [1.005, 2, 1.01], [62.49, 0, 62]])(
    'rounds %d to %i decimals as %d',
    (value, fractionDigitCount, expectedValue) => expect(roundHalfUp(value, fractionDigitCount)).toBe(expectedValue),
  )
})
