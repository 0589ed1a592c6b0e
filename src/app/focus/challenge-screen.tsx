import type { Challenge } from '@/domain/focus/challenge'
import { useTranslation } from 'react-i18next'
import { AppGroupCard } from '@/components/focus/app-group-card'
import { ChallengeSetup } from '@/components/focus/challenge-setup'
import { ResultPills } from '@/components/focus/result-pills'
import { ScreenTimeGate } from '@/components/focus/screen-time-gate'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { Column } from '@/components/ui/layout'
import { QueryFallback, QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { useChallengeSummary } from '@/hooks/focus/use-challenge-summary'
import { useAppGroupQuery, useChallengeQuery, useDeleteChallengeMutation, useStartChallengeMutation } from '@/hooks/queries/focus'
import { useDialogs } from '@/hooks/use-dialogs'

function ChallengeActions({ challenge: { state, group } }: { challenge: Challenge }) {
  const { t } = useTranslation('focus')
  const { requestConfirmation } = useDialogs()
  const startChallengeMutation = useStartChallengeMutation()
  const deleteChallengeMutation = useDeleteChallengeMutation()

  async function requestCancellation() {
    const isConfirmed = await requestConfirmation({
      title: t('challenge.giveUpTitle'),
      message: t('challenge.giveUpMessage'),
      confirmLabel: t('challenge.giveUp'),
      isDestructive: true,
    })
    if (isConfirmed)
      deleteChallengeMutation.mutate()
  }

  if (state === 'running')
    return <Button label={t('challenge.giveUp')} variant="secondary" onPress={requestCancellation} />
  return (
    <>
      <Button
        label={t(`challenge.${state}.restart`)}
        isLoading={startChallengeMutation.isPending}
        onPress={() => startChallengeMutation.mutate(group.id)}
      />
      <Button label={t('challenge.dismiss')} variant="secondary" onPress={deleteChallengeMutation.mutate} />
    </>
  )
}

function ChallengeProgress({ challenge }: { challenge: Challenge }) {
  const { t } = useTranslation('focus')
  const { icon, tone, title, message } = useChallengeSummary(challenge)
  const groupQuery = useAppGroupQuery(challenge.group.id)
  return (
    <>
      <Column align="center" gap="sm" style={{ paddingVertical: SPACING.lg }}>
        <IconBadge name={icon} tone={tone} size={88} />
        <Text role="heading" variant="title" isCentered>{title}</Text>
        <Text color="textSecondary" isCentered>{message}</Text>
      </Column>
      <Card>
        <Text variant="bodyBold">{t('challenge.metDays', { count: challenge.metDayCount })}</Text>
        <ResultPills days={challenge.days} />
      </Card>
      <ScreenTimeGate>
        <QueryState query={groupQuery}>{group => <AppGroupCard group={group} />}</QueryState>
      </ScreenTimeGate>
    </>
  )
}

export function ChallengeScreen() {
  const { t } = useTranslation('focus')
  const query = useChallengeQuery()
  const challenge = query.data
  return (
    <Screen title={t('challenge.title')} footer={challenge && <ChallengeActions challenge={challenge} />}>
      {challenge === undefined && <QueryFallback query={query} isFullScreen />}
      {challenge === null && <ChallengeSetup />}
      {challenge && <ChallengeProgress challenge={challenge} />}
    </Screen>
  )
}
