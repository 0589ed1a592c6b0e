import { convertToChecklist, countChecklistItems, setLineChecked } from './checklist'

describe('checklists', () => {
  it('count boxes and pasted Markdown items', () => {
    expect(countChecklistItems('Packing\n☐ Hat\n☑ Map\n- [x] Tent\n[ ] Rope')).toEqual({ checkedCount: 2, itemCount: 4 })
  })

  it('change only the ticked line', () => {
    expect(setLineChecked('Packing\n- [ ] Hat\n☐ Hat\n', 2, true)).toBe('Packing\n- [ ] Hat\n☑ Hat\n')
  })

  it('start from the lines below the title', () => {
    expect(convertToChecklist('Packing\nHat\n\n- Map')).toBe('Packing\n☐ Hat\n\n☐ Map')
  })

  it('keep the plain lines of a note that has an item', () => {
    expect(convertToChecklist('Packing\nClothes\n☐ Hat')).toBe('Packing\nClothes\n☐ Hat')
  })
})
