import type { Dialogs } from '@/context/dialog-context'
import { use } from 'react'
import { DialogContext } from '@/context/dialog-context'

export function useDialogs(): Dialogs {
  const dialogs = use(DialogContext)
  if (!dialogs)
    throw new Error('useDialogs must be called below DialogProvider')
  return dialogs
}
