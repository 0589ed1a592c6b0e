import type { WeeklyClass } from '@/domain/import/calendar/derive-timetable'
import type { ImportPlan } from '@/services/import/import-file'
import type { ImportChoices, UnitQuestion } from '@/services/import/import-plan'
import { compact } from 'es-toolkit/array/compact'
import { sumBy } from 'es-toolkit/math/sumBy'
import { useTranslation } from 'react-i18next'
import { Card } from '@/components/ui/card'
import { Column } from '@/components/ui/layout'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SelectRow } from '@/components/ui/select-row'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { MOODS } from '@/domain/journal/journal-entry'
import { DISTANCE_UNITS, WEIGHT_UNITS } from '@/domain/units'
import { useFormatters } from '@/hooks/use-formatters'

export interface PreviewProps {
  plan: ImportPlan
  choices: ImportChoices
  onChange: (changes: ImportChoices) => void
}

const UNITS_BY_NAME = { weightUnit: WEIGHT_UNITS, distanceUnit: DISTANCE_UNITS }

export function UnitQuestions({ plan: { unitQuestions = [] }, choices, onChange }: PreviewProps) {
  const { t } = useTranslation('import')
  const { formatNumber } = useFormatters()
  return unitQuestions.map(({ unitName, exerciseName, value }: UnitQuestion) => (
    <Card key={unitName}>
      <Text variant="bodyBold">{t(`units.${unitName}`)}</Text>
      <Text color="textSecondary">{t('units.example', { name: exerciseName })}</Text>
      <SegmentedControl
        label={t('units.example', { name: exerciseName })}
        options={UNITS_BY_NAME[unitName].map(unit => ({ value: unit, label: `${formatNumber(value)} ${unit}` }))}
        value={choices[unitName]}
        onChange={unit => onChange({ [unitName]: unit })}
      />
    </Card>
  ))
}

export function MoodQuestions({ plan: { unknownMoods = [] }, choices: { moods }, onChange }: PreviewProps) {
  const { t } = useTranslation(['import', 'journal'])
  const options = [...MOODS].reverse().map(mood => ({ value: mood, label: t(`moods.${mood}`, { ns: 'journal' }) }))
  return unknownMoods.length > 0 && (
    <Card>
      <Text variant="bodyBold">{t('moods.question')}</Text>
      <Column>
        {unknownMoods.map(({ label, entryCount }) => (
          <SelectRow
            key={label}
            label={`${label} (${t('amounts.entries', { count: entryCount })})`}
            options={options}
            value={moods?.[label]}
            onChange={mood => onChange({ moods: { ...moods, [label]: mood! } })}
          />
        ))}
      </Column>
    </Card>
  )
}

export function TimetableOffer({ plan: { derivedTerms = [] }, choices, onChange }: PreviewProps) {
  const { t } = useTranslation('import')
  const { formatDate, formatWeekday, formatMinuteOfDay } = useFormatters()
  const extraOccurrenceCount = sumBy(derivedTerms, term => term.extraOccurrenceCount)

  function formatClass({ title, weekday, week, startMinute, endMinute }: WeeklyClass): string {
    const time = `${formatWeekday(weekday, 'weekdayShort')} ${formatMinuteOfDay(startMinute)}–${formatMinuteOfDay(endMinute)}`
    return compact([title, time, week && t('timetable.fortnightly')]).join(' · ')
  }

  return derivedTerms.length > 0 && (
    <Card>
      <SwitchRow
        label={t('timetable.offer')}
        description={t('timetable.description')}
        value={choices.shouldCreateTimetable ?? false}
        onChange={shouldCreateTimetable => onChange({ shouldCreateTimetable })}
      />
      {derivedTerms.map(({ startDate, endDate, classes }) => (
        <Column key={startDate} gap="xs">
          <Text variant="smallBold">{`${formatDate(startDate)} – ${formatDate(endDate)}`}</Text>
          <Text variant="small">{classes.map(formatClass).join('\n')}</Text>
        </Column>
      ))}
      {extraOccurrenceCount > 0 && (
        <Text variant="small" color="textSecondary">{t('timetable.extra', { count: extraOccurrenceCount })}</Text>
      )}
    </Card>
  )
}

export function RestoreOffer({ plan: { deletedCount }, choices, onChange }: PreviewProps) {
  const { t } = useTranslation('import')
  return deletedCount > 0 && (
    <Card>
      <SwitchRow
        label={t('deleted.offer')}
        description={t('deleted.description', { count: deletedCount })}
        value={choices.shouldRestoreDeleted ?? false}
        onChange={shouldRestoreDeleted => onChange({ shouldRestoreDeleted })}
      />
    </Card>
  )
}
