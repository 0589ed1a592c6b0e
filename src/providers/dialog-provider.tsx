import type { PropsWithChildren } from 'react'
import type { ConfirmOptions, Dialogs, MenuOptions } from '@/context/dialog-context'
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { MenuSheet } from '@/components/ui/menu-sheet'
import { DialogContext } from '@/context/dialog-context'

interface ConfirmRequest {
  options: ConfirmOptions
  resolve: (isConfirmed: boolean) => void
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'box-none' },
})

/** Hosts sheets, menus and confirmations. Sheet content renders here, so it sees only the contexts above this. */
export function DialogProvider({ children }: PropsWithChildren) {
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest | null>(null)
  const [menu, setMenu] = useState<MenuOptions | null>(null)
  const [dialogs] = useState<Dialogs>({
    requestConfirmation: options => new Promise(resolve => setConfirmRequest({ options, resolve })),
    showMenu: setMenu,
  })

  function resolveConfirmRequest(isConfirmed: boolean) {
    confirmRequest?.resolve(isConfirmed)
    setConfirmRequest(null)
  }

  return (
    <DialogContext value={dialogs}>
      <View aria-hidden={confirmRequest !== null} collapsable={false} style={[StyleSheet.absoluteFill, styles.content]}>
        <BottomSheetModalProvider>
          {children}
          {menu && <MenuSheet {...menu} onClose={() => setMenu(null)} />}
        </BottomSheetModalProvider>
      </View>
      {confirmRequest && <ConfirmDialog {...confirmRequest.options} onResult={resolveConfirmRequest} />}
    </DialogContext>
  )
}
