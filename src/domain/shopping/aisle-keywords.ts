import type { Translate } from '@/domain/translate'
import { tokenizeText } from '@/domain/text'

/** A processed product precedes its ingredients, so that "orange juice" is a drink. */
const AISLE_IDS_BY_PRECEDENCE = ['frozen', 'household', 'drinks', 'bakery', 'dairy', 'pantry', 'meat', 'produce'] as const

/** Returns the default aisle with a keyword in `itemName`, singular or plural. A phrase precedes a single word. */
export function findDefaultAisleId(itemName: string, t: Translate): string | null {
  const paddedName = ` ${tokenizeText(itemName).join(' ')} `
  const matches = AISLE_IDS_BY_PRECEDENCE.flatMap(aisleId => t(`aisleKeywords.${aisleId}`, { ns: 'shopping' })
    .split(', ')
    .filter(keyword => ['', 's', 'es'].some(suffix => paddedName.includes(` ${keyword}${suffix} `)))
    .map(keyword => ({ aisleId, keyword })))
  return (matches.find(match => match.keyword.includes(' ')) ?? matches[0])?.aisleId ?? null
}
