import { MAX_NAME_LENGTH } from '@/config/limits'
import { i18n } from '@/lib/i18n'
import { createCopyName } from './routine-form'

describe('createCopyName', () => {
  it('numbers the copy when the first copy name is in use', () => {
    expect(createCopyName('Push', ['Push', 'push (copy)'], i18n.t)).toBe('Push (copy 2)')
  })

  it('shortens a name of MAX_NAME_LENGTH to fit the suffix', () => {
    expect(createCopyName('a'.repeat(MAX_NAME_LENGTH), [], i18n.t)).toBe(`${'a'.repeat(MAX_NAME_LENGTH - 7)} (copy)`)
  })
})
