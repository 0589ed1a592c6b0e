import * as flagSvgs from 'country-flag-icons/string/3x2'
import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { useTheme } from '@/hooks/use-theme'

const SVG_BY_COUNTRY_CODE: Record<string, string> = flagSvgs

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 2, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
})

export function CountryFlag({ code, width }: { code: string, width: number }) {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={[styles.frame, { width, borderColor: colors.fill }]}>
      <SvgXml xml={SVG_BY_COUNTRY_CODE[code] ?? null} width="100%" height="100%" preserveAspectRatio="none" />
    </View>
  )
}
