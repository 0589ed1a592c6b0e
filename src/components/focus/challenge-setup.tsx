import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { EmptyState } from '@/components/ui/empty-state'
import { ListRow } from '@/components/ui/list-row'
import { QueryState } from '@/components/ui/query-state'
import { SectionHeader } from '@/components/ui/section-header'
import { MAX_GROUP_COUNT } from '@/domain/focus/app-group'
import { useLimitFormatters } from '@/hooks/focus/use-limit-formatters'
import { useAppGroupsQuery } from '@/hooks/queries/focus'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { ScreenTimeGate } from './screen-time-gate'

/** The rules of the challenge and its group selector. */
export function ChallengeSetup() {
  const { t } = useTranslation('focus')
  const navigation = useAppNavigation()
  const { formatLimits } = useLimitFormatters()
  const query = useAppGroupsQuery()
  const openEditor = (groupId?: string) => navigation.navigate('AppGroupEditor', { groupId, isChallenge: true })
  return (
    <>
      <EmptyState icon="trophy-outline" title={t('challenge.introTitle')} message={t('challenge.introMessage')} />
      <ScreenTimeGate>
        <SectionHeader title={t('challenge.chooseGroup')} />
        <QueryState query={query}>
          {groups => (
            <Card isList>
              {groups.map(({ id, name, restriction }) => (
                <ListRow
                  key={id}
                  title={name}
                  subtitle={formatLimits(restriction.limits)}
                  hasChevron
                  onPress={() => openEditor(id)}
                />
              ))}
              {groups.length < MAX_GROUP_COUNT && (
                <ListRow icon="add-circle-outline" title={t('challenge.createGroup')} hasChevron onPress={openEditor} />
              )}
            </Card>
          )}
        </QueryState>
      </ScreenTimeGate>
    </>
  )
}
