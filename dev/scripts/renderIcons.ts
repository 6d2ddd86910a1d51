// Draws the app icon, the Android adaptive icon and the splash image into apps/mobile/assets.
import { join } from 'node:path';
import sharp from 'sharp';

const ASSET_DIRECTORY = join(__dirname, '../../apps/mobile/assets');
const CANVAS_SIZE = 1024;
const DRAWING_WIDTH = 800;
const DRAWING_HEIGHT = 440;
const PRIMARY_COLOR = '#CF2A27';

function drawRectangle(x: number, y: number, width: number, height: number, radius: number) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}"/>`;
}

function drawWheels(radius: number): string {
  return [148, 244, 556, 652].map((x) => `<circle cx="${x}" cy="361" r="${radius}"/>`).join('');
}

/** A road switcher facing right. As a mask, white is painted and black is cut out. */
const LOCOMOTIVE_MASK = `
  <g fill="white">
    <!-- Long hood, cab and short hood -->
    <path d="M60 262V96q0-26 26-26H480V42q0-8 7-13l22-15q6-4 14-4h88q8 0 14 4l22 15q7 5 7 13v84
             l66 8q20 3 20 24V262z"/>
    <!-- Radiator fans and exhaust stack -->
    ${drawRectangle(98, 52, 62, 40, 8)}
    ${drawRectangle(174, 52, 62, 40, 8)}
    <path d="M318 76l8-26q2-6 8-6h38q6 0 8 6l8 26z"/>
    <!-- Frame, pilots and fuel tank -->
    ${drawRectangle(14, 274, 772, 34, 10)}
    <path d="M30 300H88V372q0 8-8 8H24q-9 0-8-9zM770 300H712V372q0 8 8 8h56q9 0 8-9z"/>
    <path d="M306 320H494v34q0 26-26 26H332q-26 0-26-26z"/>
    ${drawWheels(41)}
    <!-- Rail -->
    ${drawRectangle(0, 408, 800, 20, 10)}
  </g>
  <g fill="black">
    <!-- Cab windows -->
    ${drawRectangle(508, 54, 52, 66, 10)}
    ${drawRectangle(574, 54, 52, 66, 10)}
    <!-- Radiator grille and engine doors -->
    ${[104, 130].map((y) => drawRectangle(96, y, 142, 14, 7)).join('')}
    ${[282, 324, 366, 408].map((x) => drawRectangle(x, 104, 16, 56, 8)).join('')}
    <!-- Stripe, dipping toward the nose -->
    <path d="M50 190H640q26 0 46 14l64 44v24l-76-52q-16-10-38-10H50z"/>
    ${drawWheels(13)}
  </g>`;

/** `widthFraction` is the locomotive's width relative to the canvas. */
function createImage(widthFraction: number) {
  const viewSize = DRAWING_WIDTH / widthFraction;
  const viewBox = [(DRAWING_WIDTH - viewSize) / 2, (DRAWING_HEIGHT - viewSize) / 2];
  const svg = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${CANVAS_SIZE}" height="${CANVAS_SIZE}"
         viewBox="${viewBox.join(' ')} ${viewSize} ${viewSize}">
      <mask id="locomotive">${LOCOMOTIVE_MASK}</mask>
      <rect width="${DRAWING_WIDTH}" height="${DRAWING_HEIGHT}" fill="white" mask="url(#locomotive)"/>
    </svg>`;
  return sharp(Buffer.from(svg));
}

async function renderIcons(): Promise<void> {
  // The App Store rejects an icon with an alpha channel.
  await createImage(0.8)
    .flatten({ background: PRIMARY_COLOR })
    .toFile(join(ASSET_DIRECTORY, 'icon.png'));
  // Launchers show only a centered circle of 66/108 of the canvas for certain.
  await createImage(0.5).toFile(join(ASSET_DIRECTORY, 'adaptive-icon.png'));
  // Android clips the splash image to a circle.
  await createImage(0.86).toFile(join(ASSET_DIRECTORY, 'splash-icon.png'));
}

void renderIcons();
