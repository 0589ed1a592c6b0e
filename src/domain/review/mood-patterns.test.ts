import type { Random } from '@dev/sample-data/random'
import type { MoodFactor } from './mood-patterns'
import { createRandom } from '@dev/sample-data/random'
import { range } from 'es-toolkit'
import { getTrailingRange, listDates } from '@/domain/date'
import { findMoodPatterns } from './mood-patterns'

const DATES = listDates(getTrailingRange('2027-01-12', 90))

function createFactor(presentDates: string[]): MoodFactor {
  return { id: 'workout', kind: 'workout', isPresentOn: date => presentDates.includes(date) }
}

function createMoods(values: number[]) {
  return values.map((averageMood, dayIndex) => ({ date: DATES[dayIndex]!, averageMood }))
}

function repeatValues(values: number[], count: number): number[] {
  return range(count).flatMap(() => values)
}

function hasRandomPattern(random: Random, moodValues: number[], factorCount: number): boolean {
  const moods = createMoods(range(random.getInteger(30, 90)).map(() => random.pickItem(moodValues)))
  const factors = range(factorCount).map(() => {
    const presentPercent = random.getInteger(15, 85)
    return createFactor(DATES.filter(() => random.getInteger(1, 100) <= presentPercent))
  })
  return findMoodPatterns(moods, factors).length > 0
}

describe('findMoodPatterns', () => {
  it('returns the average mood and the day count of each side', () => {
    const moods = createMoods([...repeatValues([4, 5], 5), ...repeatValues([2, 3], 6)])

    expect(findMoodPatterns(moods, [createFactor(DATES.slice(0, 10))])).toMatchObject([
      { present: { averageMood: 4.5, dayCount: 10 }, absent: { averageMood: 2.5, dayCount: 12 } },
    ])
  })

  it('returns no pattern with 9 days on one side', () => {
    const moods = createMoods([...repeatValues([5], 9), ...repeatValues([1], 40)])

    expect(findMoodPatterns(moods, [createFactor(DATES.slice(0, 9))])).toEqual([])
  })

  it('returns no pattern when the mood is constant', () => {
    expect(findMoodPatterns(createMoods(repeatValues([10 / 3], 60)), [createFactor(DATES.slice(0, 13))])).toEqual([])
  })

  it.each([[0, 1], [20, 0]])('with %i other comparisons, returns %i patterns for a moderate difference', (count, expected) => {
    const moods = createMoods([...repeatValues([3, 5], 10), ...repeatValues([2, 4], 10)])
    const unrelatedFactors = range(count).map(() => createFactor(DATES.slice(10, 30)))

    expect(findMoodPatterns(moods, [createFactor(DATES.slice(0, 20)), ...unrelatedFactors])).toHaveLength(expected)
  })

  it.each([
    ['uniform', 3, [1, 2, 3, 4, 5]],
    ['uniform', 25, [1, 2, 3, 4, 5]],
    ['skewed', 25, [1, 3, ...repeatValues([4], 12)]],
  ])('shows at most 50 of 1,000 users a pattern in %s random moods with %i random factors', (_title, factorCount, moodValues) => {
    const random = createRandom(1)

    const userCount = range(1000).filter(() => hasRandomPattern(random, moodValues, factorCount)).length

    expect(userCount).toBeLessThanOrEqual(50)
  })
})
