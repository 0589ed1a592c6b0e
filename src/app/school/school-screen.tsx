import type { TermOverview } from '@/domain/school/term'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { AssignmentList } from '@/components/school/assignment-list'
import { ExamList } from '@/components/school/exam-list'
import { GradeList } from '@/components/school/grade-list'
import { TermPicker } from '@/components/school/term-picker'
import { Card } from '@/components/ui/card'
import { IconBadge } from '@/components/ui/icon'
import { Metric, MetricRow } from '@/components/ui/metric'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { TileGrid } from '@/components/ui/tile-grid'
import { computeCreditWeightedAverage, computeGradeAverage } from '@/domain/school/grades'
import { useTermQuery } from '@/hooks/queries/terms'
import { useGradeFormatters } from '@/hooks/school/use-grade-formatters'

const LIST_BY_SECTION = { exams: ExamList, assignments: AssignmentList, grades: GradeList }
const SECTIONS = ['exams', 'assignments', 'grades'] as const

function AverageCard({ term: { subjects, scale } }: { term: TermOverview }) {
  const { t } = useTranslation('school')
  const { formatAverage } = useGradeFormatters()
  const average = computeGradeAverage(subjects)
  const creditWeightedAverage = computeCreditWeightedAverage(subjects)
  const isGpa = scale.kind === 'letters'

  return (
    <Card>
      <MetricRow>
        <Metric
          leading={<IconBadge name="ribbon" tone="accent" />}
          title={t('grade.average')}
          value={formatAverage(average, scale)}
        />
        {(isGpa || creditWeightedAverage !== average) && (
          <Metric title={t(isGpa ? 'grade.gpa' : 'grade.creditAverage')} value={formatAverage(creditWeightedAverage, scale)} />
        )}
      </MetricRow>
    </Card>
  )
}

function SchoolContent({ term }: { term: TermOverview }) {
  const { t } = useTranslation('school')
  const [section, setSection] = useState<typeof SECTIONS[number]>('exams')
  const SectionList = LIST_BY_SECTION[section]

  return (
    <Screen title={t('areas.school')} isScrollable={false}>
      <SectionList
        term={term}
        header={(
          <>
            <TermPicker selectedTermId={term.id} />
            <AverageCard term={term} />
            <TileGrid
              tiles={[
                { label: t('timetable.title'), icon: 'grid-outline', target: { name: 'Timetable' } },
                { label: t('subject.listTitle'), icon: 'library-outline', target: { name: 'Subjects' } },
                { label: t('term.listTitle'), icon: 'calendar-outline', target: { name: 'Terms' } },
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

export function SchoolScreen() {
  const { t } = useTranslation()
  const query = useTermQuery()
  return <QueryScreen title={t('areas.school')} query={query}>{term => <SchoolContent term={term} />}</QueryScreen>
}
