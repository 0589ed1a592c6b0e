import * as flagSvgs from 'country-flag-icons/string/3x2'
import { listCountries, loadWorldShapes } from './countries'

describe('countries', () => {
  it.each(['en', 'es'])('lists the 249 ISO 3166-1 countries and Kosovo in %s', (language) => {
    expect(listCountries(language)).toHaveLength(250)
  })

  it('has a flag for every country', () => {
    expect(listCountries('en').filter(({ code }) => !(code in flagSvgs))).toEqual([])
  })

  it('has a shape or a marker for every country', () => {
    const visibleCodes = loadWorldShapes().countries.filter(({ path, marker }) => path || marker).map(({ code }) => code)

    expect(new Set(visibleCodes)).toEqual(new Set(listCountries('en').map(({ code }) => code)))
  })
})

describe('informal names', () => {
  it.each([['England', 'GB'], ['Holland', 'NL']])('find %s as %s', (name, expectedCode) => {
    expect(listCountries('en').find(country => country.aliases.includes(name))?.code).toBe(expectedCode)
  })
})
