import type { BodyRegion, Muscle } from '@/domain/gym/exercise'
import { StyleSheet, View } from 'react-native'
import { G, Path, Svg } from 'react-native-svg'
import { RADIUS } from '@/config/tokens'
import { REGION_BY_MUSCLE } from '@/domain/gym/exercise'
import { useTheme } from '@/hooks/use-theme'

type Shapes = Partial<Record<BodyRegion | 'head', string>>

// The right half of a figure that is 100 units tall. `BodyFigure` has too many paths to repeat in every row of a list.
const COMMON_SHAPES: Shapes = {
  head: 'M0 3A4 4.5 0 0 1 0 12Z',
  neck: 'M0 14 2 13.5 2.5 16 0 17Z',
  deltoids: 'M11 18.5Q16.5 18 17 25L13 23.5Z',
  forearm: 'M16 37.5 19.5 37.5 21 47 19 47.5Z',
}
const UPPER_ARM_SHAPE = 'M13.5 26 17.5 27.5 19 35 15.5 35Z'
const LOWER_LEG_SHAPE = 'M5 73 9 73 10 80 8 93 6 93 4.5 80Z'
const FRONT_SHAPES: Shapes = {
  ...COMMON_SHAPES,
  chest: 'M1.2 20 8.5 19 11 25 8 28 1.2 27Z',
  biceps: UPPER_ARM_SHAPE,
  abs: 'M0 29.5 4.2 30 4 44 0 48Z',
  obliques: 'M6.8 30.5 10 29.5 8.5 39 9 44 6.4 45Z',
  quadriceps: 'M5.5 48.5 9.5 46.5 11.5 57 9 70 5 70 5 60Z',
  adductors: 'M1.2 51 3 49.5 2.8 63 1.4 58Z',
  tibialis: LOWER_LEG_SHAPE,
}
const BACK_SHAPES: Shapes = {
  ...COMMON_SHAPES,
  'trapezius': 'M0 17 3 16.5 8.5 19 4 21.5 0 30Z',
  'upper-back': 'M5.5 23.5 9.5 21.5 11 27 7.5 38 2 32Z',
  'triceps': UPPER_ARM_SHAPE,
  'lower-back': 'M0 33.5 6.5 40.5 7.5 43.5 0 44.5Z',
  'gluteal': 'M1.2 47 8.5 46Q13 56 1.2 55Z',
  'hamstring': 'M2.2 57.5 10.8 56.5 9 70 4.5 70Z',
  'calves': LOWER_LEG_SHAPE,
}
const LEG_REGIONS: readonly BodyRegion[] = ['gluteal', 'quadriceps', 'adductors', 'hamstring', 'tibialis', 'calves']
const SIZE = 44

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, borderRadius: RADIUS.md, overflow: 'hidden' },
})

/** The half of the body that holds `muscle`, with its region shaded. An imported exercise can have no muscle. */
export function MuscleThumbnail({ muscle }: { muscle: Muscle | undefined }) {
  const { colors } = useTheme()
  const region = muscle && REGION_BY_MUSCLE[muscle]
  const shapes = region && (muscle === 'rear-delts' || !FRONT_SHAPES[region]) ? BACK_SHAPES : FRONT_SHAPES
  const viewTop = region && LEG_REGIONS.includes(region) ? 41 : 0
  return (
    <View aria-hidden style={[styles.frame, { backgroundColor: colors.fill }]}>
      <Svg width={SIZE} height={SIZE} viewBox={`-27 ${viewTop} 54 54`}>
        {['scale(1 1)', 'scale(-1 1)'].map(transform => (
          <G key={transform} transform={transform} strokeWidth={1.2} strokeLinejoin="round">
            <Path d={Object.values(shapes).join('')} fill={colors.outline} stroke={colors.outline} />
            {region && <Path d={shapes[region]} fill={colors.accent} stroke={colors.accent} />}
          </G>
        ))}
      </Svg>
    </View>
  )
}
