import type { Mood } from '@/domain/journal/journal-entry'
import Svg, { Circle, Path } from 'react-native-svg'
import { MOOD_SWATCHES } from '@/domain/journal/journal-entry'
import { useTheme } from '@/hooks/use-theme'

const MOUTH_PATHS: Record<Mood, string> = {
  1: 'M13 29a7 7 0 0 1 14 0z',
  2: 'M13.5 28q6.5-6 13 0',
  3: 'M14 26h12',
  4: 'M13 24q7 7 14 0',
  5: 'M12 23a8 8 0 0 0 16 0z',
}

export function MoodFace({ mood, size = 40, isOutlined }: { mood: Mood, size?: number, isOutlined?: boolean }) {
  const { colors, swatches } = useTheme()
  const moodColor = swatches[MOOD_SWATCHES[mood]]
  const featureColor = isOutlined ? moodColor : colors.textInverse
  const isMouthOpen = mood === 1 || mood === 5

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 40 40">
      <Circle cx={20} cy={20} r={19} fill={isOutlined ? 'none' : moodColor} stroke={moodColor} strokeWidth={2} />
      <Circle cx={14} cy={16} r={2} fill={featureColor} />
      <Circle cx={26} cy={16} r={2} fill={featureColor} />
      <Path
        d={MOUTH_PATHS[mood]}
        fill={isMouthOpen ? featureColor : 'none'}
        stroke={featureColor}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  )
}
