import type { ScreenProps } from '@/config/routes'
import type { Exercise } from '@/domain/gym/exercise'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CustomExerciseMenuButton } from '@/components/gym/exercise/custom-exercise-menu-button'
import { ExerciseHistory } from '@/components/gym/exercise/exercise-history'
import { ExerciseMusclesCard } from '@/components/gym/exercise/exercise-muscles-card'
import { ExerciseRecords } from '@/components/gym/exercise/exercise-records'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { Notice } from '@/components/ui/notice'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import { useExerciseQuery } from '@/hooks/queries/exercises'

const SEGMENTS = ['summary', 'history', 'guide'] as const

function ExerciseGuide({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('gym')
  return (
    <>
      <ExerciseMusclesCard exercise={exercise} />
      <Card>
        <Text role="heading" variant="subheading">{t('exercise.description')}</Text>
        <Text>{exercise.description || t('exercise.noDescription')}</Text>
      </Card>
      <Card isList>
        <ListRow title={t('library.equipment')} value={t(`equipment.${exercise.equipment}`)} />
        <ListRow title={t('exercise.metric')} value={t(`metricKinds.${exercise.setMetricKind}`)} />
      </Card>
    </>
  )
}

function ExerciseDetail({ exercise }: { exercise: Exercise }) {
  const { t } = useTranslation('gym')
  const [segment, setSegment] = useState<typeof SEGMENTS[number]>('summary')
  const screenProps = { title: exercise.name, actions: exercise.isCustom && <CustomExerciseMenuButton exercise={exercise} /> }
  const segmentedControl = (
    <SegmentedControl
      label={exercise.name}
      options={SEGMENTS.map(value => ({ value, label: t(`exercise.${value}`) }))}
      value={segment}
      onChange={setSegment}
    />
  )
  if (segment === 'history') {
    return (
      <Screen {...screenProps} isScrollable={false}>
        <ExerciseHistory exercise={exercise} header={segmentedControl} />
      </Screen>
    )
  }
  return (
    <Screen {...screenProps}>
      {segmentedControl}
      {exercise.isArchived && <Notice icon="archive-outline" message={t('exercise.archivedNotice')} />}
      {segment === 'summary' ? <ExerciseRecords exercise={exercise} /> : <ExerciseGuide exercise={exercise} />}
    </Screen>
  )
}

export function ExerciseDetailScreen({ route }: ScreenProps<'ExerciseDetail'>) {
  const { t } = useTranslation('gym')
  const query = useExerciseQuery(route.params.exerciseId)
  return <QueryScreen title={t('library.title')} query={query}>{exercise => <ExerciseDetail exercise={exercise} />}</QueryScreen>
}
