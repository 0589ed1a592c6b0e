import type { HealthStoreWorkout } from '@/platform/health-store'
import { toHealthValues } from '@/domain/health/health-record'
import { findLatestSample, toExerciseSessionRecord } from './health-connect-mapping'
import { toSaveWorkoutArguments } from './healthkit-mapping'

const WORKOUT: HealthStoreWorkout = {
  id: 'workout',
  activity: 'running',
  startedAt: Date.parse('2027-01-13T10:00:00Z'),
  endedAt: Date.parse('2027-01-13T10:30:00Z'),
  distanceM: 5000,
  activeKcal: 320,
  version: 7,
}

describe('toSaveWorkoutArguments', () => {
  it('passes totals and sync metadata, and no samples', () => {
    expect(toSaveWorkoutArguments(WORKOUT)).toEqual([
      37,
      [],
      new Date('2027-01-13T10:00:00Z'),
      new Date('2027-01-13T10:30:00Z'),
      { distance: 5000, energyBurned: 320 },
      { HKMetadataKeySyncIdentifier: 'workout', HKMetadataKeySyncVersion: 7 },
    ])
  })
})

describe('toExerciseSessionRecord', () => {
  it('identifies the record by the workout ID and version', () => {
    expect(toExerciseSessionRecord(WORKOUT)).toMatchObject({
      exerciseType: 56,
      startTime: '2027-01-13T10:00:00.000Z',
      endTime: '2027-01-13T10:30:00.000Z',
      metadata: { clientRecordId: 'workout', clientRecordVersion: 7 },
    })
  })
})

describe('findLatestSample', () => {
  it('returns the newest sample of a series', () => {
    const samples = [{ time: '2027-01-13T10:30:00Z', beatsPerMinute: 150 }, { time: '2027-01-13T10:29:00Z', beatsPerMinute: 140 }]

    expect(findLatestSample([{ samples }])).toEqual({ bpm: 150, measuredAt: WORKOUT.endedAt })
  })

  it('returns null without records', () => {
    expect(findLatestSample([])).toBeNull()
  })
})

describe('toHealthValues', () => {
  it('maps an empty aggregate to null', () => {
    expect(toHealthValues(0, undefined)).toEqual({ avgHeartRateBpm: null, activeKcal: null })
  })
})
