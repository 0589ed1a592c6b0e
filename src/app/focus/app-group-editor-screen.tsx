import type { ScreenProps } from '@/config/routes'
import type { AppGroup } from '@/domain/focus/app-group'
import type { AppGroupFormOutput, AppGroupFormValues } from '@/domain/focus/app-group-form'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { AppSelectionField } from '@/components/focus/app-selection-field'
import { RestrictionFields } from '@/components/focus/restriction-fields'
import { ScreenTimeGate } from '@/components/focus/screen-time-gate'
import { FormScreen } from '@/components/form/form-screen'
import { TextField } from '@/components/form/text-field'
import { Notice } from '@/components/ui/notice'
import { QueryScreen } from '@/components/ui/query-state'
import { createAppGroupSchema, toAppGroupFormValues } from '@/domain/focus/app-group-form'
import { useSubjectDeletionConfirmation } from '@/hooks/feed/use-subject-deletion-confirmation'
import { useLooseningConfirmation } from '@/hooks/focus/use-loosening-confirmation'
import { useAppGroupQuery, useDeleteAppGroupMutation, useSaveAppGroupMutation, useStartChallengeMutation } from '@/hooks/queries/focus'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { useGeneratedId } from '@/hooks/use-generated-id'

function AppGroupForm({ group, isChallenge }: { group?: AppGroup, isChallenge?: boolean }) {
  const { t } = useTranslation('focus')
  const confirmDelete = useSubjectDeletionConfirmation(group?.id)
  const saveAppGroupMutation = useSaveAppGroupMutation()
  const deleteAppGroupMutation = useDeleteAppGroupMutation()
  const startChallengeMutation = useStartChallengeMutation()
  const newGroupId = useGeneratedId()
  const groupId = group?.id ?? newGroupId
  const confirmLoosening = useLooseningConfirmation(groupId)
  const defaultName = isChallenge ? t('editor.nameExample') : ''
  const form = useForm<AppGroupFormValues, unknown, AppGroupFormOutput>({
    resolver: zodResolver(createAppGroupSchema(useFieldSchemas())),
    defaultValues: toAppGroupFormValues(group, defaultName),
  })
  const editorTitle = t(group ? 'editor.editTitle' : 'groups.new')

  async function saveGroup(values: AppGroupFormOutput) {
    await saveAppGroupMutation.mutateAsync({ ...values, id: groupId })
    if (isChallenge)
      await startChallengeMutation.mutateAsync(groupId)
  }

  async function requestRemoval(name: string) {
    if (await confirmDelete(name, t('editor.deleteMessage')))
      deleteAppGroupMutation.mutate(groupId)
  }

  return (
    <FormScreen
      title={isChallenge ? t('challenge.setLimit') : editorTitle}
      form={form}
      submitLabel={isChallenge ? t('challenge.start') : undefined}
      confirmSubmit={confirmLoosening}
      onSubmit={saveGroup}
      onDelete={group && !isChallenge ? () => requestRemoval(group.name) : undefined}
    >
      <TextField control={form.control} name="name" label={t('editor.name')} placeholder={t('editor.nameExample')} />
      <ScreenTimeGate><AppSelectionField control={form.control} /></ScreenTimeGate>
      <RestrictionFields form={form} />
      <Notice message={t('editor.changeRule')} />
    </FormScreen>
  )
}

function ExistingAppGroupForm({ groupId, isChallenge }: { groupId: string, isChallenge?: boolean }) {
  const { t } = useTranslation('focus')
  const query = useAppGroupQuery(groupId)
  return (
    <QueryScreen title={t('editor.editTitle')} query={query}>
      {group => <AppGroupForm group={group} isChallenge={isChallenge} />}
    </QueryScreen>
  )
}

export function AppGroupEditorScreen({ route }: ScreenProps<'AppGroupEditor'>) {
  const { groupId, isChallenge } = route.params ?? {}
  return groupId === undefined
    ? <AppGroupForm isChallenge={isChallenge} />
    : <ExistingAppGroupForm groupId={groupId} isChallenge={isChallenge} />
}
