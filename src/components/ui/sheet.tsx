import type { BottomSheetBackdropProps } from '@gorhom/bottom-sheet'
import type { PropsWithChildren } from 'react'
import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet'
import { useCallback, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RADIUS, SPACING } from '@/config/tokens'
import { IsInSheetContext } from '@/context/sheet-context'
import { useTheme } from '@/hooks/use-theme'
import { IconButton } from './button'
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

  useEffect(() => {
    onCloseRef.current = onClose
    return () => {
      onCloseRef.current = null
    }
  }, [onClose])

  useEffect(() => {
    Keyboard.dismiss()
    sheetRef.current?.present()
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose()
      return true
    })
    return () => {
      Keyboard.dismiss()
      subscription.remove()
    }
  }, [requestClose])

  return { sheetRef, requestClose }
}

/** A bottom sheet that is open for as long as it is mounted: `{isOpen && <Sheet … />}`. */
export function Sheet({ title, isFullHeight, isLocked, onClose, children }: SheetProps) {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const insets = useSafeAreaInsets()
  const { sheetRef, requestClose } = useSheetLifecycle(onClose)
  const renderBackdrop = useCallback((props: BottomSheetBackdropProps) => (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      pressBehavior={0}
      onPress={requestClose}
    />
  ), [requestClose])

  const body = (
    <View aria-modal style={[isFullHeight && styles.fullHeight, { paddingBottom: insets.bottom }]}>
      <View style={styles.header}>
        <SectionHeader title={title}>
          <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
        </SectionHeader>
      </View>
      <IsInSheetContext value>
        <View style={isFullHeight ? styles.fullHeight : styles.content}>{children}</View>
      </IsInSheetContext>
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
      backdropComponent={renderBackdrop}
      backgroundStyle={{ backgroundColor: colors.surface, borderRadius: RADIUS.xl }}
      handleIndicatorStyle={{ backgroundColor: colors.outline }}
      onDismiss={requestClose}
    >
      {isFullHeight ? body : <BottomSheetScrollView keyboardShouldPersistTaps="handled">{body}</BottomSheetScrollView>}
    </BottomSheetModal>
  )
}
