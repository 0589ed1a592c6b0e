import type { PropsWithChildren } from 'react'
import type { FieldValues } from 'react-hook-form'
import type { FormProps } from './submit-button'
import { NavigationContext } from '@react-navigation/native'
import { use, useEffect } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Column, Row } from '@/components/ui/layout'
import { LoadErrorNotice } from '@/components/ui/load-error'
import { useHasFailedQuery } from '@/components/ui/screen'
import { Sheet } from '@/components/ui/sheet'
import { useConfirmations } from '@/hooks/use-confirmations'
import { useFontScale } from '@/hooks/use-font-scale'
import { SubmitButton } from './submit-button'

interface FormSheetProps<Values extends FieldValues, Output> extends FormProps<Values, Output>, PropsWithChildren {
  title: string
  /** Shows Delete in place of Cancel. */
  onDelete?: () => void
  /** Called after a successful submit, and when the user leaves. */
  onClose: () => void
}

/** Asks before the sheet's screen is removed, as a notification tap can do. A sheet within a sheet has no screen context. */
function useScreenRemovalConfirmation(isEnabled: boolean) {
  const navigation = use(NavigationContext)
  const { confirmDiscard } = useConfirmations()
  useEffect(() => {
    if (!isEnabled)
      return
    return navigation?.addListener('beforeRemove', async (event) => {
      event.preventDefault()
      if (await confirmDiscard())
        navigation.dispatch(event.data.action)
    })
  }, [isEnabled, navigation, confirmDiscard])
}

/** A sheet for a form of a few fields. Closing it with unsaved input asks first. */
export function FormSheet<Values extends FieldValues, Output>(props: FormSheetProps<Values, Output>) {
  const { title, onDelete, onClose, children, ...formProps } = props
  const { t } = useTranslation()
  const { confirmDiscard } = useConfirmations()
  const { isLargeText } = useFontScale()
  const { isDirty, isSubmitting } = useFormState({ control: props.form.control })
  const hasFailedQuery = useHasFailedQuery()
  useScreenRemovalConfirmation(isDirty && !isSubmitting)

  async function requestClose() {
    if (!isDirty || await confirmDiscard())
      onClose()
  }

  return (
    <Sheet title={title} isLocked={isDirty} onClose={requestClose}>
      {hasFailedQuery && <LoadErrorNotice />}
      {children}
      <Row isWrapping>
        {onDelete
          ? <Button label={t('actions.delete')} variant="danger" isFlexible={isLargeText} onPress={onDelete} />
          : <Button label={t('actions.cancel')} variant="secondary" isFlexible={isLargeText} onPress={requestClose} />}
        <Column style={{ flexGrow: 1 }}><SubmitButton {...formProps} onSaved={onClose} /></Column>
      </Row>
    </Sheet>
  )
}
