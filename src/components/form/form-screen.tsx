import type { FieldValues } from 'react-hook-form'
import type { FormProps } from './submit-button'
import type { ScreenLayoutProps } from '@/components/ui/screen'
import type { RouteTarget } from '@/config/routes'
import { StackActions } from '@react-navigation/native'
import { useEffect, useEffectEvent, useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/ui/button'
import { Screen } from '@/components/ui/screen'
import { useAppNavigation } from '@/hooks/use-app-navigation'
import { useDiscardConfirmation } from '@/hooks/use-confirmations'
import { ErrorSummary } from './error-summary'
import { SubmitButton } from './submit-button'

interface FormScreenProps<Values extends FieldValues, Output>
  extends FormProps<Values, Output>, Pick<ScreenLayoutProps, 'title' | 'isScrollable' | 'children'> {
  /** Shows a Delete button. The surrounding `QueryScreen` closes the screen once the item is deleted. */
  onDelete?: () => void
  /** Replaces the form after a successful submit, instead of going back. */
  savedTarget?: RouteTarget
}

/** A full-screen form. It goes back after a successful submit; leaving with unsaved input asks first. */
export function FormScreen<Values extends FieldValues, Output>(props: FormScreenProps<Values, Output>) {
  const { title, isScrollable, onDelete, savedTarget, children, ...formProps } = props
  const { t } = useTranslation()
  const navigation = useAppNavigation()
  const { isDirty } = useFormState({ control: props.form.control })
  const [isSaved, setIsSaved] = useState(false)

  useDiscardConfirmation(isDirty && !isSaved)

  const leaveScreen = useEffectEvent(() =>
    savedTarget ? navigation.dispatch(StackActions.replace(savedTarget.name, savedTarget.params)) : navigation.goBack())
  // An effect, so that the confirmation is disabled before the screen is removed.
  useEffect(() => {
    if (isSaved)
      leaveScreen()
  }, [isSaved])

  return (
    <Screen
      title={title}
      isScrollable={isScrollable}
      actions={onDelete && (
        <IconButton icon="trash-outline" color="danger" label={t('actions.delete')} onPress={onDelete} />
      )}
      footer={(
        <>
          <ErrorSummary control={props.form.control} />
          <SubmitButton {...formProps} onSaved={() => setIsSaved(true)} />
        </>
      )}
    >
      {children}
    </Screen>
  )
}
