import type { ImportUnits } from '@/domain/gym/import/row-parser'
import type { ImportPlan } from '@/services/gym/import-workouts'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { SectionHeader } from '@/components/ui/section-header'
import { Text } from '@/components/ui/text'
import { useFormatters } from '@/hooks/use-formatters'
import { UnitField } from './unit-field'

const MAX_LINE_COUNT = 100

function DetailSection({ title, lines }: { title: string, lines: string[] }) {
  const { t } = useTranslation()
  return lines.length > 0 && (
    <>
      <SectionHeader title={title} />
      <Card>
        <Text variant="small">{lines.slice(0, MAX_LINE_COUNT).join('\n')}</Text>
        {lines.length > MAX_LINE_COUNT && (
          <Text variant="smallBold" color="textSecondary">{t('moreCount', { count: lines.length - MAX_LINE_COUNT })}</Text>
        )}
      </Card>
    </>
  )
}

export function ImportPreview({ plan, onChangeUnits }: { plan: ImportPlan, onChangeUnits: (units: ImportUnits) => void }) {
  const { t } = useTranslation('settings')
  const { formatNumber } = useFormatters()
  const counts = [
    ['workouts', plan.workouts.length],
    ['sets', sumBy(plan.workouts.flatMap(workout => workout.exercises), exercise => exercise.sets.length)],
    ['cardio', plan.cardioSessions.length],
    ['newExercises', plan.newExercises.length],
    ['duplicates', plan.duplicateCount],
    ['skippedRows', plan.skippedRows.length],
  ] as const
  return (
    <>
      <SectionHeader title={t('import.source', { appName: plan.appName })} />
      {plan.assumedUnits.length > 0 && (
        <Card>
          <Text variant="bodyBold">{t('import.unitQuestion')}</Text>
          {plan.assumedUnits.map(name => <UnitField key={name} name={name} units={plan.units} onChange={onChangeUnits} />)}
        </Card>
      )}
      <Card isList>
        {counts.map(([name, count]) => <ListRow key={name} title={t(`import.counts.${name}`)} value={formatNumber(count)} />)}
      </Card>
      <DetailSection title={t('import.counts.newExercises')} lines={plan.newExercises.map(exercise => exercise.name)} />
      <DetailSection
        title={t('import.counts.skippedRows')}
        lines={plan.skippedRows.map(({ rowNumber, reason, value }) =>
          t('import.skippedRow', { rowNumber, reason: t(`import.skipReasons.${reason}`, { value }) }))}
      />
    </>
  )
}
