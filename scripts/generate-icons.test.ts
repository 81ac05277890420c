import { Resvg } from '@resvg/resvg-js';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

/** Side of an adaptive icon layer, so that one pixel is 1 dp. */
const SIZE = 108;
const SAFE_ZONE_RADIUS = 33;

function readVisiblePixels(imageName: string) {
  const data = readFileSync(join(__dirname, `../assets/images/${imageName}.png`), 'base64');
  const { pixels } = new Resvg(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">
      <image width="${SIZE}" height="${SIZE}" href="data:image/png;base64,${data}" />
    </svg>`,
    { font: { loadSystemFonts: false } },
  ).render();
  return Array.from({ length: SIZE * SIZE }, (_, index) => ({
    radius: Math.hypot((index % SIZE) + 0.5 - SIZE / 2, Math.floor(index / SIZE) + 0.5 - SIZE / 2),
    alpha: pixels[4 * index + 3],
  })).filter(({ alpha }) => alpha > 0);
}

it.each(['adaptive-icon-foreground', 'adaptive-icon-monochrome'])(
  'keeps %s inside the safe zone',
  (imageName) => {
    const maxRadius = Math.max(...readVisiblePixels(imageName).map((pixel) => pixel.radius));

    expect(maxRadius).toBeGreaterThan(SAFE_ZONE_RADIUS / 2);
    expect(maxRadius).toBeLessThan(SAFE_ZONE_RADIUS);
  },
);

// Android draws only the alpha channel, so an opaque background would appear as a solid square.
it('gives the notification icon a transparent background', () => {
  const coverageRatio = readVisiblePixels('notification-icon').length / SIZE ** 2;

  expect(coverageRatio).toBeGreaterThan(0.2);
  expect(coverageRatio).toBeLessThan(0.6);
});
