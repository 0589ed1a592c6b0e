import type { GradeScale } from '@/domain/school/grade-scale'
import type { SubjectOverview } from '@/domain/school/grades'
import type { Subject } from '@/domain/school/school'
import { compact } from 'es-toolkit/array/compact'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { SubjectSheet } from '@/components/school/subject-sheet'
import { IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ColorDot } from '@/components/ui/color-dot'
import { EmptyState } from '@/components/ui/empty-state'
import { List } from '@/components/ui/list'
import { ListRow } from '@/components/ui/list-row'
import { QueryScreen } from '@/components/ui/query-state'
import { Screen } from '@/components/ui/screen'
import { SPACING } from '@/config/tokens'
import { computeGradeAverage } from '@/domain/school/grades'
import { useTermQuery } from '@/hooks/queries/terms'
import { useGradeFormatters } from '@/hooks/school/use-grade-formatters'

function SubjectRow({ subject, scale, onPress }: { subject: SubjectOverview, scale: GradeScale, onPress: () => void }) {
  const { t } = useTranslation('school')
  const { formatAverage, formatTarget } = useGradeFormatters()
  return (
    <Card isList>
      <ListRow
        title={subject.name}
        subtitle={compact([t('subject.creditCount', { count: subject.creditWeight }), formatTarget(subject, scale)]).join(' · ')}
        value={formatAverage(computeGradeAverage([subject]), scale)}
        leading={<ColorDot color={subject.color} />}
        hasChevron
        onPress={onPress}
      />
    </Card>
  )
}

export function SubjectsScreen() {
  const { t } = useTranslation('school')
  const query = useTermQuery()
  const [sheet, setSheet] = useState<{ subject?: Subject } | null>(null)
  const createSubject = () => setSheet({})

  return (
    <QueryScreen title={t('subject.listTitle')} query={query}>
      {term => (
        <Screen
          title={t('subject.listTitle')}
          subtitle={term.name || undefined}
          isScrollable={false}
          actions={<IconButton icon="add" label={t('subject.new')} isFilled onPress={createSubject} />}
        >
          <List
            query={{ ...query, data: term.subjects }}
            gap={SPACING.sm}
            renderItem={subject => <SubjectRow subject={subject} scale={term.scale} onPress={() => setSheet({ subject })} />}
            emptyState={(
              <EmptyState
                icon="library-outline"
                title={t('subject.emptyTitle')}
                message={t('subject.emptyMessage')}
                action={{ label: t('subject.new'), onPress: createSubject }}
              />
            )}
          />
          {sheet && <SubjectSheet term={term} subject={sheet.subject} onClose={() => setSheet(null)} />}
        </Screen>
      )}
    </QueryScreen>
  )
}
