import type { ComponentProps } from 'react'
import { IconButton } from '@/components/ui/button'
import { FilterChips } from '@/components/ui/filter-chips'
import { Column, Row } from '@/components/ui/layout'

type ListControlsProps<Value> = ComponentProps<typeof FilterChips<Value>> & { addLabel: string, onAdd: () => void }

/** The filter and the add button above each list of the School screen. */
export function ListControls<Value>({ addLabel, onAdd, ...filterProps }: ListControlsProps<Value>) {
  return (
    <Row>
      <Column isFlexible><FilterChips {...filterProps} /></Column>
      <IconButton icon="add" label={addLabel} isFilled onPress={onAdd} />
    </Row>
  )
}
