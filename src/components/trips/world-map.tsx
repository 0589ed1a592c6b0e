import { StyleSheet, View } from 'react-native'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { ZoomView } from '@/components/ui/zoom-view'
import { loadWorldShapes } from '@/domain/trips/countries'
import { useTheme } from '@/hooks/use-theme'

// Phones rasterise an SVG at its layout size, so it is laid out larger and scaled down to stay sharp when zoomed.
const OVERSAMPLING_FACTOR = 3
const MAX_SCALE = 8
const MARKER_RADIUS = 5

const styles = StyleSheet.create({
  viewport: { aspectRatio: 1.6 },
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  canvas: {
    width: `${OVERSAMPLING_FACTOR * 100}%`,
    height: `${OVERSAMPLING_FACTOR * 100}%`,
    transform: [{ scale: 1 / OVERSAMPLING_FACTOR }],
  },
})

export function WorldMap({ label, visitedCodes }: { label: string, visitedCodes: readonly string[] }) {
  const { colors, shadeColors } = useTheme()
  const { width, height, countries } = loadWorldShapes()
  const visitedCountries = countries.filter(country => visitedCodes.includes(country.code))
  return (
    <ZoomView maxScale={MAX_SCALE} style={styles.viewport}>
      <View accessible role="img" aria-label={label} style={styles.frame}>
        <View style={styles.canvas}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
            <G stroke={colors.surface} strokeWidth={0.5} fill={colors.accent}>
              <Path d={countries.map(country => country.path).join('')} fill={shadeColors[0]} />
              <Path d={visitedCountries.map(country => country.path).join('')} />
              {visitedCountries.map(({ code, marker }) => marker && (
                <Circle key={code} cx={marker.x} cy={marker.y} r={MARKER_RADIUS} strokeWidth={1} />
              ))}
            </G>
          </Svg>
        </View>
      </View>
    </ZoomView>
  )
}
