import type { PropsWithChildren } from 'react'
import type { Tone } from '@/components/ui/icon'
import type { IconName } from '@/config/icon-name'
import type { Challenge } from '@/domain/focus/challenge'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Icon, IconBadge } from '@/components/ui/icon'
import { Column, Row } from '@/components/ui/layout'
import { QueryState } from '@/components/ui/query-state'
import { Text } from '@/components/ui/text'
import { useChallengeSummary } from '@/hooks/focus/use-challenge-summary'
import { useChallengeQuery } from '@/hooks/queries/focus'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { ResultPills } from './result-pills'

function ChallengeLink({ icon, tone, status, children }: PropsWithChildren<{ icon: IconName, tone: Tone, status: string }>) {
  const { t } = useTranslation('focus')
  const navigation = useAppNavigation()
  return (
    <Card accessibilityLabel={`${t('challenge.title')}, ${status}`} onPress={() => navigation.navigate('Challenge')}>
      <Row gap="md">
        <IconBadge name={icon} tone={tone} />
        <Column isFlexible>
          <Text variant="subheading">{t('challenge.title')}</Text>
          <Text variant="small" color="textSecondary">{status}</Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
      {children}
    </Card>
  )
}

function CurrentChallengeLink({ challenge }: { challenge: Challenge }) {
  const { icon, tone, title } = useChallengeSummary(challenge)
  return <ChallengeLink icon={icon} tone={tone} status={title}><ResultPills days={challenge.days} /></ChallengeLink>
}

/** The current challenge, or an invitation to start one. */
export function ChallengeCard() {
  const { t } = useTranslation('focus')
  const query = useChallengeQuery()
  if (query.data === null)
    return <ChallengeLink icon="trophy-outline" tone="streak" status={t('challenge.invitation')} />
  return <QueryState query={query}>{challenge => <CurrentChallengeLink challenge={challenge} />}</QueryState>
}
