import type { Note, NoteWithPhotos } from '@/domain/notes/note'
import { noop } from 'es-toolkit/function/noop'
import { useEffect, useEffectEvent, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { splitNoteText } from '@/domain/notes/note'
import { useAddNotePhotosMutation, useDeleteNoteMutation, useSaveNoteMutation } from '@/hooks/queries/notes'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useAutosave } from '@/hooks/use-autosave'
import { useConfirmations, useDiscardConfirmation } from '@/hooks/use-confirmations'
import { useServices } from '@/hooks/use-services'
import { showUndoToast } from '@/lib/toast'
/** Saves on every change. A note that is left without text and photos is deleted, with Undo, when its screen closes. */
export function useNoteEditor({ photos, ...storedNote }: NoteWithPhotos) {
  const { t } = useTranslation('notes')
  const navigation = useAppNavigation()
  const { clock } = useServices()
  const { confirmDelete } = useConfirmations()
  const saveNoteMutation = useSaveNoteMutation()
  const deleteNoteMutation = useDeleteNoteMutation()
  const addNotePhotosMutation = useAddNotePhotosMutation()
  const [initialText] = useState(storedNote.text)
  const [note, setNote] = useState<Note>(storedNote)
  const hasPhotos = photos.length > 0 || addNotePhotosMutation.isPending
  const isEmpty = ({ text }: Note) => text.trim() === '' && !hasPhotos
  const autosave = useAutosave(saveNoteMutation.mutate)
  const isUnsaved = autosave.hasFailed && !isEmpty(note)
  useDiscardConfirmation(isUnsaved && !deleteNoteMutation.isPending && !deleteNoteMutation.isSuccess)

  function changeNote(changes: Partial<Note>) {
    const changedNote = { ...note, ...changes }
    setNote(changedNote)
    if (!isEmpty(changedNote))
      autosave.saveValues(changedNote)
  }

  function offerUndo(text: string) {
    showUndoToast(t(`deleted.${note.kind}`), () => saveNoteMutation.mutate({ ...note, text }))
  }

  async function requestDeletion() {
    // Photo files cannot be restored.
    if (hasPhotos && !await confirmDelete(splitNoteText(note.text).title || t('untitled'), t('deletePhotosMessage')))
      return
    deleteNoteMutation.mutate(note.id, {
      onSuccess() {
        navigation.goBack()
        if (!hasPhotos)
          offerUndo(note.text)
      },
    })
  }

  const deleteEmptyNote = useEffectEvent(() => {
    if (!isEmpty(note) || !deleteNoteMutation.isIdle)
      return
    // Text that was erased letter by letter is stored only as its first letter.
    const restorableText = storedNote.text.length > Math.max(1, initialText.length) ? storedNote.text : initialText
    // The mutation shows its own failure. A callback of `mutate` would be dropped when the screen unmounts.
    deleteNoteMutation.mutateAsync(note.id).then(() => restorableText !== '' && offerUndo(restorableText), noop)
  })
  useEffect(() => navigation.addListener('beforeRemove', () => deleteEmptyNote()), [navigation])

  return {
    note,
    isEmpty: isEmpty(note),
    isAddingPhotos: addNotePhotosMutation.isPending,
    isUnsaved,
    retrySave: () => autosave.saveValues(note),
    changeNote,
    changeText: (text: string) => text !== note.text && changeNote({ text, updatedAt: clock.getNow() }),
    addPhotos: (sourceUris: string[]) => addNotePhotosMutation.mutate({ note, sourceUris }),
    requestDeletion,
  }
}
