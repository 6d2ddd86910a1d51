import type { CoreContext } from '@yardbook/core/context';
import { TEMPORARY_DIRECTORY } from '@yardbook/core/files/paths';
import { ingestPhoto } from '@yardbook/core/photos/intake';
import type { PhotoDraft } from '@yardbook/core/photos/schema';

// SVG drawings that stand for the user's photos. Subjects stand on the rail at y = 150.

const FRAME_COLOR = '#26282c';
const GLASS_COLOR = '#d7e6ee';
const SHADE = 'fill="#000" opacity="0.18"';

function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

function drawScene(subject: string): string {
  const ties = repeatShape(27, (index) => `<rect x="${index * 12}" y="153" width="7" height="4"/>`);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="660" viewBox="0 0 320 220">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#b5d4ea"/><stop offset="0.7" stop-color="#eef3f1"/>
    </linearGradient>
    <rect width="320" height="220" fill="url(#sky)"/>
    <path d="M0 104Q50 66 110 92T220 80T320 92V160H0Z" fill="#b4c7bb"/>
    <path d="M0 128Q80 102 170 122T320 114V220H0Z" fill="#93ab80"/>
    <rect y="152" width="320" height="17" fill="#aaa49a"/>
    <g fill="#594636">${ties}</g>
    <rect y="150" width="320" height="3" fill="#6b6f76"/>
    ${subject}
  </svg>`;
}

function drawTruck(centerX: number): string {
  const drawWheel = (x: number) =>
    `<circle cx="${x}" cy="142" r="8"/><circle cx="${x}" cy="142" r="2.5" fill="#8b8f96"/>`;
  return `<g fill="${FRAME_COLOR}"><rect x="${centerX - 24}" y="134" width="48" height="8" rx="2"/>
    ${drawWheel(centerX - 14)}${drawWheel(centerX + 14)}</g>`;
}

const UNDERFRAME = `${drawTruck(80)}${drawTruck(240)}
  <rect x="28" y="129" width="264" height="4" fill="${FRAME_COLOR}"/>`;

function drawLettering(text: string, x: number, y: number, fontSize: number): string {
  return `<text x="${x}" y="${y}" font-family="sans-serif" font-weight="bold" font-size="${fontSize}"
    text-anchor="middle" fill="#fff">${text.replaceAll('&', '&amp;')}</text>`;
}

export function drawLocomotive(color: string, roadName: string, roadNumber: string): string {
  const posts = repeatShape(8, (index) => `M${118 + index * 23} 126v-15`);
  const vents = repeatShape(
    9,
    (index) => `<rect x="${226 + index * 5}" y="84" width="3" height="9"/>`,
  );
  return drawScene(`${UNDERFRAME}
    <g fill="${FRAME_COLOR}">
      <rect x="122" y="131" width="76" height="14" rx="6"/><rect x="140" y="72" width="9" height="8"/>
      <rect x="228" y="75" width="17" height="5"/><rect x="251" y="75" width="17" height="5"/>
      <path d="M36 130h10v16H32zM284 130h-10v16h14z"/>
    </g>
    <g fill="${color}">
      <rect x="44" y="97" width="34" height="30" rx="4"/><rect x="70" y="71" width="42" height="56" rx="4"/>
      <rect x="108" y="79" width="168" height="48" rx="4"/><rect x="166" y="75" width="42" height="9" rx="3"/>
    </g>
    <g ${SHADE}>${vents}<rect x="111" y="79" width="2" height="47"/></g>
    <path d="M76 79h13v13H76zM92 79h13v13H92z" fill="${GLASS_COLOR}"/>
    <path d="M36 127v-16h8M113 111h171v16${posts}M35 127h250" fill="none" stroke="#f4f1e8" stroke-width="1.4"/>
    ${drawLettering(roadNumber, 91, 112, 12)}${drawLettering(roadName, 170, 104, 17)}`);
}

export function drawBoxcar(color: string, reportingMark: string, carNumber: string): string {
  const ribs = repeatShape(
    12,
    (index) => `<rect x="${50 + index * 20}" y="70" width="1" height="60"/>`,
  );
  return drawScene(`${UNDERFRAME}
    <rect x="40" y="69" width="240" height="62" rx="2" fill="${color}"/>
    <g ${SHADE}>${ribs}<rect x="137" y="74" width="46" height="55"/></g>
    <rect x="38" y="66" width="244" height="4" fill="${FRAME_COLOR}"/>
    ${drawLettering(reportingMark, 88, 98, 14)}${drawLettering(carNumber, 88, 114, 12)}`);
}

export function drawStructure(color: string, signText: string): string {
  const siding = repeatShape(
    17,
    (index) => `<rect x="118" y="${62 + index * 5}" width="70" height="1"/>`,
  );
  return drawScene(`
    <path d="M118 150V58l20-14V30l15-10 15 10v14l20 14v50l58 12v30z" fill="${color}"/>
    <g ${SHADE}>${siding}<path d="M188 108l58 12v30h-58z"/></g>
    <path d="M114 60l22-16V29l17-11 17 11v15l22 16M188 107l62 13" fill="none" stroke="${FRAME_COLOR}" stroke-width="3"/>
    <rect x="148" y="32" width="10" height="11" fill="${GLASS_COLOR}"/>
    <rect x="141" y="122" width="24" height="28" fill="${FRAME_COLOR}"/>
    ${drawLettering(signText, 153, 90, 14)}`);
}

/** Stores a drawing through the same intake as a picked photo. */
export async function ingestDrawing(context: CoreContext, svg: string): Promise<PhotoDraft> {
  const path = `${TEMPORARY_DIRECTORY}/${context.createId()}.svg`;
  await context.files.writeBytes(path, new TextEncoder().encode(svg));
  const photo = await ingestPhoto(context, context.files.resolveUri(path));
  await context.files.deleteFile(path);
  return photo;
}
