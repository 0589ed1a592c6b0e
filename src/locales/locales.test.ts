import { flattenObject, mapValues } from 'es-toolkit'
import { en } from './en'
import { es } from './es'

/** Maps each key to the names that its text interpolates. A plural form may spell out `count`, so it is left out. */
function listPlaceholdersByKey(namespace: object) {
  return mapValues(flattenObject(namespace), (text: string) => new Set(text.match(/\{\{(?!count\b)\w+/g)))
}

describe('spanish translations', () => {
  it.each(Object.keys(en) as (keyof typeof en)[])('has the keys and placeholders of the English %s namespace', (name) => {
    expect(listPlaceholdersByKey(es[name])).toEqual(listPlaceholdersByKey(en[name]))
  })
})
