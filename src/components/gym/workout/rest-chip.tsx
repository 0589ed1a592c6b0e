import type { WorkoutExercise } from '@/domain/gym/workout'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip } from '@/components/ui/chip'
import { OptionSheet } from '@/components/ui/option-sheet'
import { formatTimer } from '@/domain/date'

const REST_OPTIONS_SEC = [0, 30, 45, 60, 75, 90, 120, 150, 180, 240, 300]

export function RestChip({ exercise, onChange }: { exercise: WorkoutExercise, onChange: (restSec: number) => void }) {
  const { t } = useTranslation('gym')
  const [isOpen, setIsOpen] = useState(false)
  const formatRest = (restSec: number) => restSec === 0 ? t('rest.off') : formatTimer(restSec)
  return (
    <>
      <Chip
        icon="timer-outline"
        label={formatRest(exercise.restSec)}
        accessibilityLabel={`${exercise.name}, ${t('rest.title')}, ${formatRest(exercise.restSec)}`}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('rest.title')}
          options={REST_OPTIONS_SEC.map(value => ({ value, label: formatRest(value) }))}
          value={exercise.restSec}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  )
}
