import type { IconName } from '@/config/icon-name'
import type { RouteTarget } from '@/config/routes'
import { chunk } from 'es-toolkit/array/chunk'
import { StyleSheet } from 'react-native'
import { RADIUS, SPACING } from '@/config/tokens'
import { useOpenTarget } from '@/hooks/use-app-navigation'
import { useFontScale } from '@/hooks/use-font-scale'
import { useTheme } from '@/hooks/use-theme'
import { Icon } from './icon'
import { Column, Row } from './layout'
import { Text } from './text'
import { Touchable } from './touchable'

export interface Tile {
  label: string
  icon: IconName
  target: RouteTarget
  isDisabled?: boolean
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.lg,
  },
  largeCell: { flexGrow: 1, flexShrink: 1, minWidth: '48%' },
})

function TileButton({ label, icon, target, isDisabled }: Tile) {
  const { colors } = useTheme()
  const openTarget = useOpenTarget()
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.tile, { backgroundColor: colors.surface }]}
      onPress={() => openTarget(target)}
    >
      <Icon name={icon} size={26} color="accent" />
      <Text variant="smallBold" numberOfLines={1} adjustsFontSizeToFit isCentered>{label}</Text>
    </Touchable>
  )
}

/** A grid of links to screens. With large text, a line holds the one or two tiles whose labels fit. */
export function TileGrid({ tiles, columnCount = 3 }: { tiles: readonly Tile[], columnCount?: number }) {
  const { isLargeText } = useFontScale()
  if (isLargeText) {
    return (
      <Row align="stretch" isWrapping>
        {tiles.map(tile => <Column key={tile.label} style={styles.largeCell}><TileButton {...tile} /></Column>)}
      </Row>
    )
  }
  return (
    <Column gap="sm">
      {chunk(tiles, columnCount).map((rowTiles, rowIndex) => (
        <Row key={rowIndex} align="stretch">
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const tile = rowTiles[columnIndex]
            return <Column key={columnIndex} isFlexible>{tile && <TileButton {...tile} />}</Column>
          })}
        </Row>
      ))}
    </Column>
  )
}
