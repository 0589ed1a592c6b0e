import { findDefaultAisleId } from './default-aisle'

describe('findDefaultAisleId', () => {
  it.each([
    ['en', 'Cherry TOMATOES', 'produce'],
    ['en', 'Orange juice', 'drinks'],
    ['en', 'Frozen peas', 'frozen'],
    ['en', 'Peanut butter', 'pantry'],
    ['en', 'Tofu', 'dairy'],
    ['en', 'Hummus', 'dairy'],
    ['en', 'Paracetamol', 'health'],
    ['en', 'Butter beans', 'pantry'],
    ['en', 'Egg noodles', 'pantry'],
    ['en', 'Milk chocolate', 'pantry'],
    ['en', 'Chocolate milk', 'dairy'],
    ['en', 'Shaving cream', 'health'],
    ['en', 'Tea towels', 'household'],
    ['en', 'Chicken in soy sauce', 'meat'],
    ['en', 'AA batteries', 'household'],
    ['en', 'Cookies', 'pantry'],
    ['en', 'Hammer', null],
    ['es', 'Zumo de naranja', 'drinks'],
    ['es', 'Chocolate con leche', 'pantry'],
    ['es', 'Gambas congeladas', 'frozen'],
    ['es', 'Cookies', 'pantry'],
    ['es', 'Limones', 'produce'],
    ['es', 'Jamón', 'meat'],
    ['es', 'Pasta de dientes', 'health'],
  ])('in %s, maps %j to %s', (language, itemName, expectedAisleId) => {
    expect(findDefaultAisleId(itemName, language)).toBe(expectedAisleId)
  })
})
