import { computeRegionLoads, getShadeLevel } from './body-map'

describe('computeRegionLoads', () => {
  it('counts a secondary muscle as half a set', () => {
    const loads = computeRegionLoads([{ primaryMuscles: ['chest'], secondaryMuscles: ['triceps'], setCount: 3 }])

    expect(loads.filter(load => load.setCount > 0))
      .toMatchObject([{ region: 'triceps', setCount: 1.5 }, { region: 'chest', setCount: 3 }])
  })

  it('counts a set once for a region that holds several of its muscles', () => {
    const loads = computeRegionLoads([
      { primaryMuscles: ['front-delts', 'side-delts'], secondaryMuscles: ['rear-delts'], setCount: 4 },
    ])

    expect(loads.filter(load => load.setCount > 0)).toMatchObject([{ region: 'deltoids', setCount: 4 }])
  })

  it('lists untrained major regions first, and the shins and neck last', () => {
    const regions = computeRegionLoads([{ primaryMuscles: ['chest'], secondaryMuscles: [], setCount: 3 }])
      .map(load => load.region)

    expect(regions.slice(0, 3)).toEqual(['deltoids', 'upper-back', 'gluteal'])
    expect(regions.slice(-3)).toEqual(['chest', 'tibialis', 'neck'])
  })
})

describe('getShadeLevel', () => {
  it.each([[0, 0], [0.5, 1], [5.5, 1], [6, 2], [11.5, 2], [12, 3]])('maps %d sets to level %d', (setCount, expectedLevel) => {
    expect(getShadeLevel(setCount)).toBe(expectedLevel)
  })
})
