import type { Subject } from '@/domain/school/school'
import type { Brush } from '@/domain/school/timetable'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { ColorDot } from '@/components/ui/color-dot'
import { Row } from '@/components/ui/layout'
import { Text } from '@/components/ui/text'
import { MIN_TOUCH_SIZE } from '@/config/tokens'
import { NewSubjectChip } from './new-subject-chip'

interface BrushPickerProps {
  subjects: readonly Subject[]
  brush: Brush | null
  onChange: (brush: Brush | null) => void
}

/** Pressing the selected brush deselects it. */
export function BrushPicker({ subjects, brush, onChange }: BrushPickerProps) {
  const { t } = useTranslation('school')

  function getChipProps(subjectId: string | null) {
    const isSelected = brush?.subjectId === subjectId
    return { role: 'radio', isSelected, onPress: () => onChange(isSelected ? null : { subjectId }) } as const
  }

  return (
    <>
      <Row style={{ minHeight: MIN_TOUCH_SIZE }}>
        <Text variant="small" color="textSecondary" isFlexible>{t(brush ? 'timetable.paintHint' : 'timetable.chooseHint')}</Text>
        {brush && <Button label={t('actions.done')} isCompact onPress={() => onChange(null)} />}
      </Row>
      <ChipGroup isScrollable>
        {subjects.length > 0 && <Chip icon="backspace-outline" label={t('timetable.eraser')} {...getChipProps(null)} />}
        {subjects.map(({ id, name, color }) => (
          <Chip key={id} label={name} leading={<ColorDot color={color} />} {...getChipProps(id)} />
        ))}
        <NewSubjectChip onCreated={subjectId => onChange({ subjectId })} />
      </ChipGroup>
    </>
  )
}
