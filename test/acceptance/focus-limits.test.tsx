import type { TestContext } from '@test/support/test-context'
import type { Limit } from '@/domain/focus/limit'
import { sqlProbe } from '@test/support/app-activity'
import { createScheduleLimit, loadAppGroup, seedAppGroup } from '@test/support/focus'
import { seedActiveWorkout } from '@test/support/gym'
import { fillField, pressButton, pressRole, runAndFlush } from '@test/support/interactions'
import { advanceClock, changeAppState, createAppContext, renderApp } from '@test/support/render-app'
import { fireEvent, screen } from '@testing-library/react-native'
import { toInstant } from '@/domain/date'
import { createUsageLimit } from '@/domain/focus/limit'
import { unlockApp } from '@/services/focus/unlock-app'

const FOCUS_TAB = { name: 'Tabs', params: { screen: 'Focus' } } as const
const COMBINED_LIMITS = [
  createUsageLimit('minutes', 30),
  createUsageLimit('minutes', 60, [0, 6]),
  createScheduleLimit(22, 7),
  createUsageLimit('opens', 5),
]

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
})

async function openAppAt(date: string, hour: number) {
  await advanceClock(context, toInstant(date, hour * 60) - context.clock.getNow())
  context.screenTime.openApp('Instagram')
  await changeAppState('active')
  await advanceClock(context, 5000)
}

describe('the editor', () => {
  async function renderEditor(limits: Limit[] = [createUsageLimit('minutes', 30)]) {
    const groupId = await seedAppGroup(context, { limits })
    await renderApp(context, { name: 'AppGroupEditor', params: { groupId } })
    return groupId
  }

  it('combines minutes, a weekend value, a schedule and opens', async () => {
    const groupId = await renderEditor()

    await pressButton('More options')
    await pressButton('Set another value for some days')
    await runAndFlush(() => fireEvent.changeText(screen.getAllByLabelText('Minutes a day')[1]!, '60'))
    await pressButton('Add another limit')
    await pressButton('Add another limit')
    await pressButton('Save')

    expect((await loadAppGroup(context, groupId)).pendingChange?.restriction.limits).toEqual(COMBINED_LIMITS)
  })

  it('removes a limit from tomorrow', async () => {
    const groupId = await renderEditor(COMBINED_LIMITS)

    await pressButton('Remove limit 1')
    await pressButton('Remove limit 3')
    await pressButton('Save')

    expect((await loadAppGroup(context, groupId)).pendingChange?.restriction.limits).toEqual(COMBINED_LIMITS.slice(1, 3))
  })

  it('refuses a third schedule', async () => {
    await renderEditor([createScheduleLimit(22, 7), createScheduleLimit(9, 12)])

    await pressButton('Set another value for some days')
    await pressButton('Save')

    expect(screen.getByText('A group can have up to 2 schedules.')).toBeOnTheScreen()
  })

  it('saves a phrase that the pause screen shows', async () => {
    await renderEditor()
    await pressButton('More options')
    await fillField('Your phrase for the pause', 'Call your sister instead.')
    await pressButton('Save')

    await openAppAt('2027-01-13', 11)

    expect(screen.getByText('Call your sister instead.')).toBeOnTheScreen()
  })
})

describe('a combined group', () => {
  let groupId: string
  beforeEach(async () => {
    groupId = await seedAppGroup(context, { limits: COMBINED_LIMITS })
    await renderApp(context, FOCUS_TAB)
  })

  it('is evaluated by the limits of each weekday over a week', async () => {
    const week = [
      { date: '2027-01-13', minutes: 30, expectedUse: '0 of 30 min today' },
      { date: '2027-01-14', minutes: 45, expectedUse: '0 of 30 min today' },
      { date: '2027-01-15', minutes: 10, expectedUse: '0 of 30 min today' },
      { date: '2027-01-16', minutes: 45, expectedUse: '0 of 60 min today' },
      { date: '2027-01-17', minutes: 60, expectedUse: '0 of 60 min today' },
      { date: '2027-01-18', minutes: 5, expectedUse: '0 of 30 min today' },
    ]
    for (const { date, minutes, expectedUse } of week) {
      await openAppAt(date, 12)
      expect(screen.getByText(expectedUse)).toBeOnTheScreen()
      await pressButton('Continue once')
      context.screenTime.addUsage('Instagram', minutes)
    }
    await openAppAt('2027-01-19', 23)
    await pressButton('Continue once')
    await pressButton('Continue and lose the streak')

    const { recentDays } = await loadAppGroup(context, groupId)
    expect(recentDays.map(day => day.result)).toEqual(['passed', 'failed', 'passed', 'passed', 'passed', 'passed', 'failed'])
  })

  it('shows the end of the schedule in the pause heading', async () => {
    await openAppAt('2027-01-13', 23)

    expect(screen.getByRole('heading', { name: /^Blocked until 0?7:00$/ })).toBeOnTheScreen()
    expect(screen.queryByText('On track')).toBeNull()
  })

  it.each(['Continue once', 'Ignore 30 minutes'])('does not warn on %s once today is lost', async (buttonName) => {
    context.screenTime.addUsage('Instagram', 45)
    await openAppAt('2027-01-13', 12)

    await pressButton(buttonName)

    expect(context.screenTime.pauseOutcomes).toEqual(['continue'])
  })
})

describe('a group that is blocked during workouts', () => {
  beforeEach(async () => {
    await seedAppGroup(context, { isBlockedDuringWorkouts: true })
    await seedActiveWorkout(context)
    await renderApp(context)
  })

  it('offers only Close and the workout, which names the group', async () => {
    await openAppAt('2027-01-13', 11)
    expect(screen.queryByRole('button', { name: /Continue|Ignore/ })).toBeNull()

    await pressButton('Back to the workout')

    expect(screen.getByText('Blocked until you finish: Social')).toBeOnTheScreen()
  })

  it('shows the block on its card', async () => {
    await pressButton('Back')

    expect(screen.getByText('Blocked while you train')).toBeOnTheScreen()
  })

  it('reports a revoked permission on the workout and its card', async () => {
    context.screenTime.setPermissionStatus('denied')
    await changeAppState('active')
    expect(screen.getByText(/^Daykeel can’t block Social/)).toBeOnTheScreen()

    await pressButton('Back')

    expect(screen.getByText('Not blocked: permission is off')).toBeOnTheScreen()
  })

  it('is not read by a keystroke or a tick', async () => {
    const previousCount = sqlProbe.statements.length

    await fillField('Bench Press (Barbell) set 1, Weight', '8')
    await pressRole('checkbox', 'Bench Press (Barbell) set 1')

    expect(sqlProbe.statements.slice(previousCount).filter(sql => sql.includes('app_groups'))).toEqual([])
  })
})

describe('the Focus screen', () => {
  it('counts an app of two groups once in the totals', async () => {
    await seedAppGroup(context)
    await seedAppGroup(context, { name: 'Evening' })
    await unlockApp(context, { appToken: 'Instagram', mode: 'once' })
    context.screenTime.addUsage('Instagram', 20)

    await renderApp(context, FOCUS_TAB)

    // Today and the last seven days.
    expect(screen.getAllByText('20 min')).toHaveLength(2)
    expect(screen.getAllByText('1 open')).toHaveLength(2)
  })

  it('names the setting after the phone has refused the pause', async () => {
    await seedAppGroup(context)
    context.screenTime.isPauseRefused = async () => true

    await renderApp(context, FOCUS_TAB)

    expect(screen.getByText(/Display pop-up windows while running in the background/)).toBeOnTheScreen()
  })
})
