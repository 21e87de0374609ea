import type { ReactElement } from 'react'
import Svg, { Circle, Rect } from 'react-native-svg'

import { palettes } from '@/theme/tokens'

const keyOffsets = [16, 28, 40]
const CENTER_OFFSET = 28

/** The dial pad of the app icon. It keeps the same colours in both appearances. */
export function BrandMark({ size = 56 }: { size?: number }): ReactElement {
  return (
    <Svg height={size} viewBox="0 0 56 56" width={size}>
      <Rect fill={palettes.light.textPrimary} height={56} rx={14} width={56} />
      {keyOffsets.flatMap((y) =>
        keyOffsets.map((x) => {
          const isCenter = x === CENTER_OFFSET && y === CENTER_OFFSET
          const fill = isCenter ? palettes.dark.accentMail : palettes.light.surface
          return <Circle cx={x} cy={y} fill={fill} key={`${x},${y}`} r={4} />
        }),
      )}
    </Svg>
  )
}
