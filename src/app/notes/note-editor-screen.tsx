import type { ScreenProps } from '@/config/routes'
import type { NoteWithPhotos } from '@/domain/notes/note'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FieldError } from '@/components/form/field'
import { NoteChecklist } from '@/components/notes/note-checklist'
import { PhotoStrip } from '@/components/photos/photo-strip'
import { Button, IconButton } from '@/components/ui/button'
import { Row } from '@/components/ui/layout'
import { Notice } from '@/components/ui/notice'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { TextInput } from '@/components/ui/text-input'
import { RADIUS, SPACING } from '@/config/tokens'
import { convertToChecklist, countChecklistItems } from '@/domain/notes/checklist'
import { MAX_NOTE_PHOTO_COUNT, MAX_NOTE_TEXT_LENGTH, NOTE_KINDS } from '@/domain/notes/note'
import { useNoteEditor } from '@/hooks/notes/use-note-editor'
import { useDeleteNotePhotoMutation, useNoteQuery } from '@/hooks/queries/notes'
import { useShareTextMutation } from '@/hooks/queries/sharing'
import { usePhotoPicker } from '@/hooks/use-photo-picker'
import { useTheme } from '@/hooks/use-theme'

const styles = StyleSheet.create({
  text: { minHeight: 320, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg, borderRadius: RADIUS.lg },
})

function NoteTextInput({ text, onChange }: { text: string, onChange: (text: string) => void }) {
  const { t } = useTranslation('notes')
  const { colors } = useTheme()
  return (
    <>
      <TextInput
        label={t('text')}
        placeholder={t('textHint')}
        value={text}
        maxLength={MAX_NOTE_TEXT_LENGTH}
        autoFocus={text === ''}
        multiline
        scrollEnabled={false}
        style={[styles.text, { backgroundColor: colors.surface }]}
        onChangeText={onChange}
      />
      {text.length >= MAX_NOTE_TEXT_LENGTH && (
        <FieldError message={t('validation.tooLong', { maxLength: MAX_NOTE_TEXT_LENGTH })} />
      )}
    </>
  )
}

function NoteActions({ note, isEmpty, changeNote, requestDeletion }: ReturnType<typeof useNoteEditor>) {
  const { t } = useTranslation('notes')
  const shareTextMutation = useShareTextMutation()
  return (
    <>
      <IconButton
        icon="share-outline"
        label={t('actions.sendAsText')}
        isDisabled={note.text.trim() === ''}
        onPress={() => shareTextMutation.mutate(note.text)}
      />
      <IconButton
        icon={note.isPinned ? 'bookmark' : 'bookmark-outline'}
        color={note.isPinned ? 'accent' : 'text'}
        label={t(note.isPinned ? 'unpin' : 'pin')}
        onPress={() => changeNote({ isPinned: !note.isPinned })}
      />
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('actions.delete')}
        isDisabled={isEmpty}
        onPress={requestDeletion}
      />
    </>
  )
}

function NoteEditor({ storedNote }: { storedNote: NoteWithPhotos }) {
  const { t } = useTranslation('notes')
  const editor = useNoteEditor(storedNote)
  const { note, changeNote, changeText } = editor
  const deleteNotePhotoMutation = useDeleteNotePhotoMutation()
  const [isChecklist, setIsChecklist] = useState(countChecklistItems(note.text).itemCount > 0)
  const remainingPhotoCount = MAX_NOTE_PHOTO_COUNT - storedNote.photos.length
  const pickPhotos = usePhotoPicker(remainingPhotoCount, editor.addPhotos)
  const NoteBody = isChecklist ? NoteChecklist : NoteTextInput
  const retryAction = { label: t('actions.retry'), onPress: editor.retrySave }

  function toggleChecklist() {
    if (!isChecklist)
      changeText(convertToChecklist(note.text))
    setIsChecklist(!isChecklist)
  }

  return (
    <Screen
      title={t(`kinds.${note.kind}`)}
      actions={<NoteActions {...editor} />}
      footer={editor.isUnsaved && <Notice tone="danger" message={t('errors.unsaved')} action={retryAction} />}
    >
      <SegmentedControl
        label={t('kind')}
        options={NOTE_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={note.kind}
        onChange={kind => changeNote({ kind })}
      />
      <Row isWrapping>
        <Button
          icon={isChecklist ? 'create-outline' : 'checkbox-outline'}
          label={t(isChecklist ? 'editText' : 'checklist')}
          variant="secondary"
          isCompact
          onPress={toggleChecklist}
        />
        <Button
          icon="camera-outline"
          label={remainingPhotoCount > 0 ? t('photos.add') : t('photoLimit', { maxCount: MAX_NOTE_PHOTO_COUNT })}
          variant="secondary"
          isCompact
          isDisabled={remainingPhotoCount <= 0}
          isLoading={editor.isAddingPhotos}
          onPress={pickPhotos}
        />
      </Row>
      <PhotoStrip photos={storedNote.photos} onRemove={deleteNotePhotoMutation.mutate} />
      <NoteBody text={note.text} onChange={changeText} />
    </Screen>
  )
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation()
  const query = useNoteQuery(route.params.noteId, route.params.kind)
  return (
    <QueryScreen title={t('areas.notes')} query={query}>{note => <NoteEditor key={note.id} storedNote={note} />}</QueryScreen>
  )
}
