import type { TestContext } from '@test/support/test-context'
import type { Limit } from '@/domain/focus/limit'
import { createScheduleLimit, loadAppGroup, seedAppGroup } from '@test/support/focus'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, changeAppState, createAppContext, launchApp, quitApp, renderApp } from '@test/support/render-app'
import { TEST_NOW } from '@test/support/test-context'
import { screen } from '@testing-library/react-native'
import { MS_PER_HOUR, MS_PER_MINUTE, toInstant } from '@/domain/date'
import { createUsageLimit } from '@/domain/focus/limit'

const FOCUS_TAB = { name: 'Tabs', params: { screen: 'Focus' } } as const
const MS_UNTIL_MIDNIGHT = 14 * MS_PER_HOUR
const MORNING_SCHEDULE = createScheduleLimit(9, 12, [3])

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  context.screenTime.setPermissionStatus('granted')
})

async function renderWithGroup(options?: Parameters<typeof seedAppGroup>[1]) {
  const groupId = await seedAppGroup(context, options)
  await renderApp(context, FOCUS_TAB)
  return groupId
}

async function openLimitedApp() {
  context.screenTime.openApp('Instagram')
  await changeAppState('active')
}

async function choosePauseAction(buttonName: string) {
  await openLimitedApp()
  await advanceClock(context, 5000)
  await pressButton(buttonName)
}

describe('3 of 3 opens', () => {
  beforeEach(async () => {
    await renderWithGroup({ streak: 4 })
    for (let openIndex = 0; openIndex < 3; openIndex++) {
      await choosePauseAction('Continue once')
      await advanceClock(context, 5 * MS_PER_MINUTE)
    }
  })

  it('reach the limit', () => {
    expect(screen.getByRole('button', { name: 'Social, 4-day streak, 3 of 3 opens today, Limit reached' })).toBeOnTheScreen()
  })

  it('raise the streak from 4 to 5 at midnight', async () => {
    await advanceClock(context, MS_UNTIL_MIDNIGHT)

    expect(screen.getByRole('button', { name: 'Social, 5-day streak, 0 of 3 opens today, On track' })).toBeOnTheScreen()
  })
})

describe('the Ignore 30 minutes button', () => {
  beforeEach(async () => {
    await renderWithGroup({ streak: 4 })
    await choosePauseAction('Ignore 30 minutes')
  })

  it('warns that the streak will be lost', () => {
    expect(screen.getByText(/your streak for Social will be lost/)).toBeOnTheScreen()
  })

  it.each([
    { elapsedMs: 30 * MS_PER_MINUTE - 1, expectedCount: 0 },
    { elapsedMs: 30 * MS_PER_MINUTE, expectedCount: 1 },
  ])('leads to $expectedCount pause screens after $elapsedMs ms', async ({ elapsedMs, expectedCount }) => {
    await pressButton('Ignore and lose the streak')
    await advanceClock(context, elapsedMs)

    await openLimitedApp()

    expect(screen.queryAllByRole('button', { name: 'Continue once' })).toHaveLength(expectedCount)
  })

  it('loses today at once', async () => {
    await pressButton('Ignore and lose the streak')

    expect(screen.getByText('Today is lost')).toBeOnTheScreen()
  })

  it('resets the streak at midnight', async () => {
    await pressButton('Ignore and lose the streak')

    await advanceClock(context, MS_UNTIL_MIDNIGHT)

    expect(screen.getByRole('button', { name: /^Social, 0-day streak/ })).toBeOnTheScreen()
  })
})

describe('streak', () => {
  it('includes the days on which the app was closed', async () => {
    await renderWithGroup({ streak: 4 })
    await quitApp(context)
    context.clock.advanceBy(72 * MS_PER_HOUR)

    await launchApp(context, FOCUS_TAB)

    expect(screen.getByRole('button', { name: /^Social, 7-day streak/ })).toBeOnTheScreen()
  })

  it('reports a date without enforcement', async () => {
    context.screenTime.addEnforcementGap({ startAt: toInstant('2027-01-11', 600), endAt: toInstant('2027-01-11', 700) })
    await renderWithGroup({ streak: 4 })

    await pressButton(/^Social, 3-day streak/)

    expect(screen.getByText(/^Limits were off on 11 Jan\./)).toBeOnTheScreen()
  })
})

