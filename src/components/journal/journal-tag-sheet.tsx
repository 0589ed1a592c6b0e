import type { JournalTag } from '@/domain/journal/journal-tag'
import { useTranslation } from 'react-i18next'
import { NameSheet } from '@/components/form/name-sheet'
import { listOtherNames } from '@/domain/names'
import { useDeleteJournalTagMutation, useJournalTagsQuery, useSaveJournalTagMutation } from '@/hooks/queries/journal'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useGeneratedId } from '@/hooks/use-generated-id'

interface JournalTagSheetProps {
  /** Without it, the sheet creates a tag. */
  tag?: JournalTag
  onSaved?: (tagId: string) => void
  onClose: () => void
}

export function JournalTagSheet({ tag, onSaved, onClose }: JournalTagSheetProps) {
  const { t } = useTranslation('journal')
  const { confirmDelete } = useConfirmations()
  const { data: tags = [] } = useJournalTagsQuery()
  const saveJournalTagMutation = useSaveJournalTagMutation()
  const deleteJournalTagMutation = useDeleteJournalTagMutation()
  const newTagId = useGeneratedId()
  const tagId = tag?.id ?? newTagId

  async function saveTag(name: string) {
    await saveJournalTagMutation.mutateAsync({ id: tagId, name })
    onSaved?.(tagId)
  }

  async function requestDeletion(name: string) {
    if (await confirmDelete(name, t('tags.deleteMessage')))
      deleteJournalTagMutation.mutate(tagId, { onSuccess: onClose })
  }

  return (
    <NameSheet
      title={t(tag ? 'tags.edit' : 'tags.new')}
      label={t('tags.name')}
      defaultName={tag?.name}
      otherNames={listOtherNames(tags, tag?.name)}
      onSubmit={saveTag}
      onDelete={tag && (() => requestDeletion(tag.name))}
      onClose={onClose}
    />
  )
}
