import { i18n } from '@/lib/i18n'
import { findDefaultAisleId } from './aisle-keywords'

describe('findDefaultAisleId', () => {
  it.each([
    ['en', 'Cherry TOMATOES', 'produce'],
    ['en', 'Orange juice', 'drinks'],
    ['en', 'Frozen peas', 'frozen'],
    ['en', 'Peanut butter', 'pantry'],
    ['en', 'Hammer', null],
    ['es', 'Limones', 'produce'],
    ['es', 'Jamón', 'meat'],
    ['es', 'Pasta de dientes', 'household'],
  ])('in %s, maps %j to %s', async (language, itemName, expectedAisleId) => {
    await i18n.changeLanguage(language)
    expect(findDefaultAisleId(itemName, i18n.t)).toBe(expectedAisleId)
  })
})
