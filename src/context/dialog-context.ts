import type { IconName } from '@/config/icon-name'
import { createContext } from 'react'

export interface ConfirmOptions {
  title: string
  message?: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
}

export interface MenuAction {
  label: string
  icon: IconName
  isDestructive?: boolean
  onPress: () => void
}

export interface MenuOptions {
  title: string
  /** `false` entries are skipped, so that an action can be conditional. */
  actions: (MenuAction | false)[]
}

export interface Dialogs {
  /** Resolves with true when the user confirms. */
  requestConfirmation: (options: ConfirmOptions) => Promise<boolean>
  showMenu: (options: MenuOptions) => void
}

export const DialogContext = createContext<Dialogs | null>(null)
