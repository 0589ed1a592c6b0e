import type { ShoppingItem } from './shopping-list'
import { MAX_QUANTITY_LENGTH } from './shopping-list'

export type ItemEntry = Pick<ShoppingItem, 'name' | 'quantity'>

const UNITS = 'kg|kilo|g|gr|gram|gramo|l|lt|litre|liter|litro|ml|cl|dl|lb|oz|pint|gallon|dozen|docena|pc|ud|pack|packet'
  + '|paquete|can|tin|lata|bottle|botella|jar|bote|tarro|bag|bolsa|box|boxes|caja|carton|brik|bunch|bunches|manojo|bandeja'
const AMOUNT = String.raw`(?:\d+(?:[.,/]\d+)?|[½¼¾])(?: ?(?:${UNITS})s?\.?)?`
// "2", "2 l", "2x", "x2" or "2 x 400 g".
const QUANTITY = `(?:[x×] ?)?${AMOUNT}(?: ?[x×](?: ?${AMOUNT})?)?`

const LEADING_QUANTITY = new RegExp(`^(${QUANTITY}) (?:(?:of|de) )?(.+)$`, 'i')
const TRAILING_QUANTITY = new RegExp(`^(.+?) (${QUANTITY})$`, 'i')
const BRACKETED_QUANTITY = /^(.+) \(([x×]?[\d½¼¾][^()]*)\)$/
// A comma between two digits is a decimal separator.
const ITEM_SEPARATOR = /;|,(?!\d)|(?<!\d),/
const LIST_MARKER = /^(?:[-–*•☐☑] ?|\d+[.)] )?(?:\[[ x]\] )?/i

function parseQuantity(text: string): ItemEntry {
  const trailingMatch = BRACKETED_QUANTITY.exec(text) ?? (LEADING_QUANTITY.test(text) ? null : TRAILING_QUANTITY.exec(text))
  if (trailingMatch)
    return { name: trailingMatch[1]!, quantity: trailingMatch[2]! }
  const [, quantity = '', name = text] = LEADING_QUANTITY.exec(text) ?? []
  return { name, quantity }
}

/** Splits typed or pasted text at line breaks, commas and semicolons. A line that ends in a colon is a heading. */
export function splitItemText(text: string): string[] {
  const lines = text.trim().split('\n').map(line => line.replace(/\s+/g, ' ').trim())
  return lines
    .filter(line => lines.length === 1 || !line.endsWith(':'))
    .flatMap(line => line.replace(LIST_MARKER, '').split(ITEM_SEPARATOR))
    .map(itemText => itemText.trim())
    .filter(Boolean)
}

/** Reads items with their quantities. Text for which `isKnownName` holds, such as "omega 3", is a name as a whole. */
export function parseItemText(text: string, isKnownName: (itemText: string) => boolean): ItemEntry[] {
  return splitItemText(text).map((itemText) => {
    const entry = parseQuantity(itemText)
    return isKnownName(itemText) || entry.quantity.length > MAX_QUANTITY_LENGTH ? { name: itemText, quantity: '' } : entry
  })
}
