import { sortBy } from 'es-toolkit/array/sortBy'
import { memoize } from 'es-toolkit/function/memoize'
import { normalizeText } from '@/domain/text'

export interface Country {
  /** ISO 3166-1 alpha-2, or XK for Kosovo. */
  code: string
  name: string
  /** Official names and abbreviations, for searching. */
  aliases: string[]
}

export interface CountryShape {
  code: string
  /** SVG path data. Empty for a country that is too small to draw. */
  path: string
  /** The position of a country that is too small to see. */
  marker: { x: number, y: number } | null
}

export interface WorldShapes {
  width: number
  height: number
  countries: CountryShape[]
}

/** Short names for countries that the library lists under their official name. */
const SHORT_NAMES_BY_LANGUAGE: Record<string, Record<string, string>> = {
  en: {
    BN: 'Brunei',
    CN: 'China',
    FM: 'Micronesia',
    GM: 'Gambia',
    IR: 'Iran',
    LA: 'Laos',
    MD: 'Moldova',
    MK: 'North Macedonia',
    PS: 'Palestine',
    RU: 'Russia',
    SY: 'Syria',
    TW: 'Taiwan',
    TZ: 'Tanzania',
    US: 'United States',
    VA: 'Vatican City',
  },
  es: { KP: 'Corea del Norte', KR: 'Corea del Sur', LA: 'Laos', SY: 'Siria' },
}

/** Everyday names, in English and Spanish, that the library lacks. */
const INFORMAL_NAMES_BY_CODE: Record<string, string[]> = {
  AE: ['Dubai', 'Abu Dhabi'],
  CV: ['Cabo Verde'],
  CZ: ['Czechia', 'Chequia'],
  GB: ['England', 'Scotland', 'Wales', 'Northern Ireland', 'Inglaterra', 'Escocia', 'Gales', 'Irlanda del Norte', 'Gran Bretaña'],
  MM: ['Burma', 'Birmania'],
  NL: ['Holland', 'Holanda'],
  SZ: ['Swaziland', 'Suazilandia'],
  TL: ['East Timor', 'Timor Oriental'],
  TR: ['Turkey'],
  US: ['USA', 'EEUU', 'EE. UU.'],
}

/** Sorted by name. `language` is the app's resolved language. */
export const listCountries = memoize((language: string): Country[] => {
  const { countries }: { countries: Record<string, string | string[]> } = language === 'es'
    ? require('i18n-iso-countries/langs/es.json')
    : require('i18n-iso-countries/langs/en.json')
  const namedCountries = Object.entries(countries).map(([code, names]) => {
    const aliases = [names, INFORMAL_NAMES_BY_CODE[code] ?? []].flat()
    return { code, name: SHORT_NAMES_BY_LANGUAGE[language]?.[code] ?? aliases[0]!, aliases }
  })
  return sortBy(namedCountries, [country => normalizeText(country.name)])
})

/** The shapes are projected by `npm run generate:map`, and evaluated on the first call. */
export function loadWorldShapes(): WorldShapes {
  return require('@/assets/country-shapes.json')
}
