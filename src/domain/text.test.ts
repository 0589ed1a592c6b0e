import { wrapWords } from './text'

describe('wrapWords', () => {
  it('keeps a word that exceeds maxLineLength on one line', () => {
    expect(wrapWords('Organic Chemistry II', 8, 3)).toEqual(['Organic', 'Chemistry', 'II'])
  })

  it('puts the remaining words on the last line', () => {
    expect(wrapWords('Art of the Baroque', 6, 2)).toEqual(['Art of', 'the Baroque'])
  })
})
