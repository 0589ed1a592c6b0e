import type { ExamOverview } from '@/domain/school/school'
import { compact } from 'es-toolkit/array/compact'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { ColorDot } from '@/components/ui/color-dot'
import { LabelledBar } from '@/components/ui/labelled-bar'
import { Column, Row } from '@/components/ui/layout'
import { StackingRow } from '@/components/ui/stacking-row'
import { Text } from '@/components/ui/text'
import { countDaysBetween, toLocalDate } from '@/domain/date'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useTodayDate } from '@/hooks/use-clock'
import { useDateTimeFormatter } from '@/hooks/use-date-time-formatter'
import { useFormatters } from '@/hooks/use-formatters'
import { useTheme } from '@/hooks/use-theme'

const URGENT_DAY_COUNT = 3

function ExamCountdown({ startsAt }: { startsAt: number }) {
  const { t } = useTranslation('school')
  const dayCount = countDaysBetween(useTodayDate(), toLocalDate(startsAt))

  if (dayCount < 0)
    return <Text variant="small" color="textSecondary">{t('exam.daysAgo', { count: -dayCount })}</Text>
  return (
    <Text variant="bodyBold" color={dayCount <= URGENT_DAY_COUNT ? 'streak' : 'accent'}>
      {dayCount === 0 ? t('dates.today') : t('exam.countdown', { count: dayCount })}
    </Text>
  )
}

/** An exam's title, subject, time, countdown and preparation progress. */
export function ExamSummary({ exam }: { exam: ExamOverview }) {
  const { prepItemCount, donePrepItemCount, durationMin } = exam
  const { t } = useTranslation('school')
  const { swatches } = useTheme()
  const formatDateTime = useDateTimeFormatter()
  const { formatDuration } = useFormatters()
  const detailText = compact([durationMin && formatDuration(durationMin * 60), exam.room]).join(' · ')

  return (
    <Column gap="md">
      <Row gap="md">
        <ColorDot color={exam.subjectColor} />
        <Column isFlexible>
          <StackingRow align="flex-start" trailing={<ExamCountdown startsAt={exam.startsAt} />}>
            <Text variant="bodyBold">{exam.title}</Text>
          </StackingRow>
          <Text variant="small" color="textSecondary">{`${exam.subjectName} · ${formatDateTime(exam.startsAt)}`}</Text>
          {detailText !== '' && <Text variant="small" color="textSecondary">{detailText}</Text>}
        </Column>
      </Row>
      {prepItemCount > 0 && (
        <LabelledBar
          label={t('prep.progressLabel')}
          value={t('prep.progress', { donePrepItemCount, prepItemCount })}
          fraction={donePrepItemCount / prepItemCount}
          color={swatches[exam.subjectColor]}
        />
      )}
    </Column>
  )
}

export function ExamCard({ exam }: { exam: ExamOverview }) {
  const navigation = useAppNavigation()
  return <Card onPress={() => navigation.navigate('ExamDetail', { examId: exam.id })}><ExamSummary exam={exam} /></Card>
}
