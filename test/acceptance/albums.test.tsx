import type { TestContext } from '@test/support/test-context'
import { fillField, pressButton, runAndFlush } from '@test/support/interactions'
import { createAppContext, renderApp } from '@test/support/render-app'
import { screen } from '@testing-library/react-native'
import { upsertAlbum } from '@/db/albums/albums'
import { UserFacingError } from '@/lib/user-facing-error'
import { PHOTO_DIRECTORY } from '@/services/photos'

let context: TestContext
beforeEach(async () => {
  context = await createAppContext()
  await renderApp(context, { name: 'Albums' })
  await pressButton('New album')
  await fillField('Name', 'Summer')
  await pressButton('Save')
})

async function addThreePhotos() {
  await pressButton('Add photos')
  await pressButton('Choose from library')
}

function listPhotoFiles() {
  return context.fileStore.listFiles(PHOTO_DIRECTORY)
}

/** Encodes the first photo normally, and gives the second one the outcome of `encodeSecondPhoto`. */
function interceptSecondPhoto(encodeSecondPhoto: () => Promise<string>) {
  jest.spyOn(context.photoPicker, 'encodePhoto')
    .mockImplementationOnce(async sourceUri => sourceUri)
    .mockImplementationOnce(encodeSecondPhoto)
}

describe('a new album', () => {
  it('cannot have the name of another one', async () => {
    await pressButton('Back')
    await pressButton('New album')
    await fillField('Name', 'summer')

    await pressButton('Save')

    expect(screen.getByText(/already/)).toBeOnTheScreen()
  })
})

describe('an album that shares its name with another one', () => {
  it('can be saved unchanged', async () => {
    await upsertAlbum(context.database, { id: 'other', name: 'Summer' })
    await runAndFlush(() => context.dataChanges.emit('albums'))
    await pressButton('Edit album')

    await pressButton('Save')

    expect(screen.queryByRole('button', { name: 'Save' })).toBeNull()
  })
})

describe('adding photos', () => {
  it('copies several photos into the album', async () => {
    await addThreePhotos()
    await pressButton('Back')
    expect(screen.getByRole('button', { name: 'Summer, 3 photos' })).toBeOnTheScreen()
    expect(await listPhotoFiles()).toHaveLength(3)
  })

  it('shows the progress', async () => {
    interceptSecondPhoto(() => new Promise(() => {}))
    await addThreePhotos()
    expect(screen.getByLabelText('Adding photos: 1 of 3')).toBeOnTheScreen()
  })

  it('reports a failure and keeps the photos stored before it', async () => {
    interceptSecondPhoto(() => Promise.reject(new UserFacingError('encodePhoto failed', 'Unreadable photo')))
    await addThreePhotos()
    expect(screen.getByText('Unreadable photo')).toBeOnTheScreen()
    expect(screen.getByText('1 photo')).toBeOnTheScreen()
  })
})

describe('an album with photos', () => {
  beforeEach(addThreePhotos)

  it('moves to the next photo in the viewer', async () => {
    await pressButton('Photo 2 of 3')
    await pressButton('Next photo')
    expect(screen.getByRole('heading', { name: 'Photo 3 of 3' })).toBeOnTheScreen()
  })

  it('deletes the file of a removed photo', async () => {
    await pressButton('Photo 2 of 3')
    await pressButton('Remove photo')
    await pressButton('Remove')
    expect(await listPhotoFiles()).toHaveLength(2)
  })

  it('keeps its photos when it is renamed', async () => {
    await pressButton('Edit album')
    await fillField('Name', 'Menorca')
    await pressButton('Save')
    await pressButton('Back')
    expect(screen.getByRole('button', { name: 'Menorca, 3 photos' })).toBeOnTheScreen()
  })

  it('deletes every file when it is deleted', async () => {
    await pressButton('Edit album')
    await pressButton('Delete')
    await pressButton('Delete')
    expect(await screen.findByText('No albums yet')).toBeOnTheScreen()
    expect(await listPhotoFiles()).toEqual([])
  })
})
