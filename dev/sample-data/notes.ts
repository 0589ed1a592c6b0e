import type { ServiceContext } from '@/services/dependencies'
import { upsertNote } from '@/db/notes/notes'
import { MS_PER_HOUR } from '@/domain/date'

export const SAMPLE_NOTES = [
  { kind: 'note', isPinned: true, text: 'Packing list\nPassport, charger, running shoes and a rain jacket.' },
  { kind: 'idea', isPinned: false, text: 'Thesis topic\nHow sleep affects recall. Ask whether the lab has data from last year.' },
  { kind: 'note', isPinned: false, text: 'Overnight oats\n50 g oats\n150 ml milk\nHalf a banana' },
] as const

export async function loadNotesSamples({ database, generateId, clock }: ServiceContext) {
  for (const [noteIndex, note] of SAMPLE_NOTES.entries())
    await upsertNote(database, { ...note, id: generateId(), updatedAt: clock.getNow() - noteIndex * 20 * MS_PER_HOUR })
}
