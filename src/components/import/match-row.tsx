import type { ExerciseTarget } from '@/domain/import/workouts/match-exercises'
import type { PlannedMatch } from '@/services/import/import-plan'
import { uniq } from 'es-toolkit/array/uniq'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'

export function MatchRow({ match, onPress }: { match: PlannedMatch, onPress: () => void }) {
  const { t } = useTranslation('import')

  function formatTarget(target: ExerciseTarget | null): string {
    if (!target)
      return t('matches.cardio')
    if (!target.isNew)
      return t('matches.existing', { name: target.name })
    return target.name === match.name ? t('matches.new') : t('matches.newNamed', { name: target.name })
  }

  const details = [
    match.newSetCount > 0 ? t('amounts.sets', { count: match.newSetCount }) : t('matches.noNewSets'),
    ...uniq(Object.values(match.targetByShape).map(formatTarget)),
  ]
  return <Card isList><ListRow title={match.name} subtitle={details.join(' · ')} hasChevron onPress={onPress} /></Card>
}
