import { createLockScreenTimer } from './lock-screen-timer'

const mockNative = { start: jest.fn(), getInstances: jest.fn() }

jest.mock('expo-widgets/build/ExpoWidgets', () => ({
  __esModule: true,
  default: {
    LiveActivityFactory: class {
      start = mockNative.start
      getInstances = mockNative.getInstances
    },
  },
}))

const phase = { title: 'Rest', detail: 'All sets done', startAt: 1000, endAt: 91_000 }
const activity = { update: jest.fn(), end: jest.fn() }
const timer = createLockScreenTimer()

beforeEach(() => {
  mockNative.start.mockReset()
  mockNative.getInstances.mockReturnValue([])
})

describe('the Live Activity timer', () => {
  it('starts with its link, and turns stale at the end of the phase', async () => {
    await timer.showTimer('rest', { phases: [phase] })

    expect(mockNative.start).toHaveBeenCalledWith(expect.stringContaining('All sets done'), 'daykeel://timer/rest', 91_000)
  })

  it('updates a running activity', async () => {
    mockNative.getInstances.mockReturnValue([activity])

    await timer.showTimer('rest', { phases: [phase] })

    expect(activity.update).toHaveBeenCalledWith(expect.stringContaining('All sets done'), 91_000)
  })

  it('ends an activity that an earlier process has started', async () => {
    mockNative.getInstances.mockReturnValue([activity])

    await timer.hideTimer('rest')

    expect(activity.end.mock.calls[0][0]).toBe('immediate')
  })

  it('resolves when the user has turned Live Activities off', async () => {
    mockNative.start.mockImplementation(() => {
      throw Object.assign(new Error('Not supported'), { code: 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED' })
    })

    await expect(timer.showTimer('rest', { phases: [phase] })).resolves.toBeUndefined()
  })
})
