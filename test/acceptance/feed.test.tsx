import type { TestUser } from '@dev/test-users'
import type { TestContext } from '@test/support/test-context'
import type { RouteTarget } from '@/config/routes'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { createFriendship } from '@dev/test-users'
import { seedGoal } from '@test/support/goals'
import { seedFinishedWorkout, seedRoutine } from '@test/support/gym'
import { seedHabit } from '@test/support/habits'
import { pressButton, pressRole } from '@test/support/interactions'
import { quitApp, relaunchApp, renderApp } from '@test/support/render-app'
import { createSignedInApp, setConnected } from '@test/support/render-signed-in'
import { fetchShares, seedShare } from '@test/support/social'
import { setUpTestServer } from '@test/support/test-server'
import { fireEvent, screen, waitFor } from '@testing-library/react-native'
import { listRoutines } from '@/db/gym/routines'
import { addWorkoutPhotos } from '@/services/gym/workout-photos'

const server = setUpTestServer()

let ana: TestUser
let ben: TestUser
let context: TestContext
beforeEach(async () => {
  ({ ana, ben } = await server.createFriends())
  context = await createSignedInApp(server.getSettings(), ana)
})

function turnOffSwitch(name: string) {
  return fireEvent(screen.getByRole('switch', { name }), 'valueChange', false)
}

async function openShareSheet(target: RouteTarget, name: string) {
  await renderApp(context, target)
  await pressButton(`Share ${name}`)
}

async function openRoutineShareSheet() {
  await seedRoutine(context)
  await openShareSheet({ name: 'Tabs', params: { screen: 'Gym' } }, 'Push day')
}

async function openWorkoutShareSheet() {
  const workoutId = await seedFinishedWorkout(context, { name: 'Push', sets: [{ weightKg: 80, reps: 5 }] })
  await addWorkoutPhotos(context, { workoutId, sourceUris: [createSamplePhotoUri(0)] })
  await openShareSheet({ name: 'WorkoutSummary', params: { workoutId } }, 'Push')
}

async function shareWithBen() {
  await pressRole('checkbox', 'Ben')
  await pressButton('Share')
  await screen.findByText('Shared with 1 friend')
}

async function openFeedAsBen() {
  await quitApp(context)
  await renderApp(await createSignedInApp(server.getSettings(), ben), { name: 'Feed' })
}

describe('sharing', () => {
  it('disables Save with an explanation when allowSave is false', async () => {
    await openRoutineShareSheet()
    await turnOffSwitch('Friends can save a copy')
    await shareWithBen()

    await openFeedAsBen()

    expect(await screen.findByRole('button', { name: 'Save routine' })).toBeDisabled()
    expect(screen.getByText('Ana doesn’t allow saving this routine.')).toBeOnTheScreen()
  })

  it('warns that an item already has a post', async () => {
    await openRoutineShareSheet()
    await shareWithBen()

    await pressButton('Share Push day')

    expect(await screen.findByText(/^You’ve already shared this/)).toBeOnTheScreen()
  })

  it('reaches only the chosen friends', async () => {
    const chloe = await server.createUser('Chloe')
    await createFriendship(ana, chloe)
    await openRoutineShareSheet()

    await shareWithBen()

    expect(await fetchShares(ben)).toHaveLength(1)
    expect(await fetchShares(chloe)).toEqual([])
  })

  it('shows the photos and results of a workout to the friend', async () => {
    await openWorkoutShareSheet()
    await shareWithBen()

    await openFeedAsBen()

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen()
    expect(screen.getByText('1 set · best 80 kg × 5')).toBeOnTheScreen()
  })

  it('leaves the photos out on request', async () => {
    await openWorkoutShareSheet()
    await turnOffSwitch('Include photos')

    await shareWithBen()

    expect(await fetchShares(ben)).toMatchObject([{ photoRefs: [] }])
  })

  it('uses "without" for an anti-habit', async () => {
    const habitId = await seedHabit(context, { name: 'Smoking', kind: 'anti', startDate: '2026-12-14' })
    await openShareSheet({ name: 'HabitDetail', params: { habitId } }, 'Smoking')
    await shareWithBen()

    await openFeedAsBen()

    expect(await screen.findByText('30 days without')).toBeOnTheScreen()
  })

  it('distinguishes two friends with one name by their codes', async () => {
    await createFriendship(ana, await server.createUser('Ben'))

    await openRoutineShareSheet()

    expect(await screen.findByRole('checkbox', { name: `Ben (…${ben.friendCode.slice(4)})` })).toBeOnTheScreen()
  })

  it('keeps the sheet open with "No connection" offline', async () => {
    await openRoutineShareSheet()
    await setConnected(context, false)

    await pressRole('checkbox', 'Ben')
    await pressButton('Share')

    expect(screen.getByText(/^No connection/)).toBeOnTheScreen()
    expect(screen.getByRole('checkbox', { name: 'Ben' })).toBeChecked()
  })
})

