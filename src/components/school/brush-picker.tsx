import type { TermOverview } from '@/domain/school/term'
import type { Brush, RotationWeek } from '@/domain/school/timetable'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { ColorDot } from '@/components/ui/color-dot'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { MIN_TOUCH_SIZE } from '@/config/tokens'
import { NewSubjectChip } from './new-subject-chip'

interface BrushPickerProps {
  term: TermOverview
  /** The week that a stroke changes. null is both. */
  week: RotationWeek | null
  brush: Brush | null
  onChange: (brush: Brush | null) => void
}

/** Pressing the selected brush deselects it. */
export function BrushPicker({ term, week, brush, onChange }: BrushPickerProps) {
  const { subjects } = term
  const { t } = useTranslation('school')
  const paintHint = week ? t('timetable.paintWeekHint', { week }) : t('timetable.paintHint')

  function getChipProps(subjectId: string | null) {
    const isSelected = brush?.subjectId === subjectId
    return { role: 'radio', isSelected, onPress: () => onChange(isSelected ? null : { subjectId }) } as const
  }

  return (
    <>
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Text variant="small" color="textSecondary" maxFontSizeMultiplier={1.3} isFlexible>
          {brush ? paintHint : t(subjects.length === 0 ? 'timetable.emptyHint' : 'timetable.chooseHint')}
        </Text>
        {brush && <Button label={t('actions.done')} isCompact onPress={() => onChange(null)} />}
      </Row>
      <ChipGroup isScrollable>
        {subjects.length > 0 && <Chip icon="backspace-outline" label={t('timetable.eraser')} {...getChipProps(null)} />}
        {subjects.map(({ id, name, color }) => (
          <Chip key={id} label={name} leading={<ColorDot color={color} />} {...getChipProps(id)} />
        ))}
        <NewSubjectChip term={term} onCreated={subjectId => onChange({ subjectId })} />
      </ChipGroup>
    </>
  )
}
