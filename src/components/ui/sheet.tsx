import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import type { PropsWithChildren } from 'react'
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SPACING } from '@/config/tokens'
import { SheetStateContext } from '@/context/sheet-context'
import { useBackHandler } from '@/hooks/use-back-handler'
import { useHasRouteChanged } from '@/hooks/use-route-change'
import { useTheme } from '@/hooks/use-theme'
import { IconButton } from './button'
import { Overlay } from './overlay'
import { SectionHeader } from './section-header'

interface SheetProps extends PropsWithChildren {
  title: string
  /** Fills the screen and leaves scrolling to `children`, for a `List` or `ReorderList`. */
  isFullHeight?: boolean
  /** Disables swiping down, so that `onClose` can ask before unsaved input is lost. */
  isLocked?: boolean
  onClose: () => void
}

const FULL_HEIGHT_SNAP_POINTS = ['100%']

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
  fullHeight: { flex: 1 },
})

/** Presents the sheet while the caller is mounted. `requestClose` calls the latest `onClose`, until unmounting. */
function useSheetLifecycle(onClose: () => void) {
  const sheetRef = useRef<BottomSheetModal>(null)
  const onCloseRef = useRef<(() => void) | null>(null)
  const requestClose = useCallback(() => onCloseRef.current?.(), [])
  const isVisible = !useHasRouteChanged()

  useEffect(() => {
    onCloseRef.current = onClose
    return () => {
      onCloseRef.current = null
    }
  }, [onClose])

  useEffect(() => {
    const sheet = sheetRef.current
    sheet?.present()
    // A touch or a keyboard event interrupts a closing animation, and would leave a sheet that nothing can close.
    return () => sheet?.dismiss({ duration: 1 })
  }, [])

  useEffect(() => {
    if (!isVisible)
      return
    Keyboard.dismiss()
    return () => Keyboard.dismiss()
  }, [isVisible])

  useBackHandler(onClose, isVisible)

  return { sheetRef, requestClose }
}

/** A bottom sheet that is open for as long as it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, isFullHeight, isLocked, onClose, children }: SheetProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { sheetRef, requestClose } = useSheetLifecycle(onClose)
  const [hasOpened, setHasOpened] = useState(false)
  const renderBackdrop = useCallback((props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={0}
      onPress={() => {
        // The press also returns the sheet to its resting position, where the keyboard would cover it.
        Keyboard.dismiss()
        requestClose()
      }}
    />
  ), [requestClose])

  const body = (
    <View aria-modal style={[isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <SectionHeader title={title}>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </SectionHeader>
      </View>
      <SheetStateContext value={hasOpened ? 'open' : 'opening'}>
        <View style={isFullHeight ? styles.fullHeight : styles.content}>{children}</View>
      </SheetStateContext>
    </View>
  )

  return (
    <BottomSheetModal
      ref={sheetRef}
      accessible={false}
      stackBehavior="push"
      topInset={insets.top + SPACING.sm}
      snapPoints={isFullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
      enableDynamicSizing={!isFullHeight}
      enableContentPanningGesture={!isFullHeight}
      enablePanDownToClose={!isLocked}
      keyboardBehavior={isFullHeight ? 'extend' : 'interactive'}
      keyboardBlurBehavior="restore"
      containerComponent={Overlay}
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: RADIUS.xl }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      onChange={() => setHasOpened(true)}
      onDismiss={requestClose}
    >
      {isFullHeight ? body : <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>}
    </BottomSheetModal>
  )
}
