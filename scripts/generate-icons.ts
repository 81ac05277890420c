import { Resvg } from '@resvg/resvg-js';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { BRAND_MARK } from '@/config/brand-mark';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/images');
const OXBLOOD = '#5D0201';
const SALMON = '#FFB4A9';
const WHITE = '#FFFFFF';
/** Launchers may mask everything outside a 66 dp circle of the 108 dp adaptive layer. */
const ADAPTIVE_SAFE_ZONE_RATIO = 66 / 108;

interface ImageSpec {
  sizePx: number;
  /** Side of the mark's view box divided by the side of the image. */
  markRatio: number;
  bellColor: string;
  soundWaveColor?: string;
  backgroundColor?: string;
}

const ADAPTIVE_LAYER = { sizePx: 1024, markRatio: 0.88 * ADAPTIVE_SAFE_ZONE_RATIO };
/** Android 12 and later mask the splash icon to a circle. */
const SPLASH_LAYER = { sizePx: 1024, markRatio: 0.72 };

const IMAGE_SPECS: Record<string, ImageSpec> = {
  icon: {
    sizePx: 1024,
    markRatio: 0.78,
    bellColor: WHITE,
    soundWaveColor: SALMON,
    backgroundColor: OXBLOOD,
  },
  'adaptive-icon-foreground': { ...ADAPTIVE_LAYER, bellColor: WHITE, soundWaveColor: SALMON },
  'adaptive-icon-monochrome': { ...ADAPTIVE_LAYER, bellColor: WHITE },
  'notification-icon': { sizePx: 96, markRatio: 1.1, bellColor: WHITE },
  'splash-icon': { ...SPLASH_LAYER, bellColor: OXBLOOD },
  'splash-icon-dark': { ...SPLASH_LAYER, bellColor: SALMON },
};

function buildSvg({ sizePx, markRatio, bellColor, soundWaveColor = bellColor }: ImageSpec): string {
  const { size, transform, bellPath, soundWavePath, soundWaveWidth } = BRAND_MARK;
  const viewBoxSize = size / markRatio;
  const origin = (size - viewBoxSize) / 2;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
      viewBox="${origin} ${origin} ${viewBoxSize} ${viewBoxSize}">
      <g transform="${transform}">
        <path d="${bellPath}" fill="${bellColor}" fill-rule="evenodd" />
        <path d="${soundWavePath}" fill="none" stroke="${soundWaveColor}"
          stroke-width="${soundWaveWidth}" stroke-linecap="round" />
      </g>
    </svg>`;
}

for (const [name, spec] of Object.entries(IMAGE_SPECS)) {
  const image = new Resvg(buildSvg(spec), { background: spec.backgroundColor }).render();
  writeFileSync(join(OUTPUT_DIRECTORY, `${name}.png`), image.asPng());
}
