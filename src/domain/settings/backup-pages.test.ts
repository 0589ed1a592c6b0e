import { createChunkReader } from '@test/support/chunk-reader'
import fc from 'fast-check'
import { forEachRowBatch } from './backup-pages'

async function listRowBatches(json: string, chunkLength: number, maxLength: number): Promise<string[]> {
  const batches: string[] = []
  await forEachRowBatch(createChunkReader(json, chunkLength), async batch => void batches.push(batch), maxLength)
  return batches
}

describe('forEachRowBatch', () => {
  it('splits at the first row boundary after maxLength', async () => {
    expect(await listRowBatches('[{"a":1},{"a":2},{"a":3}]', 100, 10)).toEqual(['[{"a":1},{"a":2}]', '[{"a":3}]'])
  })

  it('keeps every row, whatever JSON syntax its text contains and wherever a chunk ends', async () => {
    const text = fc.string({ unit: fc.constantFrom('},{', '"', 'a', '\\', ' ', ',', '}', ']') })
    const inputs = fc.record({
      rows: fc.array(fc.record({ name: text, note: text })),
      chunkLength: fc.integer({ min: 1, max: 200 }),
      maxLength: fc.nat(40),
      indentation: fc.nat(2),
    })

    await fc.assert(fc.asyncProperty(inputs, async ({ rows, chunkLength, maxLength, indentation }) => {
      const batches = await listRowBatches(JSON.stringify(rows, null, indentation), chunkLength, maxLength)

      expect(batches.flatMap(batch => JSON.parse(batch))).toEqual(rows)
    }), { seed: 1, numRuns: 500 })
  })
})
