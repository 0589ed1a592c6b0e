import type { ReactElement } from 'react'
import type { Option } from '@/components/ui/option'
import type { Equipment, ExerciseSearchResult, Muscle } from '@/domain/gym/exercise'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Chip, ChipGroup } from '@/components/ui/chip'
import { EmptyState } from '@/components/ui/empty-state'
import { Column } from '@/components/ui/layout'
import { List } from '@/components/ui/list'
import { OptionSheet } from '@/components/ui/option-sheet'
import { SearchField } from '@/components/ui/search-field'
import { SPACING } from '@/config/tokens'
import { useExerciseOptions } from '@/hooks/gym/use-exercise-options'
import { useGymFormatters } from '@/hooks/gym/use-gym-formatters'
import { useExerciseSearchQuery } from '@/hooks/queries/exercises'
import { useFontScale } from '@/hooks/use-font-scale'
import { ExerciseFormSheet } from './exercise-form-sheet'

interface FilterChipProps<Value> {
  title: string
  options: readonly Option<Value>[]
  /** Empty while the filter is off. */
  selectionLabel: string
  onChange: (value: Value | null) => void
}

function FilterChip<Value>({ title, options, selectionLabel, onChange }: FilterChipProps<Value>) {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  if (selectionLabel !== '') {
    return (
      <Chip
        label={selectionLabel}
        accessibilityLabel={t('actions.removeNamed', { name: selectionLabel })}
        trailingIcon="close"
        isSelected
        onPress={() => onChange(null)}
      />
    )
  }
  return (
    <>
      <Chip label={title} trailingIcon="chevron-down" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet title={title} options={options} value={null} onSelect={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  )
}

interface ExerciseBrowserProps {
  initialMuscles?: readonly Muscle[]
  /** An exercise that the results omit, such as the one being merged. */
  excludedId?: string
  renderExercise: (exercise: ExerciseSearchResult) => ReactElement
}

/** The search field, filters and result list that the library and the picker share. */
export function ExerciseBrowser({ initialMuscles = [], excludedId, renderExercise }: ExerciseBrowserProps) {
  const { t } = useTranslation('gym')
  const { formatMuscles } = useGymFormatters()
  const { muscleOptions, equipmentOptions } = useExerciseOptions()
  const { isLargeText } = useFontScale()
  const [searchText, setSearchText] = useState('')
  const [muscles, setMuscles] = useState(initialMuscles)
  const [equipment, setEquipment] = useState<Equipment | null>(null)
  const [isCreating, setIsCreating] = useState(false)
  const query = useExerciseSearchQuery({ searchText, muscles, equipment })

  function showExercise(name: string) {
    setSearchText(name)
    setMuscles([])
    setEquipment(null)
  }

  // With large text, the chips wrap, so they scroll with the list.
  const chips = (
    <ChipGroup>
      <FilterChip
        title={t('library.muscle')}
        options={muscleOptions}
        selectionLabel={formatMuscles(muscles)}
        onChange={muscle => setMuscles(muscle ? [muscle] : [])}
      />
      <FilterChip
        title={t('library.equipment')}
        options={equipmentOptions}
        selectionLabel={equipment ? t(`equipment.${equipment}`) : ''}
        onChange={setEquipment}
      />
      <Chip
        icon="add"
        label={t('library.new')}
        accessibilityLabel={t('exercise.new')}
        onPress={() => setIsCreating(true)}
      />
    </ChipGroup>
  )

  return (
    <>
      <Column gap="xs" style={{ paddingHorizontal: SPACING.lg }}>
        <SearchField label={t('library.search')} value={searchText} onChange={setSearchText} />
        {!isLargeText && chips}
      </Column>
      <List
        query={{ ...query, data: query.data?.filter(exercise => exercise.id !== excludedId) }}
        header={isLargeText && chips}
        gap={0}
        scrollResetKey={[searchText, muscles, equipment].join()}
        renderItem={renderExercise}
        emptyState={(
          <EmptyState
            icon="search-outline"
            title={t('library.emptyTitle')}
            message={t('library.emptyMessage')}
            action={{ label: t('library.create'), onPress: () => setIsCreating(true) }}
          />
        )}
      />
      {isCreating && (
        <ExerciseFormSheet exercise={{ name: searchText }} onSaved={showExercise} onClose={() => setIsCreating(false)} />
      )}
    </>
  )
}
