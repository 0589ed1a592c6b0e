import { range } from 'es-toolkit'
import { MS_PER_MINUTE } from '@/domain/date'
import { createStudySession, DEFAULT_STUDY_PLAN } from './study-session'
import { advanceStudySession, applyStudyCommand, getStudyPhase, listStudyPhases } from './study-timer'

const toMs = (minutes: number) => minutes * MS_PER_MINUTE

/** Four rounds of 25 minutes with breaks of 5, started at instant 0. */
const SESSION = createStudySession('session', DEFAULT_STUDY_PLAN, 0)

describe('getStudyPhase', () => {
  it.each([
    [0, 'focus', 1, 1500],
    [25, 'break', 1, 300],
    [70, 'focus', 3, 900],
    [500, 'focus', 4, 0],
  ])('after %i min is the %s of round %i with %i s remaining', (elapsedMin, kind, roundNumber, remainingSec) => {
    expect(getStudyPhase(SESSION, toMs(elapsedMin))).toMatchObject({ kind, roundNumber, remainingSec })
  })
})

describe('advanceStudySession', () => {
  it('ends after the last focus phase, however late it is called', () => {
    expect(advanceStudySession(SESSION, toMs(600))).toMatchObject({ state: 'done', checkpointAt: toMs(115), focusMs: toMs(100) })
  })

  it('adds no time when the clock has moved back', () => {
    expect(advanceStudySession(SESSION, toMs(-60))).toMatchObject({ positionMs: 0, focusMs: 0 })
  })
})

describe('applyStudyCommand', () => {
  it('leaves breaks out of the focus time of a cancelled session', () => {
    expect(applyStudyCommand(SESSION, 'cancel', toMs(40)).focusMs).toBe(toMs(35))
  })

  it('leaves a pause out of the focus time', () => {
    const resumedSession = applyStudyCommand(applyStudyCommand(SESSION, 'pause', toMs(10)), 'resume', toMs(300))
    expect(applyStudyCommand(resumedSession, 'cancel', toMs(305)).focusMs).toBe(toMs(15))
  })

  it('leaves the skipped part of a phase out of the focus time', () => {
    const skippedSession = applyStudyCommand(SESSION, 'skip', toMs(10))
    expect(advanceStudySession(skippedSession, toMs(600)).focusMs).toBe(toMs(85))
  })

  it('stays paused after a skip', () => {
    const pausedSession = applyStudyCommand(SESSION, 'pause', toMs(10))
    expect(applyStudyCommand(pausedSession, 'skip', toMs(20))).toMatchObject({ state: 'paused', positionMs: toMs(25) })
  })

  it('completes the session when the last phase is skipped', () => {
    expect(applyStudyCommand(SESSION, 'skip', toMs(100)).state).toBe('done')
  })

  it('does not cancel a session whose time has run out', () => {
    expect(applyStudyCommand(SESSION, 'cancel', toMs(116)).state).toBe('done')
  })
})

describe('the end state', () => {
  const skipPhases = (phaseCount: number) =>
    range(phaseCount).reduce(session => applyStudyCommand(session, 'skip', 3000), SESSION)

  it('is cancelled when every phase is skipped', () => {
    expect(skipPhases(7)).toMatchObject({ state: 'cancelled', focusMs: 3000 })
  })

  it('is cancelled when the time runs out with less than half of the planned focus', () => {
    expect(advanceStudySession(skipPhases(6), toMs(600)).state).toBe('cancelled')
  })
})

describe('a long break', () => {
  it('replaces the break after every second round', () => {
    const phases = listStudyPhases({ ...DEFAULT_STUDY_PLAN, longBreakInterval: 2 })
    expect(phases.map(phase => phase.endMs / MS_PER_MINUTE)).toEqual([25, 30, 55, 70, 95, 100, 125])
  })
})

describe('a stopwatch', () => {
  const stopwatch = createStudySession('session', { ...DEFAULT_STUDY_PLAN, mode: 'stopwatch' }, 0)

  it.each([[59_999, 'cancelled'], [60_000, 'done']])('that is finished after %i ms is %s', (focusMs, state) => {
    expect(applyStudyCommand(stopwatch, 'skip', focusMs)).toMatchObject({ state, focusMs })
  })

  it('ends after 12 hours', () => {
    expect(advanceStudySession(stopwatch, toMs(2000))).toMatchObject({ state: 'done', focusMs: toMs(720) })
  })
})
