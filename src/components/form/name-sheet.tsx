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
  onSubmit: (name: string) => unknown
  onDelete?: () => void
  onClose: () => void
}

/** A form sheet with a single required name. */
export function NameSheet({ label, defaultName = '', onSubmit, ...sheetProps }: NameSheetProps) {
  const { requiredText } = useFieldSchemas()
  const form = useForm({
    resolver: zodResolver(z.object({ name: requiredText() })),
    defaultValues: { name: defaultName },
  })
  return (
    <FormSheet form={form} onSubmit={({ name }) => onSubmit(name)} {...sheetProps}>
      <TextField control={form.control} name="name" label={label} autoFocus />
    </FormSheet>
  )
}
