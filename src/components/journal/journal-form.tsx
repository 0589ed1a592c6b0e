import type { FieldValues } from 'react-hook-form'
import type { FieldProps } from '@/components/form/field'
import type { JournalDraft } from '@/domain/journal/journal-entry'
import type { Photo } from '@/domain/photo'
import type { JournalEditorState } from '@/services/journal/journal-editor'
import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect } from 'react'
import { useController, useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { DateField, TimeField } from '@/components/form/date-fields'
import { ErrorSummary } from '@/components/form/error-summary'
import { FieldLayout } from '@/components/form/field'
import { SubmitButton } from '@/components/form/submit-button'
import { TextField } from '@/components/form/text-field'
import { PhotoStrip } from '@/components/photos/photo-strip'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Screen } from '@/components/ui/screen'
import { createJournalEntrySchema, MAX_JOURNAL_PHOTO_COUNT } from '@/domain/journal/journal-entry'
import { useAddJournalPhotosMutation, useDeleteJournalEntryMutation, useDeleteJournalPhotoMutation, useDiscardJournalDraftMutation, useSaveJournalDraftMutation, useSaveJournalEntryMutation } from '@/hooks/queries/journal'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useAutosave } from '@/hooks/use-autosave'
import { useTodayDate } from '@/hooks/use-clock'
import { useConfirmations, useDiscardConfirmation } from '@/hooks/use-confirmations'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useFormatters } from '@/hooks/use-formatters'
import { usePhotoPicker } from '@/hooks/use-photo-picker'
import { JournalTagsField } from './journal-tags-field'
import { MoodPicker } from './mood-picker'

const styles = StyleSheet.create({
  text: { minHeight: 140 },
})

function MoodField<Values extends FieldValues, Output>(props: FieldProps<Values, Output>) {
  const { field, fieldState } = useController(props)
  return (
    <FieldLayout label={props.label} errorMessage={fieldState.error?.message} isStacked>
      <MoodPicker value={field.value} onChange={field.onChange} />
    </FieldLayout>
  )
}

function PhotosSection({ photos, getDraft }: { photos: Photo[], getDraft: () => JournalDraft }) {
  const { t } = useTranslation()
  const addJournalPhotosMutation = useAddJournalPhotosMutation()
  const deleteJournalPhotoMutation = useDeleteJournalPhotoMutation()
  const remainingCount = MAX_JOURNAL_PHOTO_COUNT - photos.length
  const pickPhotos = usePhotoPicker(remainingCount, sourceUris =>
    addJournalPhotosMutation.mutate({ draft: getDraft(), sourceUris }))

  return (
    <>
      <PhotoStrip photos={photos} onRemove={deleteJournalPhotoMutation.mutate} />
      {remainingCount > 0 && (
        <Button
          icon="image-outline"
          label={t('photos.add')}
          variant="secondary"
          isLoading={addJournalPhotosMutation.isPending}
          onPress={pickPhotos}
        />
      )}
    </>
  )
}

/** The form's state. Every change is stored as a draft. */
function useDraftForm({ entryId, ...defaultValues }: JournalDraft) {
  const form = useForm({ resolver: zodResolver(createJournalEntrySchema(useFieldSchemas())), defaultValues })
  const { saveValues, hasFailed } = useAutosave(useSaveJournalDraftMutation().mutate)
  const { subscribe } = form

  useEffect(() => subscribe({
    formState: { values: true },
    callback: ({ values, type }) => {
      if (type === 'change')
        saveValues({ ...values, entryId })
    },
  }), [subscribe, saveValues, entryId])

  return { form, isUnsaved: hasFailed }
}

export function JournalForm({ draft, photos, isDraftStored }: JournalEditorState) {
  const { entryId } = draft
  const { t } = useTranslation('journal')
  const navigation = useAppNavigation()
  const { confirmDelete, confirmDiscard } = useConfirmations()
  const { formatDate } = useFormatters()
  const todayDate = useTodayDate()
  const discardJournalDraftMutation = useDiscardJournalDraftMutation()
  const saveJournalEntryMutation = useSaveJournalEntryMutation()
  const deleteJournalEntryMutation = useDeleteJournalEntryMutation()
  const { form, isUnsaved } = useDraftForm(draft)
  const { control } = form
  const isClosing = [saveJournalEntryMutation, discardJournalDraftMutation]
    .some(({ isPending, isSuccess }) => isPending || isSuccess)
  useDiscardConfirmation(isUnsaved && !isClosing)

  async function requestDiscard() {
    if (await confirmDiscard())
      discardJournalDraftMutation.mutate(entryId, { onSuccess: () => navigation.goBack() })
  }

  async function requestDeletion() {
    const message = photos.length > 0 ? t('deletePhotosMessage') : undefined
    if (entryId !== null && await confirmDelete(t('entryOfDate', { date: formatDate(draft.date) }), message))
      deleteJournalEntryMutation.mutate(entryId)
  }

  return (
    <Screen
      title={t(entryId === null ? 'new' : 'edit')}
      subtitle={isDraftStored && !isUnsaved ? t('draft.saved') : undefined}
      actions={(
        <>
          {isDraftStored && <Button label={t('draft.discard')} variant="ghost" isCompact onPress={requestDiscard} />}
          {entryId !== null && (
            <IconButton icon="trash-outline" color="danger" label={t('actions.delete')} onPress={requestDeletion} />
          )}
        </>
      )}
      footer={(
        <>
          {isUnsaved && <Notice tone="danger" message={t('errors.unsaved')} />}
          <ErrorSummary control={control} />
          <SubmitButton
            form={form}
            onSubmit={values => saveJournalEntryMutation.mutateAsync({ ...values, entryId })}
            onSaved={navigation.goBack}
          />
        </>
      )}
    >
      <Card>
        <MoodField control={control} name="mood" label={t('form.mood')} />
        <TextField
          control={control}
          name="text"
          label={t('form.text')}
          placeholder={t('form.textHint')}
          multiline
          style={styles.text}
        />
        <JournalTagsField control={control} name="tagIds" label={t('tags.title')} />
        <PhotosSection photos={photos} getDraft={() => ({ ...form.getValues(), entryId })} />
      </Card>
      <Card>
        <DateField control={control} name="date" label={t('form.date')} maxDate={todayDate} />
        <TimeField control={control} name="minuteOfDay" label={t('form.time')} />
      </Card>
    </Screen>
  )
}
