import type { ScreenProps } from '@/config/routes'
import type { ExamOverview } from '@/domain/school/school'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ExamSummary } from '@/components/school/exam-card'
import { ExamGradeRow } from '@/components/school/exam-grade-row'
import { ExamSheet } from '@/components/school/exam-sheet'
import { PrepChecklist } from '@/components/school/prep-checklist'
import { StartStudyButton } from '@/components/study/start-study-button'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { QueryScreen, QueryState } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SectionHeader } from '@/components/ui/section-header'
import { useExamQuery, usePrepItemsQuery } from '@/hooks/queries/school'

function ExamDetailContent({ exam }: { exam: ExamOverview }) {
  const { t } = useTranslation('school')
  const prepItemsQuery = usePrepItemsQuery(exam.id)
  const [isEditing, setIsEditing] = useState(false)

  return (
    <Screen
      title={t('exam.label')}
      actions={<IconButton icon="create-outline" label={t('exam.edit')} onPress={() => setIsEditing(true)} />}
      footer={<StartStudyButton label={t('exam.study')} subjectId={exam.subjectId} />}
    >
      <Card><ExamSummary exam={exam} /></Card>
      <ExamGradeRow exam={exam} />
      <SectionHeader title={t('prep.title')} />
      <QueryState query={prepItemsQuery}>{prepItems => <PrepChecklist examId={exam.id} prepItems={prepItems} />}</QueryState>
      {isEditing && <ExamSheet exam={exam} onClose={() => setIsEditing(false)} />}
    </Screen>
  )
}

export function ExamDetailScreen({ route }: ScreenProps<'ExamDetail'>) {
  const { t } = useTranslation('school')
  const query = useExamQuery(route.params.examId)
  return (
    <QueryScreen title={t('exam.label')} query={query}>{exam => <ExamDetailContent key={exam.id} exam={exam} />}</QueryScreen>
  )
}
