import type { ScreenProps } from '@/config/routes'
import { useTranslation } from 'react-i18next'
import { CardioCard } from '@/components/cardio/cardio-card'
import { WeeklyCardioCard } from '@/components/cardio/weekly-cardio-card'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Row } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { useCardioTypeMenu } from '@/hooks/cardio/use-cardio-type-menu'
import { useActiveCardioQuery, useCardioHistoryQuery, useStartCardioMutation } from '@/hooks/queries/cardio'

export function CardioScreen({ navigation }: ScreenProps<'Cardio'>) {
  const { t } = useTranslation('cardio')
  const historyQuery = useCardioHistoryQuery()
  const { data: activeSession } = useActiveCardioQuery()
  const startCardioMutation = useStartCardioMutation()
  const openSession = (sessionId: string) => navigation.navigate('CardioSession', { sessionId })
  const showStartMenu = useCardioTypeMenu(t('start'), type => startCardioMutation.mutate(type, { onSuccess: openSession }))

  return (
    <Screen
      title={t('areas.cardio')}
      isScrollable={false}
      footer={(
        <Row isWrapping>
          <Button label={t('log')} variant="secondary" isFlexible onPress={() => navigation.navigate('CardioEditor')} />
          {activeSession
            ? <Button label={t('timer.return')} isFlexible onPress={() => openSession(activeSession.id)} />
            : <Button icon="play" label={t('start')} isFlexible onPress={showStartMenu} />}
        </Row>
      )}
    >
      <List
        query={historyQuery}
        header={Boolean(historyQuery.data?.length) && (
          <>
            <WeeklyCardioCard />
            <SectionHeader title={t('history')} />
          </>
        )}
        renderItem={session => <CardioCard session={session} onPress={() => openSession(session.id)} />}
        emptyState={<EmptyState icon="pulse-outline" title={t('emptyTitle')} message={t('emptyMessage')} />}
      />
    </Screen>
  )
}
