import type { AttachmentField } from '@/domain/trips/attachment'
import type { Trip } from '@/domain/trips/trip'
import type { ServiceContext } from '@/services/dependencies'
import { listAlbumNames, upsertAlbum } from '@/db/albums/albums'
import { upsertNote } from '@/db/notes/notes'
import { updateLocalTripFields } from '@/db/trips/trips'
import { createUniqueName } from '@/domain/names'
import { convertToChecklist } from '@/domain/notes/checklist'
import { i18n } from '@/lib/i18n'
import { commitWrite } from '@/services/commit-write'

/** Creates an album or a packing checklist that is named after `trip`, links it, and returns its ID. */
export function createAttachment(context: ServiceContext, { trip, field }: { trip: Trip, field: AttachmentField }) {
  const id = context.generateId()
  return commitWrite(context, ['trips', 'albums', 'notes'], async (transaction) => {
    if (field === 'albumId') {
      await upsertAlbum(transaction, { id, name: createUniqueName(trip.name, await listAlbumNames(transaction)) })
    }
    else {
      const text = convertToChecklist(i18n.t('attachments.packingText', { ns: 'trips', tripName: trip.name }))
      await upsertNote(transaction, { id, kind: 'note', text, isPinned: false, updatedAt: context.clock.getNow() })
    }
    await updateLocalTripFields(transaction, { tripId: trip.id, [field]: id })
    return id
  })
}
