import { StyleSheet, View } from 'react-native'
import { SvgXml } from 'react-native-svg'
import { useTheme } from '@/hooks/use-theme'

function findFlagSvg(code: string): string | null {
  // `require` resolves to one module with all flags; `import` resolves to one module per flag.
  return require('country-flag-icons/string/3x2')[code] ?? null
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 3 / 2, borderRadius: 3, borderWidth: StyleSheet.hairlineWidth, overflow: 'hidden' },
})

export function CountryFlag({ code, width }: { code: string, width: number }) {
  const { colors } = useTheme()
  return (
    <View aria-hidden style={[styles.frame, { width, borderColor: colors.fill }]}>
      <SvgXml xml={findFlagSvg(code)} width="100%" height="100%" preserveAspectRatio="none" />
    </View>
  )
}
