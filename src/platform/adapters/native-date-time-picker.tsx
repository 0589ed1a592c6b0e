import type { DateTimePickerProps } from '@/platform/date-time-picker'
import CommunityDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { Platform, Pressable, StyleSheet, Text } from 'react-native'
import { MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '@/config/tokens'

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.md,
  },
})

/** The compact inline picker on iOS; a button that opens the system dialog on Android. */
export function NativeDateTimePicker(props: DateTimePickerProps) {
  const { mode, value, valueText, label, maxValue, theme, onChange } = props
  const pickerProps = {
    mode,
    value: new Date(value),
    timeZoneName: 'UTC',
    maximumDate: maxValue === undefined ? undefined : new Date(maxValue),
    onValueChange: (_event: unknown, date: Date) => onChange(date.getTime()),
  }

  if (Platform.OS === 'ios') {
    return (
      <CommunityDateTimePicker
        {...pickerProps}
        display="compact"
        accessibilityLabel={label}
        accentColor={theme.colors.accent}
        themeVariant={theme.isDark ? 'dark' : 'light'}
      />
    )
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${valueText}`}
      android_ripple={{ color: theme.colors.outline }}
      style={[styles.button, { backgroundColor: theme.colors.fill }]}
      onPress={() => DateTimePickerAndroid.open(pickerProps)}
    >
      <Text style={[TYPOGRAPHY.body, { color: theme.colors.text }]}>{valueText}</Text>
    </Pressable>
  )
}
