import { zodResolver } from '@hookform/resolvers/zod'
import { useRef } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { useFieldSchemas } from '@/hooks/use-field-schemas'
import { FormSheet } from './form-sheet'
import { TextField } from './text-field'

interface NameSheetProps {
  title: string
  label: string
  defaultName?: string
  /** The names of the list's other items, which are refused. */
  otherNames?: readonly string[]
  onSubmit: (name: string) => unknown
  onDelete?: () => void
  onClose: () => void
}

/** A form sheet with a single required name. The Return key submits it. */
export function NameSheet({ label, defaultName = '', otherNames = [], onSubmit, ...sheetProps }: NameSheetProps) {
  const { uniqueName } = useFieldSchemas()
  const submitRef = useRef<() => void>(null)
  const form = useForm({
    resolver: zodResolver(z.object({ name: uniqueName(otherNames) })),
    defaultValues: { name: defaultName },
  })
  return (
    <FormSheet form={form} submitRef={submitRef} onSubmit={({ name }) => onSubmit(name)} {...sheetProps}>
      <TextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitRef.current?.()}
      />
    </FormSheet>
  )
}
