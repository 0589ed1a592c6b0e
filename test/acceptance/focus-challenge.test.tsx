import type { TestContext } from '@test/support/test-context'
import { seedAppGroup } from '@test/support/focus'
import { fillField, pressButton, pressRole } from '@test/support/interactions'
import { advanceClock, createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { findChallenge } from '@/db/focus/challenge'
import { MS_PER_HOUR, toInstant } from '@/domain/date'
import { startChallenge } from '@/services/focus/start-challenge'
import { unlockApp } from '@/services/focus/unlock-app'

const MS_PER_DAY = 24 * MS_PER_HOUR

let context: TestContext
let groupId: string
beforeEach(async () => {
  context = await createAppContext()
  groupId = await seedAppGroup(context)
})

function renderChallenge() {
  return renderApp(context, { name: 'Challenge' })
}

describe('starting the challenge', () => {
  beforeEach(renderChallenge)

  it('shows seven consecutive dates for a new group', async () => {
    await pressButton('Create a social media group')
    await pressButton('Choose apps')
    await pressRole('checkbox', 'TikTok')
    await pressButton('Done · 1 app')
    await pressButton('Start the challenge')

    expect(screen.getByRole('heading', { name: 'Day 1 of 7' })).toBeOnTheScreen()
    expect(screen.getAllByLabelText(/ 1[3-9] January: no result$/)).toHaveLength(7)
  })

  it('starts tomorrow when it loosens the limit of an existing group', async () => {
    await pressButton('Social, 3 opens a day')
    await fillField('Opens a day', '8')
    await pressButton('Start the challenge')

    expect(screen.getByRole('heading', { name: 'Starts tomorrow' })).toBeOnTheScreen()
  })
})

describe('a running challenge', () => {
  beforeEach(() => startChallenge(context, groupId))

  it('succeeds when the seventh date is complete', async () => {
    await renderChallenge()
    await advanceClock(context, 6 * MS_PER_DAY)
    expect(screen.getByRole('heading', { name: 'Day 7 of 7' })).toBeOnTheScreen()

    await advanceClock(context, MS_PER_DAY)

    expect(screen.getByRole('heading', { name: 'Challenge complete' })).toBeOnTheScreen()
  })

  it('neither counts nor fails a date with enforcement off', async () => {
    context.screenTime.addEnforcementGap({ startAt: toInstant('2027-01-15', 600), endAt: toInstant('2027-01-15', 700) })
    context.clock.advanceBy(7 * MS_PER_DAY)

    await renderChallenge()

    expect(screen.getByRole('heading', { name: 'Day 7 of 7' })).toBeOnTheScreen()
    expect(screen.getByText('6 of 7 days met')).toBeOnTheScreen()
  })

  describe('when a looser limit is saved', () => {
    beforeEach(async () => {
      await renderChallenge()
      await pressButton(/^Social/)
      await pressButton('Edit group')
      await fillField('Opens a day', '500')
      await pressButton('Save')
    })

    it('ends after a confirmation', async () => {
      await pressButton('Save and end the challenge')
      await pressButton('Back')

      expect(screen.getByText(/^You loosened the limits of Social/)).toBeOnTheScreen()
    })

    it('continues, with the input kept, when the confirmation is cancelled', async () => {
      await pressButton('Cancel')

      expect(screen.getByLabelText('Opens a day')).toHaveDisplayValue('500')
      expect(await findChallenge(context.database)).toMatchObject({ state: 'running', group: { pendingChange: null } })
    })
  })

  it('restarts tomorrow after today is lost', async () => {
    await unlockApp(context, { appToken: 'Instagram', mode: 'ignore' })
    await renderChallenge()

    await pressButton('Restart the challenge')

    expect(screen.getByRole('heading', { name: 'Starts tomorrow' })).toBeOnTheScreen()
  })

  it('returns to the set-up after a cancellation', async () => {
    await renderChallenge()

    await pressButton('Give up')
    await pressButton('Give up')

    expect(screen.getByRole('heading', { name: 'Choose a group' })).toBeOnTheScreen()
  })
})
