import type { PropsWithChildren } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { FormProps } from './submit-button'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Column, Row } from '@/components/ui/layout'
import { Sheet } from '@/components/ui/sheet'
import { useConfirmations } from '@/hooks/use-confirmations'
import { SubmitButton } from './submit-button'

interface FormSheetProps<Values extends FieldValues, Output> extends FormProps<Values, Output>, PropsWithChildren {
  title: string
  /** Shows Delete in place of Cancel. */
  onDelete?: () => void
  /** Called after a successful submit, and when the user leaves. */
  onClose: () => void
}

/** A sheet for a form of a few fields. Closing it with unsaved input asks first. */
export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>) {
  const { title, onDelete, onClose, children, ...formProps } = props
  const { t } = useTranslation()
  const { confirmDiscard } = useConfirmations()
  const { isDirty } = useFormState({ control: props.form.control })

  async function requestClose() {
    if (!isDirty || await confirmDiscard())
      onClose()
  }

  return (
    <Sheet title={title} isLocked={isDirty} onClose={requestClose}>
      {children}
      <Row>
        {onDelete
          ? <Button label={t('actions.delete')} variant="danger" onPress={onDelete} />
          : <Button label={t('actions.cancel')} variant="secondary" onPress={requestClose} />}
        <Column isFlexible><SubmitButton {...formProps} onSaved={onClose} /></Column>
      </Row>
    </Sheet>
  )
}
