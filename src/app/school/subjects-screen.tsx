import type { Subject } from '@/domain/school/school'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SubjectSheet } from '@/components/school/subject-sheet'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ColorDot } from '@/components/ui/color-dot'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { Screen } from '@/components/ui/screen'
import { SPACING } from '@/config/tokens'
import { computeGradeAverage } from '@/domain/school/grades'
import { useSubjectsQuery } from '@/hooks/queries/school'
import { useAverageFormatter } from '@/hooks/school/use-average-formatter'

export function SubjectsScreen() {
  const { t } = useTranslation('school')
  const formatAverage = useAverageFormatter()
  const query = useSubjectsQuery()
  const [sheet, setSheet] = useState<{ subject?: Subject } | null>(null)
  const createSubject = () => setSheet({})

  return (
    <Screen
      title={t('subject.listTitle')}
      isScrollable={false}
      actions={<IconButton icon="add" label={t('subject.new')} isFilled onPress={createSubject} />}
    >
      <List
        query={query}
        gap={SPACING.sm}
        renderItem={subject => (
          <Card isList>
            <ListRow
              title={subject.name}
              subtitle={t('subject.creditCount', { count: subject.creditWeight })}
              value={formatAverage(computeGradeAverage([subject]))}
              leading={<ColorDot color={subject.color} />}
              hasChevron
              onPress={() => setSheet({ subject })}
            />
          </Card>
        )}
        emptyState={(
          <EmptyState
            icon="library-outline"
            title={t('subject.emptyTitle')}
            message={t('subject.emptyMessage')}
            action={{ label: t('subject.new'), onPress: createSubject }}
          />
        )}
      />
      {sheet && <SubjectSheet subject={sheet.subject} onClose={() => setSheet(null)} />}
    </Screen>
  )
}
