import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import type { PropsWithChildren } from 'react'
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useCallback, useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'
import { Easing } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { DURATION_MS, RADIUS, SPACING } from '@/config/tokens'
import { SheetStateContext } from '@/context/sheet-context'
import { useBackHandler } from '@/hooks/use-back-handler'
import { useHasRouteChanged } from '@/hooks/use-route-change'
import { useTheme } from '@/hooks/use-theme'
import { IconButton } from './button'
import { SectionHeader } from './section-header'
import { createSheetContainer } from './sheet-container'
import { Touchable } from './touchable'

interface SheetProps extends PropsWithChildren {
  title: string
  /** Fills the screen and leaves scrolling to `children`, for a `List` or `ReorderList`. */
  isFullHeight?: boolean
  /** Disables swiping down, so that `onClose` can ask before unsaved input is lost. */
  isLocked?: boolean
  onClose: () => void
}

const FULL_HEIGHT_SNAP_POINTS = ['100%']
// The title of a full-height sheet does not scroll, so it has the limit of a screen's title.
const MAX_PINNED_TITLE_FONT_SCALE = 1.3
const CLOSE_ANIMATION = { duration: DURATION_MS.transition, easing: Easing.out(Easing.quad) }

const styles = StyleSheet.create({
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  content: { padding: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
  fullHeight: { flex: 1 },
})

/** Presents the sheet while the caller is mounted. `requestClose` calls the latest `onClose`, until unmounting. */
function useSheetLifecycle(onClose: () => void) {
  const sheetRef = useRef<BottomSheetModal>(null)
  const [{ SheetContainer, startClosing }] = useState(createSheetContainer)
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
    return () => {
      startClosing()
      sheet?.dismiss(CLOSE_ANIMATION)
    }
  }, [startClosing])

  useEffect(() => {
    if (!isVisible)
      return
    Keyboard.dismiss()
    return () => Keyboard.dismiss()
  }, [isVisible])

  useBackHandler(onClose, isVisible)

  return { sheetRef, SheetContainer, requestClose }
}

/** A bottom sheet, used as `{isOpen && <Sheet … />}`. Its content unmounts after the closing animation. */
export function Sheet({ title, isFullHeight, isLocked, onClose, children }: SheetProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { sheetRef, SheetContainer, requestClose } = useSheetLifecycle(onClose)
  const [hasOpened, setHasOpened] = useState(false)
  const renderBackdrop = useCallback((props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior="none">
      <Touchable aria-hidden role="none" style={StyleSheet.absoluteFill} onPress={requestClose} />
    </BottomSheetBackdrop>
  ), [requestClose])

  const body = (
    <View aria-modal style={[isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <SectionHeader title={title} maxFontScale={isFullHeight ? MAX_PINNED_TITLE_FONT_SCALE : undefined}>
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
      containerComponent={SheetContainer}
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
