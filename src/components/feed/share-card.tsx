import type { Share } from '@contracts/feed'
import { useTranslation } from 'react-i18next'
import { UserMenuButton } from '@/components/friends/user-menu-button'
import { PhotoStrip } from '@/components/photos/photo-strip'
import { Avatar } from '@/components/ui/avatar'
import { Button } from '@/components/ui/button'
import { Card, Divider } from '@/components/ui/card'
import { Column, Row } from '@/components/ui/layout'
import { SectionLoadError } from '@/components/ui/load-error'
import { Notice } from '@/components/ui/notice'
import { QueryState } from '@/components/ui/query-state'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { toLocalDate } from '@/domain/date'
import { useChangeAllowSaveMutation, useIsSharedRoutineSavedQuery, useSaveSharedRoutineMutation, useSharePhotosQuery, useWithdrawShareMutation } from '@/hooks/queries/feed'
import { useTodayDate } from '@/hooks/use-clock'
import { useDialogs } from '@/hooks/use-dialogs'
import { useFormatters } from '@/hooks/use-formatters'
import { ShareContent } from './share-content'

function SharePhotos({ share }: { share: Share }) {
  const { t } = useTranslation('feed')
  const query = useSharePhotosQuery(share)
  return query.error
    ? <SectionLoadError message={t('photosUnavailable')} />
    : <QueryState query={query}>{photos => <PhotoStrip photos={photos} />}</QueryState>
}

function SaveRoutineButton({ share }: { share: Share }) {
  const { t } = useTranslation('feed')
  const saveSharedRoutineMutation = useSaveSharedRoutineMutation()
  const { data: isSaved } = useIsSharedRoutineSavedQuery(share.id)
  if (isSaved)
    return <Notice tone="success" icon="checkmark-circle-outline" message={t('save.done')} />
  return (
    <Column gap="sm">
      <Button
        label={t('save.action')}
        icon={share.allowSave ? 'bookmark-outline' : 'lock-closed-outline'}
        isDisabled={!share.allowSave}
        isLoading={saveSharedRoutineMutation.isPending}
        onPress={() => saveSharedRoutineMutation.mutate(share.id)}
      />
      {!share.allowSave && (
        <Text variant="small" color="textSecondary" isCentered>{t('save.notAllowed', { name: share.ownerName })}</Text>
      )}
    </Column>
  )
}

function OwnerControls({ share }: { share: Share }) {
  const { t } = useTranslation('feed')
  const { requestConfirmation } = useDialogs()
  const changeAllowSaveMutation = useChangeAllowSaveMutation()
  const withdrawShareMutation = useWithdrawShareMutation()
  const names = share.recipientNames.join(', ')

  async function requestWithdrawal() {
    const texts = { title: t('withdraw.title'), message: t('withdraw.message'), confirmLabel: t('withdraw.action') }
    if (await requestConfirmation({ ...texts, isDestructive: true }))
      withdrawShareMutation.mutate(share.id)
  }

  return (
    <>
      <Divider />
      {share.payload.kind === 'routine' && (
        <SwitchRow
          label={t('share.allowSave')}
          value={changeAllowSaveMutation.isPending ? changeAllowSaveMutation.variables.allowSave : share.allowSave}
          onChange={allowSave => changeAllowSaveMutation.mutate({ shareId: share.id, allowSave })}
        />
      )}
      <Row>
        <Text variant="small" color="textSecondary" isFlexible>{names ? t('recipients', { names }) : t('noRecipients')}</Text>
        <Button
          label={t('withdraw.action')}
          variant="danger"
          isCompact
          isLoading={withdrawShareMutation.isPending}
          onPress={requestWithdrawal}
        />
      </Row>
    </>
  )
}

export function ShareCard({ share, isOwn }: { share: Share, isOwn: boolean }) {
  const { t } = useTranslation('feed')
  const { formatRelativeDate, formatTime } = useFormatters()
  const dateText = formatRelativeDate(toLocalDate(share.sharedAt), useTodayDate())
  return (
    <Card>
      <Row gap="md">
        <Avatar name={share.ownerName} />
        <Column isFlexible>
          <Text variant="bodyBold" numberOfLines={2}>{share.ownerName}</Text>
          <Text variant="caption" color="textSecondary">
            {`${t(`kinds.${share.payload.kind}`)} · ${dateText}, ${formatTime(share.sharedAt)}`}
          </Text>
        </Column>
        {!isOwn && <UserMenuButton user={{ userId: share.ownerId, displayName: share.ownerName }} />}
      </Row>
      {share.photoRefs.length > 0 && <SharePhotos share={share} />}
      <ShareContent payload={share.payload} />
      {isOwn && <OwnerControls share={share} />}
      {!isOwn && share.payload.kind === 'routine' && <SaveRoutineButton share={share} />}
    </Card>
  )
}
