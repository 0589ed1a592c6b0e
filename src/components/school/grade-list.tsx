import type { ReactNode } from 'react'
import type { GradeScale } from '@/domain/school/grade-scale'
import type { Grade, SubjectOverview } from '@/domain/school/grades'
import type { TermOverview } from '@/domain/school/term'
import { compact } from 'es-toolkit/array/compact'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ColorDot } from '@/components/ui/color-dot'
import { EmptyState } from '@/components/ui/empty-state'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Text } from '@/components/ui/text'
import { SPACING } from '@/config/tokens'
import { normalizeGrade } from '@/domain/school/grade-scale'
import { computeGradeAverage } from '@/domain/school/grades'
import { useGradesQuery } from '@/hooks/queries/school'
import { useGradeFormatters } from '@/hooks/school/use-grade-formatters'
import { useTheme } from '@/hooks/use-theme'
import { GradeScaleRow } from './grade-scale-row'
import { GradeSheet } from './grade-sheet'
import { ListControls } from './list-controls'

function SubjectAveragesCard({ subjects, scale }: { subjects: readonly SubjectOverview[], scale: GradeScale }) {
  const { swatches } = useTheme()
  const { formatAverage, formatTarget } = useGradeFormatters()

  return (
    <Card>
      {subjects.map((subject) => {
        const average = computeGradeAverage([subject])
        const targetText = formatTarget(subject, scale)
        return (
          <Column key={subject.id} gap="xs">
            <LabelledBar
              label={subject.name}
              value={formatAverage(average, scale)}
              fraction={average === null ? 0 : normalizeGrade(average, scale)}
              color={swatches[subject.color]}
            />
            {targetText !== null && <Text variant="small" color="textSecondary">{targetText}</Text>}
          </Column>
        )
      })}
    </Card>
  )
}

export function GradeList({ term, header }: { term: TermOverview, header: ReactNode }) {
  const { subjects, scale } = term
  const { t } = useTranslation('school')
  const { formatGrade } = useGradeFormatters()
  const [filterId, setFilterId] = useState<string | null>(null)
  const [editedGrade, setEditedGrade] = useState<Partial<Grade> | null>(null)
  // The chosen subject can be deleted, or belong to another term.
  const subject = subjects.find(({ id }) => id === filterId)
  const subjectId = subject?.id ?? null
  const subjectOptions = subjects.map(({ id, name }) => ({ value: id, label: name }))
  const createGrade = () => setEditedGrade({ subjectId: subject?.id })
  const query = useGradesQuery({ termId: term.id, subjectId })
  const shownSubjects = subject ? [subject] : subjects
  const hasAverages = shownSubjects.some(({ weightSum, targetValue }) => weightSum > 0 || targetValue !== null)

  return (
    <>
      <List
        query={query}
        gap={SPACING.sm}
        header={(
          <>
            {header}
            <GradeScaleRow key={term.id} term={term} />
            <ListControls
              options={[{ value: null, label: t('grade.allSubjects') }, ...subjectOptions]}
              value={subjectId}
              addLabel={t('grade.new')}
              onChange={setFilterId}
              onAdd={createGrade}
            />
            {hasAverages && <SubjectAveragesCard subjects={shownSubjects} scale={scale} />}
          </>
        )}
        renderItem={grade => (
          <Card isList>
            <ListRow
              title={grade.title || grade.subjectName}
              subtitle={compact([grade.title && grade.subjectName, t('grade.weightOf', { weight: grade.weight })]).join(' · ')}
              value={formatGrade(grade.value, scale)}
              leading={<ColorDot color={grade.subjectColor} />}
              onPress={() => setEditedGrade(grade)}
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
      {editedGrade && <GradeSheet term={term} grade={editedGrade} onClose={() => setEditedGrade(null)} />}
    </>
  )
}