describe('pause screen', () => {
  it('enables Continue once and Ignore after five seconds', async () => {
    await renderWithGroup()
    await openLimitedApp()
    const listEnabledChoices = () => screen.queryAllByRole('button', { name: /^(Continue once|Ignore 30)/, disabled: false })

    await advanceClock(context, 4999)
    expect(screen.getByRole('timer', { name: '1 second left' })).toBeOnTheScreen()
    expect(listEnabledChoices()).toHaveLength(0)

    await advanceClock(context, 1)
    expect(listEnabledChoices()).toHaveLength(2)
  })

  it('closes at once, without counting an open', async () => {
    await renderWithGroup()
    await openLimitedApp()

    await pressButton('Close')

    expect(context.screenTime.pauseOutcomes).toEqual(['close'])
    expect(screen.getByRole('button', { name: /0 of 3 opens today/ })).toBeOnTheScreen()
  })

  it('shows today’s use when the app is launched with a pending request', async () => {
    await seedAppGroup(context, { limits: [createUsageLimit('minutes', 30)] })
    context.screenTime.addUsage('Instagram', 12)
    context.screenTime.openApp('Instagram')

    await renderApp(context)

    expect(screen.getByRole('heading', { name: 'Open Instagram?' })).toBeOnTheScreen()
    expect(screen.getByText('12 of 30 min today')).toBeOnTheScreen()
  })

  it('shows another phrase for the next request', async () => {
    // A multiple of the phrase count, in seconds.
    context.clock.setNow(1_800_000_000_000)
    await renderWithGroup()
    await openLimitedApp()
    expect(screen.getByText('What did you come here to do?')).toBeOnTheScreen()

    await advanceClock(context, 1000)
    await openLimitedApp()

    expect(screen.getByText('It will all still be there later.')).toBeOnTheScreen()
  })

  it('returns to the app for five minutes after Continue once', async () => {
    await renderWithGroup()

    await choosePauseAction('Continue once')

    expect(context.screenTime.pauseOutcomes).toEqual(['continue'])
    expect(screen.getByRole('button', { name: /1 of 3 opens today, Unlocked until 10:05/ })).toBeOnTheScreen()
  })

  it.each<[string, Limit]>([
    ['a spent limit', createUsageLimit('minutes', 30)],
    ['an active schedule', MORNING_SCHEDULE],
  ])('warns before continuing past %s, then fails the day', async (_name, limit) => {
    await renderWithGroup({ limits: [limit] })
    context.screenTime.addUsage('Instagram', 30)

    await choosePauseAction('Continue once')
    expect(screen.getByText('Your streak for Social will be lost.')).toBeOnTheScreen()
    await pressButton('Continue and lose the streak')

    expect(screen.getByText('Today is lost')).toBeOnTheScreen()
  })

  it('changes nothing when the Ignore confirmation is cancelled', async () => {
    const groupId = await renderWithGroup()
    await choosePauseAction('Ignore 30 minutes')

    await pressButton('Cancel')

    expect(await loadAppGroup(context, groupId)).toMatchObject({ ignoredUntil: null, today: { opens: 0, result: null } })
  })

  it('is dismissed when the user leaves the app', async () => {
    await renderWithGroup()
    await openLimitedApp()

    await changeAppState('background')
    await changeAppState('active')

    expect(screen.getByRole('heading', { name: 'Focus' })).toBeOnTheScreen()
  })

  it('is not shown for a request older than ten minutes', async () => {
    await seedAppGroup(context)
    context.screenTime.openApp('Instagram')
    context.clock.advanceBy(11 * MS_PER_MINUTE)

    await renderApp(context, FOCUS_TAB)

    expect(screen.getByRole('heading', { name: 'Focus' })).toBeOnTheScreen()
  })

  it('leads to the groups when the shielded app matches no selection', async () => {
    await seedAppGroup(context)
    context.screenTime.setPauseRequest({ appToken: null, appName: null, requestedAt: TEST_NOW })
    await renderApp(context)

    await pressButton('Show my groups')

    expect(screen.getByRole('heading', { name: 'Groups' })).toBeOnTheScreen()
  })
})

