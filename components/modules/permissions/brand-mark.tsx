import type { IconProps } from 'iconsax-react-nativejs';
import Svg, { G, Path } from 'react-native-svg';

import { BRAND_MARK } from '@/config/brand-mark';

/** The sound waves take up the edge of the view box, so the mark is drawn larger than a glyph. */
const GLYPH_SCALE = 1.45;

export function BrandMark({ color, size }: IconProps) {
  const sideLength = Number(size) * GLYPH_SCALE;
  return (
    <Svg
      width={sideLength}
      height={sideLength}
      viewBox={`0 0 ${BRAND_MARK.size} ${BRAND_MARK.size}`}
    >
      <G transform={BRAND_MARK.transform}>
        <Path d={BRAND_MARK.bellPath} fill={color} fillRule="evenodd" />
        <Path
          d={BRAND_MARK.soundWavePath}
          fill="none"
          stroke={color}
          strokeWidth={BRAND_MARK.soundWaveWidth}
          strokeLinecap="round"
        />
      </G>
    </Svg>
  );
}
