import type { Friend } from '@contracts/friends'
import type { ShareDraft } from '@/domain/feed/payloads'
import type { ShareSubject } from '@/domain/feed/share-subject'
import { zodResolver } from '@hookform/resolvers/zod'
import { useForm, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { MultiSelectField, SwitchField } from '@/components/form/choice-fields'
import { FieldLayout } from '@/components/form/field'
import { SubmitButton } from '@/components/form/submit-button'
import { NoFriendsState } from '@/components/friends/no-friends-state'
import { PhotoStrip } from '@/components/photos/photo-strip'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { QueryState } from '@/components/ui/query-state'
import { Sheet } from '@/components/ui/sheet'
import { listFriendOptions } from '@/domain/friends/friend-label'
import { usePublishShareMutation, useShareDraftQuery, useSharedSubjectIdsQuery } from '@/hooks/queries/feed'
import { useAcceptedFriendsQuery } from '@/hooks/queries/friends'
import { useGeneratedId } from '@/hooks/use-generated-id'
import { useTheme } from '@/hooks/use-theme'
import { showToast } from '@/lib/toast'
import { ShareContent } from './share-content'

interface ShareFormProps {
  subjectId: string
  draft: ShareDraft
  friends: readonly Friend[]
  onShared: () => void
}

function ShareForm({ subjectId, draft, friends, onShared }: ShareFormProps) {
  const { t } = useTranslation('feed')
  const { colors } = useTheme()
  const publishShareMutation = usePublishShareMutation()
  // One ID for every attempt, so that a retry after a lost response shares once.
  const shareId = useGeneratedId()
  const schema = z.object({
    recipientIds: z.array(z.string()).min(1, t('share.recipientsRequired')),
    allowSave: z.boolean(),
    hasPhotos: z.boolean(),
  })
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { recipientIds: [], allowSave: true, hasPhotos: true } })
  const photos = useWatch({ control: form.control, name: 'hasPhotos' }) ? draft.photos : []
  const hasPost = useSharedSubjectIdsQuery().data?.includes(subjectId)

  async function shareDraft({ recipientIds, allowSave }: z.output<typeof schema>) {
    await publishShareMutation.mutateAsync({ shareId, subjectId, payload: draft.payload, photos, recipientIds, allowSave })
    showToast(t('share.done', { count: recipientIds.length }))
  }

  return (
    <>
      {hasPost && publishShareMutation.isIdle && <Notice message={t('share.repeated')} />}
      <FieldLayout label={t('share.preview')} isStacked>
        <Card style={{ backgroundColor: colors.background }}>
          <PhotoStrip photos={photos} />
          <ShareContent payload={draft.payload} isExpanded />
        </Card>
      </FieldLayout>
      <MultiSelectField
        control={form.control}
        name="recipientIds"
        label={t('share.recipients')}
        options={listFriendOptions(friends)}
      />
      {draft.payload.kind === 'routine' && <SwitchField control={form.control} name="allowSave" label={t('share.allowSave')} />}
      {draft.photos.length > 0 && <SwitchField control={form.control} name="hasPhotos" label={t('share.includePhotos')} />}
      <SubmitButton form={form} submitLabel={t('share.action')} onSubmit={shareDraft} onSaved={onShared} />
    </>
  )
}

export function ShareSheet({ subject, onClose }: { subject: ShareSubject, onClose: () => void }) {
  const { t } = useTranslation('feed')
  const friendsQuery = useAcceptedFriendsQuery()
  const draftQuery = useShareDraftQuery(subject)
  return (
    <Sheet title={t('share.title')} onClose={onClose}>
      <QueryState query={friendsQuery}>
        {friends => friends.length === 0
          ? <NoFriendsState message={t('share.noFriends')} onNavigate={onClose} />
          : (
              <QueryState query={draftQuery}>
                {draft => <ShareForm subjectId={subject.id} draft={draft} friends={friends} onShared={onClose} />}
              </QueryState>
            )}
      </QueryState>
    </Sheet>
  )
}
