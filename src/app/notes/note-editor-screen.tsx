import type { ScreenProps } from '@/config/routes'
import type { Note } from '@/domain/notes/note'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { FieldError } from '@/components/form/field'
import { IconButton } from '@/components/ui/button'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { TextInput } from '@/components/ui/text-input'
import { RADIUS, SPACING } from '@/config/tokens'
import { MAX_NOTE_TEXT_LENGTH, NOTE_KINDS } from '@/domain/notes/note'
import { useDeleteNoteMutation, useNoteQuery, useSaveNoteMutation } from '@/hooks/queries/notes'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useServices } from '@/hooks/use-services'
import { useTheme } from '@/hooks/use-theme'
import { showUndoToast } from '@/lib/toast'

const styles = StyleSheet.create({
  text: { minHeight: 320, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.lg, borderRadius: RADIUS.lg },
})

/** Saves on every change. */
function NoteEditor({ initialNote }: { initialNote: Note }) {
  const { t } = useTranslation('notes')
  const navigation = useAppNavigation()
  const { clock } = useServices()
  const { colors } = useTheme()
  const saveNoteMutation = useSaveNoteMutation()
  const deleteNoteMutation = useDeleteNoteMutation()
  const [note, setNote] = useState(initialNote)

  function changeNote(changes: Partial<Note>) {
    setNote({ ...note, ...changes })
    saveNoteMutation.mutate({ ...note, ...changes })
  }

  function handleDeleted() {
    navigation.goBack()
    showUndoToast(t(`deleted.${note.kind}`), () => saveNoteMutation.mutate(note))
  }

  return (
    <Screen
      title={t(`kinds.${note.kind}`)}
      actions={(
        <>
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
            isDisabled={note.text.trim() === ''}
            onPress={() => deleteNoteMutation.mutate(note.id, { onSuccess: handleDeleted })}
          />
        </>
      )}
    >
      <SegmentedControl
        label={t('kind')}
        options={NOTE_KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
        value={note.kind}
        onChange={kind => changeNote({ kind })}
      />
      <TextInput
        label={t('text')}
        placeholder={t('textHint')}
        value={note.text}
        maxLength={MAX_NOTE_TEXT_LENGTH}
        autoFocus={initialNote.text === ''}
        multiline
        scrollEnabled={false}
        style={[styles.text, { backgroundColor: colors.surface }]}
        onChangeText={text => changeNote({ text, updatedAt: clock.getNow() })}
      />
      {note.text.length >= MAX_NOTE_TEXT_LENGTH && (
        <FieldError message={t('validation.tooLong', { maxLength: MAX_NOTE_TEXT_LENGTH })} />
      )}
    </Screen>
  )
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>) {
  const { t } = useTranslation()
  const query = useNoteQuery(route.params.noteId, route.params.kind)
  return (
    <QueryScreen title={t('areas.notes')} query={query}>{note => <NoteEditor key={note.id} initialNote={note} />}</QueryScreen>
  )
}
