import type { ReactNode } from 'react'
import type { ExamFilter } from '@/domain/school/school'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { EXAM_FILTERS } from '@/domain/school/school'
import { useExamsQuery } from '@/hooks/queries/school'
import { ExamCard } from './exam-card'
import { ExamSheet } from './exam-sheet'
import { ListControls } from './list-controls'

export function ExamList({ header }: { header: ReactNode }) {
  const { t } = useTranslation('school')
  const [filter, setFilter] = useState<ExamFilter>('upcoming')
  const [isCreating, setIsCreating] = useState(false)
  const createExam = () => setIsCreating(true)
  const query = useExamsQuery(filter)

  return (
    <>
      <List
        query={query}
        header={(
          <>
            {header}
            <ListControls
              options={EXAM_FILTERS.map(value => ({ value, label: t(`exam.filters.${value}`) }))}
              value={filter}
              addLabel={t('exam.new')}
              onChange={setFilter}
              onAdd={createExam}
            />
          </>
        )}
        renderItem={exam => <ExamCard exam={exam} />}
        emptyState={(
          <EmptyState
            icon="school-outline"
            title={t(`exam.emptyTitles.${filter}`)}
            message={t('exam.emptyMessage')}
            action={{ label: t('exam.create'), onPress: createExam }}
          />
        )}
      />
      {isCreating && <ExamSheet onClose={() => setIsCreating(false)} />}
    </>
  )
}
