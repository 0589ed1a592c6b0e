import type { SubjectOverview } from '@/domain/school/grades'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AssignmentList } from '@/components/school/assignment-list'
import { ExamList } from '@/components/school/exam-list'
import { GradeList } from '@/components/school/grade-list'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { TileGrid } from '@/components/ui/tile-grid'
import { computeCreditWeightedAverage, computeGradeAverage } from '@/domain/school/grades'
import { useSubjectsQuery } from '@/hooks/queries/school'
import { useAverageFormatter } from '@/hooks/school/use-average-formatter'

const LIST_BY_SECTION = { exams: ExamList, assignments: AssignmentList, grades: GradeList }
const SECTIONS = ['exams', 'assignments', 'grades'] as const

function AverageCard({ subjects }: { subjects: readonly SubjectOverview[] }) {
  const { t } = useTranslation('school')
  const formatAverage = useAverageFormatter()
  const creditWeightedAverage = computeCreditWeightedAverage(subjects)

  return (
    <Card>
      <MetricRow>
        <Metric
          leading={<IconBadge name="ribbon" tone="accent" />}
          title={t('grade.average')}
          value={formatAverage(computeGradeAverage(subjects))}
        />
        {creditWeightedAverage !== null && (
          <Metric title={t('grade.creditAverage')} value={formatAverage(creditWeightedAverage)} />
        )}
      </MetricRow>
    </Card>
  )
}

export function SchoolScreen() {
  const { t } = useTranslation('school')
  const subjectsQuery = useSubjectsQuery()
  const [section, setSection] = useState<typeof SECTIONS[number]>('exams')
  const SectionList = LIST_BY_SECTION[section]

  return (
    <Screen title={t('areas.school')} isScrollable={false}>
      <SectionList
        header={(
          <>
            <QueryState query={subjectsQuery}>{subjects => <AverageCard subjects={subjects} />}</QueryState>
            <TileGrid
              columnCount={2}
              tiles={[
                { label: t('timetable.title'), icon: 'grid-outline', target: { name: 'Timetable' } },
                { label: t('subject.listTitle'), icon: 'library-outline', target: { name: 'Subjects' } },
              ]}
            />
            <SegmentedControl
              label={t('areas.school')}
              options={SECTIONS.map(value => ({ value, label: t(`sections.${value}`) }))}
              value={section}
              onChange={setSection}
            />
          </>
        )}
      />
    </Screen>
  )
}
