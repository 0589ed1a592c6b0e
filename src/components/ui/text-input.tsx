import type { Ref } from 'react'
import type { TextInputProps as NativeTextInputProps } from 'react-native'
import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { use, useEffect, useImperativeHandle, useRef } from 'react'
import { TextInput as NativeTextInput, StyleSheet } from 'react-native'
import { MAX_FONT_SCALE, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/config/tokens'
import { SheetStateContext } from '@/context/sheet-context'
import { useTheme } from '@/hooks/use-theme'

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>
  label: string
  isInvalid?: boolean
}

// A single-line placeholder neither wraps nor scrolls.
const MAX_PLACEHOLDER_FONT_SCALE = 1.4

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.md,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
})

// It forwards its ref and props to a React Native input, but declares gesture-handler's ref type.
const KeyboardTrackingInput = BottomSheetTextInput as unknown as typeof NativeTextInput

/** Reports its focus to the sheet. `autoFocus` waits for the opening animation, during which the input is off screen. */
function SheetTextInput({ ref, autoFocus, ...inputProps }: Omit<TextInputProps, 'label'>) {
  const inputRef = useRef<NativeTextInput>(null)
  const isSheetOpen = use(SheetStateContext) === 'open'

  useImperativeHandle(ref, () => inputRef.current!, [])
  useEffect(() => {
    if (autoFocus && isSheetOpen)
      inputRef.current?.focus()
  }, [autoFocus, isSheetOpen])

  return <KeyboardTrackingInput ref={inputRef} {...inputProps} />
}

export function TextInput({ label, isInvalid, style, ...inputProps }: TextInputProps) {
  const { colors, isDark } = useTheme()
  const Input = use(SheetStateContext) === null ? NativeTextInput : SheetTextInput
  const isPlaceholderShown = inputProps.placeholder !== undefined && inputProps.value === ''
  return (
    <Input
      aria-label={label}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={isPlaceholderShown && !inputProps.multiline ? MAX_PLACEHOLDER_FONT_SCALE : MAX_FONT_SCALE}
      placeholderTextColor={colors.textSecondary}
      style={[
        styles.input,
        inputProps.multiline && styles.multiline,
        { color: colors.text, backgroundColor: colors.fill, borderColor: isInvalid ? colors.danger : 'transparent' },
        style,
      ]}
      {...inputProps}
    />
  )
}
