import type { TestContext } from '@test/support/test-context'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { createTestContext } from '@test/support/test-context'
import { listJournalPage } from '@/db/journal/entries'
import { deleteJournalTag } from '@/db/journal/tags'
import { PHOTO_DIRECTORY } from '@/services/photos'
import { deleteJournalEntry, discardJournalDraft, loadJournalEditorState, saveJournalEntry } from './journal-editor'
import { addJournalPhotos } from './journal-photos'

const DRAFT = { entryId: null, date: '2027-01-13', minuteOfDay: 600, mood: 4 as const, text: '', tagIds: [] }

let context: TestContext
beforeEach(async () => {
  context = await createTestContext()
})

describe('a photo of a new entry', () => {
  beforeEach(() => addJournalPhotos(context, { draft: DRAFT, sourceUris: [createSamplePhotoUri(0)] }))

  it('keeps a draft without text', async () => {
    expect(await loadJournalEditorState(context, { entryId: null })).toMatchObject({ draft: DRAFT, isDraftStored: true })
  })

  it('loses its file when the draft is discarded', async () => {
    expect(await context.fileStore.listFiles(PHOTO_DIRECTORY)).toHaveLength(1)

    await discardJournalDraft(context, null)
    expect(await context.fileStore.listFiles(PHOTO_DIRECTORY)).toEqual([])
  })

  it('loses its file when the saved entry is deleted', async () => {
    await saveJournalEntry(context, DRAFT)
    const [entry] = await listJournalPage(context.database, {}, null)
    expect(await context.fileStore.listFiles(PHOTO_DIRECTORY)).toHaveLength(1)

    await deleteJournalEntry(context, entry!.id)
    expect(await context.fileStore.listFiles(PHOTO_DIRECTORY)).toEqual([])
  })
})

describe('saveJournalEntry', () => {
  it('leaves out a tag that was deleted after the draft chose it', async () => {
    await deleteJournalTag(context.database, 'work')
    await saveJournalEntry(context, { ...DRAFT, tagIds: ['work', 'rest'] })
    expect(await listJournalPage(context.database, {}, null)).toMatchObject([{ tagIds: ['rest'] }])
  })
})