describe('groups', () => {
  async function startNewGroup() {
    await renderApp(context, FOCUS_TAB)
    await pressButton('Create a group')
    await fillField('Name', 'Video')
    await pressButton('Choose apps')
  }

  it('shields the apps of a new group', async () => {
    await startNewGroup()
    await fillField('Search apps', 'you')
    await pressRole('checkbox', 'YouTube')
    await pressButton('Done · 1 app')
    await fillField('Minutes a day', '45')
    await pressButton('Save')

    expect(screen.getByRole('button', { name: 'Video, 0-day streak, 0 of 45 min today, On track' })).toBeOnTheScreen()
    expect(context.screenTime.isAppShielded('YouTube')).toBe(true)
  })

  it('creates an overnight schedule with apps from the system picker', async () => {
    context.screenTime.appPicker = { kind: 'system', pickApps: async () => ['Netflix'] }
    await startNewGroup()
    await pressRole('radio', 'Schedule')
    await pressRole('checkbox', 'Sat')
    await fillField('Blocked from', '23:30')
    await pressButton('Save')

    expect(context.screenTime.listShieldRules()).toMatchObject([
      { appTokens: ['Netflix'], schedules: [{ weekdays: [0, 1, 2, 3, 4, 5], startMinute: 1410, endMinute: 420 }] },
    ])
  })

  it('shows the validation errors of an invalid group', async () => {
    await startNewGroup()
    await pressButton('Done · 0 apps')
    await fillField('Minutes a day', '0')
    await pressButton('Save')

    expect(screen.getByText('Choose at least one app.')).toBeOnTheScreen()
    expect(screen.getByText('Enter a number from 1 to 1,440.')).toBeOnTheScreen()
  })

  describe('after a limit is raised', () => {
    beforeEach(async () => {
      await renderWithGroup()
      await pressButton(/^Social/)
      await pressButton('Edit group')
      await fillField('Opens a day', '10')
      await pressButton('Save')
    })

    it('shows the new limit as deferred', () => {
      expect(screen.getByText('0 of 3 opens today')).toBeOnTheScreen()
      expect(screen.getByText(/^From tomorrow: 10 opens a day/)).toBeOnTheScreen()
    })

    it('applies the new limit at midnight', async () => {
      await advanceClock(context, MS_UNTIL_MIDNIGHT)

      expect(screen.getByText('0 of 10 opens today')).toBeOnTheScreen()
    })
  })

  it('lifts the shield of a deleted group', async () => {
    await renderWithGroup()
    await pressButton(/^Social/)
    await pressButton('Edit group')

    await pressButton('Delete')
    await pressButton('Delete')

    expect(await screen.findByRole('button', { name: 'Create a group' })).toBeOnTheScreen()
    expect(context.screenTime.isAppShielded('Instagram')).toBe(false)
  })

  it('offers no seventh group', async () => {
    for (let groupIndex = 0; groupIndex < 5; groupIndex++)
      await seedAppGroup(context)

    await renderWithGroup()

    expect(screen.getByRole('button', { name: 'New group' })).toBeDisabled()
  })
})

describe('usage', () => {
  async function renderGroupScreen() {
    const groupId = await seedAppGroup(context, { limits: [createUsageLimit('minutes', 30)] })
    context.screenTime.addUsage('Instagram', 25)
    context.clock.advanceBy(24 * MS_PER_HOUR)
    context.screenTime.addUsage('Instagram', 10)
    await renderApp(context, { name: 'AppGroup', params: { groupId } })
  }

  it('charts seven days of minutes with the limit', async () => {
    await renderGroupScreen()

    expect(screen.getByRole('img'))
      .toHaveAccessibleName('Minutes, Limit 30, Fri: 0, Sat: 0, Sun: 0, Mon: 0, Tue: 0, Wed: 25, Thu: 10')
  })

  it('charts seven days of opens', async () => {
    await renderGroupScreen()
    await choosePauseAction('Continue once')

    await pressRole('radio', 'Opens')

    expect(screen.getByRole('img')).toHaveAccessibleName('Opens, Fri: 0, Sat: 0, Sun: 0, Mon: 0, Tue: 0, Wed: 0, Thu: 1')
  })

  it('labels estimated minutes as approximate', async () => {
    context.screenTime.isUsageEstimated = true

    await renderGroupScreen()

    expect(screen.getByText('≈ 10 of 30 min today')).toBeOnTheScreen()
    expect(screen.getByText(/^Minutes are approximate/)).toBeOnTheScreen()
  })
})

describe('permission', () => {
  it('explains a revoked permission and links to Settings', async () => {
    const onSettingsOpened = jest.fn()
    context.systemSettingsRequests.subscribe(onSettingsOpened)
    await renderWithGroup()
    context.screenTime.setPermissionStatus('denied')
    await changeAppState('active')

    await pressButton('Open Settings')

    expect(screen.getByRole('heading', { name: 'App limits are off' })).toBeOnTheScreen()
    expect(onSettingsOpened).toHaveBeenCalledTimes(1)
  })

  it('reports that the iOS shield needs notifications', async () => {
    context.notifications.setPermissionStatus('denied')

    await renderWithGroup()

    expect(screen.getByText(/^With notifications off/)).toBeOnTheScreen()
  })

  it('can be granted from Focus after onboarding skipped it', async () => {
    context.screenTime.setPermissionStatus('undetermined')
    await renderApp(context, FOCUS_TAB)

    await pressButton('Allow')

    expect(screen.getByRole('button', { name: 'Create a group' })).toBeOnTheScreen()
  })
})
