import { normalizeText, wrapWords } from './text'

describe('normalizeText', () => {
  it.each([
    ['don\'t', 'I don’t know'],
    ['don’t', 'I don\'t know'],
    ['"a-b"', '“a–b”'],
    ['lodz', 'Łódź'],
    ['strasse', 'Straße'],
    ['istanbul', 'İstanbul'],
    ['ΚΟΣ', 'ΚΟΣΜΟΣ'],
    ['كتاب', 'كِتَاب'],
    ['שלום', 'שָׁלוֹם'],
    ['\u2764\uFE0F you', 'I \u2764 you'],
    ['\u2764 you', 'I \u2764\uFE0F you'],
    ['東京', '明日は東京へ'],
    ['abc', 'ＡＢＣ'],
  ])('finds %s in %s', (searchText, text) => {
    expect(normalizeText(text)).toContain(normalizeText(searchText))
  })

  it('keeps the vowel signs that distinguish Devanagari words', () => {
    expect(normalizeText('दिन')).not.toBe(normalizeText('दान'))
  })
})

describe('wrapWords', () => {
  it('keeps a word that exceeds maxLineLength on one line', () => {
    expect(wrapWords('Organic Chemistry II', 8, 3)).toEqual(['Organic', 'Chemistry', 'II'])
  })

  it('puts the remaining words on the last line', () => {
    expect(wrapWords('Art of the Baroque', 6, 2)).toEqual(['Art of', 'the Baroque'])
  })
})
