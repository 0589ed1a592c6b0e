import type { CardioSession } from './cardio-session'
import { MS_PER_HOUR } from '@/domain/date'
import { finishSession, getMainType } from './cardio-session'

const STARTED_AT = 1_800_000_000_000
const ACTIVE_SESSION: CardioSession = {
  id: 'run',
  startedAt: STARTED_AT,
  endedAt: null,
  resumedAt: STARTED_AT + 60_000,
  segments: [{ type: 'running', durationSec: 60, distanceM: null }],
  note: '',
}

describe('finishSession', () => {
  it('keeps the timed duration when the clock has moved back', () => {
    expect(finishSession(ACTIVE_SESSION, STARTED_AT - MS_PER_HOUR))
      .toMatchObject({ endedAt: STARTED_AT + 60_000, segments: [{ durationSec: 60 }] })
  })

  it('limits a forgotten segment to 24 hours', () => {
    expect(finishSession(ACTIVE_SESSION, STARTED_AT + 100 * MS_PER_HOUR).segments).toMatchObject([{ durationSec: 86_400 }])
  })
})

describe('getMainType', () => {
  it('adds up the segments of each type', () => {
    const run = { type: 'running', durationSec: 400, distanceM: null } as const

    expect(getMainType([run, { type: 'cycling', durationSec: 600, distanceM: null }, run])).toBe('running')
  })
})
