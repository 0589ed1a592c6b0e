import { windowed } from 'es-toolkit/array/windowed'
import { memoize } from 'es-toolkit/function/memoize'
import { tokenizeText } from '@/domain/text'

type ProductLanguage = 'en' | 'es'

const MAX_PHRASE_WORD_COUNT = 4
const FROZEN_PATTERN = /\b(?:frozen|congelad[ao]s?)\b/i
const CANNED_PATTERN = /\b(?:canned|tinned|dried|en lata|en conserva)\b/i
// What follows one of these only describes the product: "tuna in olive oil".
const ENGLISH_COMPLEMENT = / (?:in|with|without|for) .*/i

/** Gives the singular and the plural of a word the same form. */
function listStems(text: string): string[] {
  return tokenizeText(text).map(word => word.replace(/e?s?$/, '').replace(/i$/, 'y'))
}

const getAisleIdByPhrase = memoize((language: ProductLanguage) => {
  const productsByAisleId: Record<string, string> = require('@/assets/aisle-products.json')[language]
  return new Map(Object.entries(productsByAisleId).flatMap(([aisleId, products]) =>
    products.split(', ').map(product => [listStems(product).join(' '), aisleId])))
})

/** The longest known phrase decides, and then the head noun: the last noun in English and the first in Spanish. */
function findAisleId(itemName: string, language: ProductLanguage): string | undefined {
  const stems = listStems(language === 'en' ? itemName.replace(ENGLISH_COMPLEMENT, '') : itemName)
  for (let wordCount = MAX_PHRASE_WORD_COUNT; wordCount > 0; wordCount--) {
    const aisleIds = windowed(stems, wordCount).flatMap(phrase => getAisleIdByPhrase(language).get(phrase.join(' ')) ?? [])
    if (aisleIds.length > 0)
      return aisleIds.at(language === 'en' ? -1 : 0)
  }
}

/** Returns the default aisle of a common product. The language of `languageTag` is tried before the other one. */
export function findDefaultAisleId(itemName: string, languageTag: string): string | null {
  if (FROZEN_PATTERN.test(itemName))
    return 'frozen'
  if (CANNED_PATTERN.test(itemName))
    return 'pantry'
  const [firstLanguage, secondLanguage] = languageTag.startsWith('es') ? ['es', 'en'] as const : ['en', 'es'] as const
  return findAisleId(itemName, firstLanguage) ?? findAisleId(itemName, secondLanguage) ?? null
}

export function isCommonProduct(itemName: string): boolean {
  const phrase = listStems(itemName).join(' ')
  return getAisleIdByPhrase('en').has(phrase) || getAisleIdByPhrase('es').has(phrase)
}
