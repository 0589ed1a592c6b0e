import Toast from 'react-native-toast-message'
import { i18n } from './i18n'
import { isDiskFullError, UserFacingError } from './user-facing-error'

const LONG_VISIBILITY_MS = 6000

export function showToast(message: string) {
  Toast.show({ type: 'info', text1: message })
}

export function showUndoToast(message: string, onUndo: () => void) {
  Toast.show({ type: 'info', text1: message, props: { onUndo }, visibilityTime: LONG_VISIBILITY_MS })
}

/** Returns the text that tells the user what `error` means for them. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof UserFacingError)
    return error.userMessage
  return i18n.t(isDiskFullError(error) ? 'errors.diskFull' : 'errors.unexpected')
}

export function showErrorToast(error: unknown) {
  if (!(error instanceof UserFacingError))
    console.warn(error)
  Toast.show({ type: 'error', text1: getErrorMessage(error), visibilityTime: LONG_VISIBILITY_MS })
}
