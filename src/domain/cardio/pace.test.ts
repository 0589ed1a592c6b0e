import type { CardioSegment } from './cardio-session'
import { computePace } from './pace'

const RUN: CardioSegment = { type: 'running', durationSec: 1800, distanceM: 5000 }

describe('computePace', () => {
  it.each([
    { type: 'running', unit: 'km', expected: { kind: 'split', durationSec: 360, distanceLabel: 'km' } },
    { type: 'running', unit: 'mi', expected: { kind: 'split', durationSec: 579, distanceLabel: 'mi' } },
    { type: 'rowing', unit: 'mi', expected: { kind: 'split', durationSec: 180, distanceLabel: '500 m' } },
    { type: 'swimming', unit: 'km', expected: { kind: 'split', durationSec: 36, distanceLabel: '100 m' } },
    { type: 'cycling', unit: 'km', expected: { kind: 'speed', unitsPerHour: 10 } },
  ] as const)('quotes $type in $unit as the sport does', ({ type, unit, expected }) => {
    expect(computePace([{ ...RUN, type }], unit)).toEqual(expected)
  })

  it('leaves out a segment without a distance', () => {
    expect(computePace([{ type: 'walking', durationSec: 600, distanceM: null }, RUN], 'km')).toMatchObject({ durationSec: 360 })
  })

  it('returns null for measured segments of different types', () => {
    expect(computePace([RUN, { ...RUN, type: 'cycling' }], 'km')).toBeNull()
  })
})
