import { MAX_NAME_LENGTH } from '@/config/limits'
import { createUniqueName, listOtherNames } from './names'

const createItems = (...names: string[]) => names.map(name => ({ name }))

describe('createUniqueName', () => {
  it('appends the first number that is not in use, ignoring case', () => {
    expect(createUniqueName('Push', createItems('push', 'PUSH (2)'))).toBe('Push (3)')
  })

  it('numbers suffix when the name with suffix is in use', () => {
    expect(createUniqueName('Push', createItems('Push', 'Push (copy)'), 'copy')).toBe('Push (copy 2)')
  })

  it('shortens a name of MAX_NAME_LENGTH to fit suffix', () => {
    const name = 'a'.repeat(MAX_NAME_LENGTH)

    expect(createUniqueName(name, createItems(name), 'copy')).toBe(`${'a'.repeat(MAX_NAME_LENGTH - 8)}… (copy)`)
  })
})

describe('listOtherNames', () => {
  it('omits every name that equals ownName, ignoring case', () => {
    expect(listOtherNames(createItems('Summer', 'summer', 'Winter'), 'Summer')).toEqual(['Winter'])
  })
})
