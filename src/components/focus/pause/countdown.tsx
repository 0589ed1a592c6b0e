import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { RADIUS } from '@/config/tokens'
import { MS_PER_SECOND } from '@/domain/date'
import { PAUSE_COUNTDOWN_SEC } from '@/domain/focus/pause'
import { useTheme } from '@/hooks/use-theme'

const OUTER_SIZE = 132
const INNER_SIZE = 84

const styles = StyleSheet.create({
  frame: { width: OUTER_SIZE, height: OUTER_SIZE, alignItems: 'center', justifyContent: 'center' },
  outerCircle: { position: 'absolute', width: OUTER_SIZE, height: OUTER_SIZE, borderRadius: RADIUS.pill, opacity: 0.2 },
  innerCircle: {
    width: INNER_SIZE,
    height: INNER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
})

/** The remaining seconds, inside a circle that expands over the length of the countdown. */
export function Countdown({ remainingSec }: { remainingSec: number }) {
  const { t } = useTranslation('focus')
  const backgroundStyle = { backgroundColor: useTheme().colors.accent }
  const scale = useSharedValue(INNER_SIZE / OUTER_SIZE)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  useEffect(() => {
    scale.set(withTiming(1, { duration: PAUSE_COUNTDOWN_SEC * MS_PER_SECOND }))
  }, [scale])

  return (
    <View accessible role="timer" aria-label={t('pause.remainingSeconds', { count: remainingSec })} style={styles.frame}>
      <Animated.View style={[styles.outerCircle, backgroundStyle, scaleStyle]} />
      <View style={[styles.innerCircle, backgroundStyle]}>
        {remainingSec > 0
          ? <Text variant="display" color="textInverse" isTabular>{remainingSec}</Text>
          : <Icon name="leaf" size={36} color="textInverse" />}
      </View>
    </View>
  )
}
