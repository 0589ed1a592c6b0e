import { validateEntrySizes } from './backup'

const FREE_DISK_BYTES = 64e9

describe('validateEntrySizes', () => {
  it('accepts a format 1 table of 300 MB', () => {
    expect(() => validateEntrySizes([{ path: 'tables/notes.json', sizeBytes: 300e6 }], FREE_DISK_BYTES)).not.toThrow()
  })

  it.each(['manifest.json', 'tables/notes.1.json', 'photos/1.jpg'])('rejects %s of 300 MB', (path) => {
    expect(() => validateEntrySizes([{ path, sizeBytes: 300e6 }], FREE_DISK_BYTES)).toThrow('rejected as oversized')
  })
})
