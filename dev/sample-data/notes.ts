import type { ServiceContext } from '@/services/dependencies'
import { createSamplePhotoUri } from '@dev/fakes/fake-photo-picker'
import { upsertNote } from '@/db/notes/notes'
import { MS_PER_HOUR } from '@/domain/date'
import { addNotePhotos } from '@/services/notes/notes'

export const SAMPLE_NOTES = [
  { kind: 'note', isPinned: true, text: 'Packing list\n☑ Passport\n☐ Charger\n☐ Running shoes\n☐ Rain jacket' },
  { kind: 'idea', isPinned: false, text: 'Thesis topic\nHow sleep affects recall. Ask whether the lab has data from last year.' },
  { kind: 'note', isPinned: false, text: 'Overnight oats\n50 g oats\n150 ml milk\nHalf a banana' },
] as const

export async function loadNotesSamples(context: ServiceContext) {
  const { database, generateId, clock } = context
  const notes = SAMPLE_NOTES.map((note, noteIndex) =>
    ({ ...note, id: generateId(), updatedAt: clock.getNow() - noteIndex * 20 * MS_PER_HOUR }))
  for (const note of notes)
    await upsertNote(database, note)
  await addNotePhotos(context, { note: notes.at(-1)!, sourceUris: [createSamplePhotoUri(9)] })
}
