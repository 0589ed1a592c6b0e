import { createExcerpt } from './excerpt'

function formatExcerpt(text: string, searchText: string): string {
  return createExcerpt(text, searchText).map(segment => segment.isMatch ? `[${segment.text}]` : segment.text).join('')
}

describe('createExcerpt', () => {
  it.each([
    ['Train to Łódź', 'lodz', 'Train to [Łódź]'],
    ['Große Straße 5', 'strasse', 'Große [Straße] 5'],
    ['Cafe\u0301 solo', 'cafe', '[Cafe\u0301] solo'],
    ['😀 明日は東京へ', '東京', '😀 明日は[東京]へ'],
    ['Buy oat milk', 'milk buy', '[Buy] oat [milk]'],
  ])('marks the original characters of %s that match %s', (text, searchText, expectedExcerpt) => {
    expect(formatExcerpt(text, searchText)).toBe(expectedExcerpt)
  })

  it('returns the first line that matches', () => {
    expect(formatExcerpt('Eggs\nOat milk\nSoy milk', 'milk')).toBe('Oat [milk]')
  })

  it('starts at a word shortly before a late match', () => {
    expect(formatExcerpt(`${'lorem '.repeat(100)}milk`, 'milk')).toBe('…lorem lorem lorem [milk]')
  })
})
