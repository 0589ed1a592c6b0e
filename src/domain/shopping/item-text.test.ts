import { parseItemText } from './item-text'

const parseText = (text: string) => parseItemText(text, itemText => itemText === 'omega 3')

describe('parseItemText', () => {
  it.each([
    ['6 eggs', 'eggs', '6'],
    ['milk 2 l', 'milk', '2 l'],
    ['1,5 kg potatoes', 'potatoes', '1,5 kg'],
    ['500g mince', 'mince', '500g'],
    ['2 lemons', 'lemons', '2'],
    ['2 x 400 g chopped tomatoes', 'chopped tomatoes', '2 x 400 g'],
    ['3 latas de atún', 'atún', '3 latas'],
    ['yoghurt x4', 'yoghurt', 'x4'],
    ['Rice (2 big bags)', 'Rice', '2 big bags'],
    ['2% milk', '2% milk', ''],
    ['vitamin B12', 'vitamin B12', ''],
    ['omega 3', 'omega 3', ''],
  ])('reads %j as %j with the quantity %j', (text, name, quantity) => {
    expect(parseText(text)).toEqual([{ name, quantity }])
  })

  it.each([
    'rice, pasta, bananas',
    'rice;pasta,6 bananas,',
    '1. rice\r\n2. pasta\r\n\r\n3. bananas',
    'Groceries:\n\nPantry:\n- rice\n• pasta\n- [ ] bananas',
  ])('reads three items from %j', (text) => {
    expect(parseText(text).map(entry => entry.name)).toEqual(['rice', 'pasta', 'bananas'])
  })
})
