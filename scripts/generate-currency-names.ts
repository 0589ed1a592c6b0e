// Writes the Spanish currency names of Node's CLDR data, because Hermes lacks Intl.DisplayNames.
import { writeFileSync } from 'node:fs'
import { codes } from 'currency-codes'
import { upperFirst } from 'es-toolkit'

const displayNames = new Intl.DisplayNames('es', { type: 'currency', fallback: 'none' })
const entries = codes().flatMap((code) => {
  const name = displayNames.of(code)
  return name === undefined ? [] : [[code, upperFirst(name)]]
})
writeFileSync('src/assets/currency-names.es.json', `${JSON.stringify(Object.fromEntries(entries), null, 2)}\n`)