describe('deleting a shared record offline', () => {
  const openHabitShareSheet = async () =>
    openShareSheet({ name: 'HabitDetail', params: { habitId: await seedHabit(context) } }, 'Read')
  const openGoalShareSheet = async () =>
    openShareSheet({ name: 'GoalDetail', params: { goalId: await seedGoal(context) } }, 'Read books')

  it.each([
    ['workout', openWorkoutShareSheet, 'More options'],
    ['routine', openRoutineShareSheet, 'Options for Push day'],
    ['habit', openHabitShareSheet, 'Options for Read'],
    ['goal', openGoalShareSheet, 'Edit goal'],
  ])('withdraws the post of a %s on reconnection', async (_description, openSheet, menuName) => {
    await openSheet()
    await shareWithBen()
    await setConnected(context, false)
    await pressButton(menuName)
    await pressButton('Delete')
    expect(screen.getByText(/Its post is also withdrawn/)).toBeOnTheScreen()
    await pressButton('Delete')

    await setConnected(context, true)

    await waitFor(async () => expect(await fetchShares(ben)).toEqual([]))
  })
})

describe('deleting a shared record online', () => {
  it('withdraws its post at once', async () => {
    await openRoutineShareSheet()
    await shareWithBen()
    expect(await fetchShares(ben)).toHaveLength(1)

    for (const buttonName of ['Options for Push day', 'Delete', 'Delete'])
      await pressButton(buttonName)

    await waitFor(async () => expect(await fetchShares(ben)).toEqual([]))
  })
})

describe('the feed', () => {
  it('does not offer a saved routine again', async () => {
    await seedShare(ben, ana)
    await renderApp(context, { name: 'Feed' })
    await pressButton('Save routine')
    await screen.findByText('Saved to your routines.')

    await relaunchApp(context, { name: 'Feed' })

    expect(await screen.findByText('Saved to your routines.')).toBeOnTheScreen()
  })

  it('saves a copy of a routine when that is allowed', async () => {
    await seedShare(ben, ana)
    await renderApp(context, { name: 'Feed' })

    await pressButton('Save routine')

    await screen.findByText('Saved to your routines.')
    expect(await listRoutines(context.database))
      .toMatchObject([{ name: 'Leg day', items: [{ exerciseId: 'squat-barbell', setCount: 3, reps: 5, restSec: 120 }] }])
  })

  it.each([
    [{ kind: 'goal', name: 'Read more', progress: 7, target: 20, unit: 'books' }, '7 of 20 books'],
    [{ kind: 'streak', name: 'Running', count: 5, period: 'weekly' }, '5 weeks in a row'],
  ] as const)('shows %j as soon as it is shared', async (payload, expectedText) => {
    await renderApp(context, { name: 'Feed' })

    await seedShare(ben, ana, { payload })

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
  })

  it('is readable after an offline launch', async () => {
    await seedShare(ben, ana)
    await renderApp(context, { name: 'Feed' })
    await screen.findByText('Leg day')
    await setConnected(context, false)

    await relaunchApp(context, { name: 'Feed' })

    expect(screen.getByText('Leg day')).toBeOnTheScreen()
  })
})

describe('the owner of a share', () => {
  beforeEach(async () => {
    await seedShare(ana, ben)
    await renderApp(context, { name: 'Feed' })
    await pressRole('radio', 'Shared by you')
    await screen.findByText('Shared with Ben')
  })

  it('can withdraw it', async () => {
    await pressButton('Withdraw')
    await pressButton('Withdraw')

    await screen.findByText('You haven’t shared anything')
    expect(await fetchShares(ben)).toEqual([])
  })

  it('can turn saving off afterwards', async () => {
    await turnOffSwitch('Friends can save a copy')

    await waitFor(async () => expect(await fetchShares(ben)).toMatchObject([{ allowSave: false }]))
  })
})

describe('a feed whose first download fails', () => {
  it('shows the posts after Try again', async () => {
    const { queryRows } = server.getDatabase()
    await seedShare(ben, ana)
    await queryRows('ALTER TABLE shares RENAME TO unavailable_shares')
    await renderApp(context, { name: 'Feed' })
    await screen.findByRole('heading', { name: 'Can’t reach Daykeel' })
      .finally(() => queryRows('ALTER TABLE unavailable_shares RENAME TO shares'))

    await pressButton('Try again')

    expect(await screen.findByText('Leg day')).toBeOnTheScreen()
  })
})
