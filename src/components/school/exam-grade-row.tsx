import type { ExamOverview } from '@/domain/school/school'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ListRow } from '@/components/ui/list-row'
import { useExamGradeQuery } from '@/hooks/queries/school'
import { useTermQuery } from '@/hooks/queries/terms'
import { useGradeFormatters } from '@/hooks/school/use-grade-formatters'
import { GradeSheet } from './grade-sheet'

/** Creates or shows the grade that is linked to an exam. */
export function ExamGradeRow({ exam }: { exam: ExamOverview }) {
  const { id: examId, subjectId, title, weight } = exam
  const { t } = useTranslation('school')
  const { formatGrade } = useGradeFormatters()
  const { data: term } = useTermQuery(exam.termId)
  const { data: grade } = useExamGradeQuery(examId)
  const [isEditing, setIsEditing] = useState(false)

  if (!term || grade === undefined)
    return null
  return (
    <Card isList>
      <ListRow
        icon="ribbon-outline"
        title={t(grade ? 'grade.label' : 'exam.enterGrade')}
        subtitle={weight === null ? undefined : t('grade.weightOf', { weight })}
        value={grade ? formatGrade(grade.value, term.scale) : undefined}
        hasChevron
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <GradeSheet
          term={term}
          grade={grade ?? { examId, subjectId, title, weight: weight ?? undefined }}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Card>
  )
}
