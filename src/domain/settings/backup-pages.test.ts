import fc from 'fast-check'
import { splitRowsJson } from './backup-pages'

describe('splitRowsJson', () => {
  it('splits at the first row boundary after maxLength', () => {
    expect([...splitRowsJson('[{"a":1},{"a":2},{"a":3}]', 10)]).toEqual(['[{"a":1},{"a":2}]', '[{"a":3}]'])
  })

  it('keeps every row, whatever JSON syntax its text contains', () => {
    const text = fc.string({ unit: fc.constantFrom('},{', '"', 'a', '\\', ' ', ',', '}', ']') })
    const rowLists = fc.array(fc.record({ name: text, note: text }))

    fc.assert(fc.property(rowLists, fc.nat(40), fc.nat(2), (rows, maxLength, indentation) => {
      const parts = [...splitRowsJson(JSON.stringify(rows, null, indentation), maxLength)]

      expect(parts.flatMap(part => JSON.parse(part))).toEqual(rows)
    }), { seed: 1, numRuns: 500 })
  })
})
