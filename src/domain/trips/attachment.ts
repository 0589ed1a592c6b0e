/** The fields of a trip that link an item of another area. */
export const ATTACHMENT_FIELDS = ['packingNoteId', 'albumId'] as const
export type AttachmentField = typeof ATTACHMENT_FIELDS[number]

export const ATTACHMENT_ICONS = { packingNoteId: 'checkbox-outline', albumId: 'images-outline' } as const
