import { assignTabArea, listShownTabAreas } from './tabs'

describe('listShownTabAreas', () => {
  it('replaces a hidden area with a default area that has no tab', () => {
    expect(listShownTabAreas(['study', 'gym', 'notes'], ['gym', 'notes'])).toEqual(['focus', 'gym', 'notes'])
  })
})

describe('assignTabArea', () => {
  it('swaps two tabs when the area already has one', () => {
    expect(assignTabArea(['gym', 'focus', 'habits'], 0, 'habits')).toEqual(['habits', 'focus', 'gym'])
  })
})
