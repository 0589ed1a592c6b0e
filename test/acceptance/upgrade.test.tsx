import { loadEveryArea } from '@test/support/area-reads'
import { pressButton } from '@test/support/interactions'
import { createReleaseEnvironment, openReleaseFixture, readReleaseArchive, RELEASE_VERSIONS } from '@test/support/release-fixture'
import { createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { omit } from 'es-toolkit'

describe.each(RELEASE_VERSIONS)('the database of release %s', (version) => {
  beforeEach(async () => renderApp(await createAppContext(await createReleaseEnvironment(version))))

  it('reopens its workout with both sets ticked', async () => {
    expect(await screen.findAllByRole('checkbox', { checked: true })).toHaveLength(2)
  })

  it('finishes its workout', async () => {
    await pressButton('Finish')
    await pressButton('Finish workout')

    expect(await screen.findByLabelText('Duration: 20 min')).toBeOnTheScreen()
    expect(screen.getByLabelText('Volume: 1,000 kg')).toBeOnTheScreen()
  })
})

describe.each(RELEASE_VERSIONS)('the archive of release %s', (version) => {
  async function restoreReleaseArchive() {
    const { clock } = await createReleaseEnvironment(version)
    const context = await createAppContext({ clock })
    context.documents.setNextDocument(readReleaseArchive(version))
    await renderApp(context, { name: 'Restore' })
    await pressButton('Choose a backup')
    await pressButton('Restore this backup')
    await pressButton('Replace')
    await pressButton('Done')
    return context
  }

  it('restores the greeting and the last workout of Home', async () => {
    await restoreReleaseArchive()

    expect(await screen.findByRole('heading', { name: 'Hi, Ana' })).toBeOnTheScreen()
    expect(await screen.findByText('Leg day')).toBeOnTheScreen()
  })

  it('gives every area the same data as the upgraded database', async () => {
    const { appGroups, ...areas } = await loadEveryArea(await openReleaseFixture(version))
    // A restore marks today's usage as unenforced.
    const expectedAreas = {
      ...omit(areas, ['challenge']),
      appGroups: appGroups.map(group => omit(group, ['today', 'recentDays'])),
    }

    const context = await restoreReleaseArchive()

    expect(await loadEveryArea(context)).toMatchObject(expectedAreas)
  })
})
