import { zodResolver } from '@hookform/resolvers/zod'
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

/** A form sheet with a single required name. */
export function NameSheet({ label, defaultName = '', otherNames = [], onSubmit, ...sheetProps }: NameSheetProps) {
  const { uniqueName } = useFieldSchemas()
  const form = useForm({
    resolver: zodResolver(z.object({ name: uniqueName(otherNames) })),
    defaultValues: { name: defaultName },
  })
  return (
    <FormSheet form={form} onSubmit={({ name }) => onSubmit(name)} {...sheetProps}>
      <TextField control={form.control} name="name" label={label} autoFocus />
    </FormSheet>
  )
}
