import { createChunkReader } from '@test/support/chunk-reader'
import fc from 'fast-check'
import Papa from 'papaparse'
import { openCsvTable, parseLeadingLines, readAllRows } from './csv-table'

const HEADER_LINE = 'a,b\n'

function readRows(body: string, chunkLength: number) {
  const readChunk = createChunkReader(HEADER_LINE + body, chunkLength)
  return readAllRows(openCsvTable(readChunk, parseLeadingLines(HEADER_LINE)[0]!), 100)
}

describe('openCsvTable', () => {
  it('reads the same cells wherever a chunk ends', async () => {
    const cell = fc.string({ unit: fc.constantFrom('a', ',', '"', '\n') }).map(text => `x${text}`)
    const chunkLengths = fc.integer({ min: HEADER_LINE.length, max: 60 })

    await fc.assert(fc.asyncProperty(fc.array(fc.tuple(cell, cell)), chunkLengths, async (expectedCells, chunkLength) => {
      const rows = await readRows(Papa.unparse(expectedCells), chunkLength)

      expect(rows.map(row => row.cells)).toEqual(expectedCells)
    }), { seed: 1, numRuns: 500 })
  })

  it('counts a blank row and a multi-line cell as one row each', async () => {
    const rows = await readRows('1,"x\ny"\n\n2,z\n', 5)

    expect(rows.map(row => row.rowNumber)).toEqual([2, 4])
  })

  it('names the row of a malformed quote', async () => {
    await expect(readRows('1,x\n2,"y"z\n3,"w"\n', 100)).rejects.toMatchObject({ code: 'quotes', values: { rowNumber: 3 } })
  })
})
