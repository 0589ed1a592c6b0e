import type { ReactNode } from 'react'
import type { GradeOverview, SubjectOverview } from '@/domain/school/grades'
import { compact } from 'es-toolkit/array/compact'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ColorDot } from '@/components/ui/color-dot'
import { EmptyState } from '@/components/ui/empty-state'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { SPACING } from '@/config/tokens'
import { computeGradeAverage, MAX_GRADE_VALUE } from '@/domain/school/grades'
import { useGradesQuery, useSubjectsQuery } from '@/hooks/queries/school'
import { useAverageFormatter } from '@/hooks/school/use-average-formatter'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'
import { GradeSheet } from './grade-sheet'
import { ListControls } from './list-controls'

function SubjectAveragesCard({ subjects }: { subjects: readonly SubjectOverview[] }) {
  const { swatches } = useTheme()
  const formatAverage = useAverageFormatter()

  return (
    <Card>
      {subjects.map((subject) => {
        const average = computeGradeAverage([subject])
        return (
          <LabelledBar
            key={subject.id}
            label={subject.name}
            value={formatAverage(average)}
            fraction={(average ?? 0) / MAX_GRADE_VALUE}
            color={swatches[subject.color]}
          />
        )
      })}
    </Card>
  )
}

export function GradeList({ header }: { header: ReactNode }) {
  const { t } = useTranslation('school')
  const { formatNumber } = useFormatters()
  const { data: subjects = [] } = useSubjectsQuery()
  const [filterId, setFilterId] = useState<string | null>(null)
  const [sheet, setSheet] = useState<{ grade?: GradeOverview } | null>(null)
  // The chosen subject can have been deleted since.
  const subject = subjects.find(({ id }) => id === filterId)
  const subjectId = subject?.id ?? null
  const subjectOptions = subjects.map(({ id, name }) => ({ value: id, label: name }))
  const createGrade = () => setSheet({})
  const query = useGradesQuery(subjectId)

  return (
    <>
      <List
        query={query}
        gap={SPACING.sm}
        header={(
          <>
            {header}
            <ListControls
              options={[{ value: null, label: t('grade.allSubjects') }, ...subjectOptions]}
              value={subjectId}
              addLabel={t('grade.new')}
              onChange={setFilterId}
              onAdd={createGrade}
            />
            {Boolean(query.data?.length) && <SubjectAveragesCard subjects={subject ? [subject] : subjects} />}
          </>
        )}
        renderItem={grade => (
          <Card isList>
            <ListRow
              title={grade.title || grade.subjectName}
              subtitle={compact([grade.title && grade.subjectName, t('grade.weightOf', { weight: grade.weight })]).join(' · ')}
              value={formatNumber(grade.value)}
              leading={<ColorDot color={grade.subjectColor} />}
              onPress={() => setSheet({ grade })}
            />
          </Card>
        )}
        emptyState={(
          <EmptyState
            icon="ribbon-outline"
            title={t('grade.emptyTitle')}
            message={t('grade.emptyMessage')}
            action={{ label: t('grade.create'), onPress: createGrade }}
          />
        )}
      />
      {sheet && <GradeSheet grade={sheet.grade} defaultSubjectId={subjectId} onClose={() => setSheet(null)} />}
    </>
  )
}
