import type { CardioSession } from './cardio-session'
import { MS_PER_HOUR } from '@/domain/date'
import { finishSession, getMainType, pauseTimer } from './cardio-session'

const STARTED_AT = 1_800_000_000_000
const ACTIVE_SESSION: CardioSession = {
  id: 'run',
  startedAt: STARTED_AT,
  endedAt: null,
  resumedAt: STARTED_AT + 60_000,
  pausedAt: null,
  segments: [{ type: 'running', durationSec: 60, distanceM: null }],
  note: '',
}

describe('finishSession', () => {
  it('keeps the timed duration when the clock has moved back', () => {
    expect(finishSession(ACTIVE_SESSION, STARTED_AT - MS_PER_HOUR))
      .toMatchObject({ endedAt: STARTED_AT + 60_000, segments: [{ durationSec: 60 }] })
  })

  it('ends a paused session at the pause', () => {
    const pausedSession = pauseTimer(ACTIVE_SESSION, STARTED_AT + 1_800_000)

    expect(finishSession(pausedSession, STARTED_AT + 20 * MS_PER_HOUR).endedAt).toBe(STARTED_AT + 1_800_000)
  })

  it('ends a session that release 1.0 paused after its timed duration', () => {
    expect(finishSession({ ...ACTIVE_SESSION, resumedAt: null }, STARTED_AT + 20 * MS_PER_HOUR).endedAt).toBe(STARTED_AT + 60_000)
  })

  it('clamps the duration of a running segment to 24 hours', () => {
    expect(finishSession(ACTIVE_SESSION, STARTED_AT + 100 * MS_PER_HOUR))
      .toMatchObject({ endedAt: STARTED_AT + 24 * MS_PER_HOUR, segments: [{ durationSec: 86_400 }] })
  })
})

describe('getMainType', () => {
  it('adds up the segments of each type', () => {
    const run = { type: 'running', durationSec: 400, distanceM: null } as const

    expect(getMainType([run, { type: 'cycling', durationSec: 600, distanceM: null }, run])).toBe('running')
  })
})
