import { CARD_STYLE } from './cards';
import type { FontWeight } from './characterWidths';
import { markup, type Html } from './html';
import { BLANK_LINE, CHECKBOX_LINE, PHOTO_SIZE, TEXT_STYLES } from './lines';
import { TABLE_STYLE } from './paginate';
import { PAGE_STYLE, type PageGeometry } from './paper';
import { ROW_STYLES } from './rows';
import { COLUMN_GAP } from './table';

/** The Inter TrueType files, as base64. */
export type ReportFonts = Record<FontWeight, string>;

const CSS_WEIGHTS: Record<FontWeight, number> = { regular: 400, bold: 700 };

/** With `swap`, a WebView that prints before decoding the font still prints the text. */
function renderFontFace(fonts: ReportFonts, weight: FontWeight): Html {
  return markup`@font-face { font-family: Inter; font-weight: ${CSS_WEIGHTS[weight]}; font-display: swap; src: url(data:font/ttf;base64,${fonts[weight]}); }`;
}

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, { size, weight, lineHeight }]) =>
    markup`p.${name} { font-size: ${size}px; font-weight: ${CSS_WEIGHTS[weight]}; line-height: ${lineHeight}px; height: ${lineHeight}px; }`,
);

const ROW_RULES = Object.entries(ROW_STYLES).map(
  ([name, { ruleWidth, paddingTop, paddingBottom }]) =>
    markup`tr.${name} > td { border-top-width: ${ruleWidth}px; padding-top: ${paddingTop}px; padding-bottom: ${paddingBottom}px; }`,
);

/**
 * Every length that affects pagination comes from the constant that pagination uses. Ligatures and
 * tabular figures stay off: Inter maps those glyphs to private-use code points, so amounts could
 * not be searched for or copied in the PDF.
 */
export function renderStylesheet(page: PageGeometry, fonts: ReportFonts): Html {
  return markup`
${renderFontFace(fonts, 'regular')}
${renderFontFace(fonts, 'bold')}
@page { margin: 0; }
html { -webkit-text-size-adjust: none; text-size-adjust: none; }
body { margin: 0; width: ${page.pageWidth}px; color: #000; font-family: Inter, Helvetica, Roboto, sans-serif; font-variant-ligatures: none; text-rendering: geometricPrecision; }
p { margin: 0; white-space: pre; unicode-bidi: plaintext; text-align: left; }
${TEXT_RULES}
p.caption { color: #333; }

section { box-sizing: border-box; height: ${page.pageHeight}px; padding: ${PAGE_STYLE.marginTop}px ${PAGE_STYLE.margin}px 0; overflow: hidden; page-break-inside: avoid; }
section + section { page-break-before: always; }
header { height: ${PAGE_STYLE.headerHeight}px; }
main { height: ${page.body.height}px; }
footer { box-sizing: border-box; height: ${PAGE_STYLE.footerHeight}px; padding-top: 8px; }
.ends { display: flex; justify-content: space-between; align-items: baseline; }
.rails { height: 2px; margin: 4px 0 5px; border-top: 3px solid #000; border-bottom: 1px solid #000; }

table { width: 100%; table-layout: fixed; border-collapse: separate; border-spacing: 0; margin-bottom: ${TABLE_STYLE.marginBottom}px; }
td { padding: 0 ${COLUMN_GAP}px 0 0; border: 0 solid #b4b4b4; vertical-align: top; }
td.right:last-child { padding-left: ${COLUMN_GAP}px; padding-right: 0; }
td.right p { text-align: right; }
${ROW_RULES}
thead td { vertical-align: bottom; border-bottom: ${TABLE_STYLE.headingRuleWidth}px solid #000; }
thead + tbody > tr:last-child > td { border-bottom: ${TABLE_STYLE.closingRuleWidth}px solid #000; }
tbody > tr:first-child > td { border-top-color: transparent; }
tr.group + tr > td, tr.subtotal > td { border-top-color: #000; }
tr.total > td { border-top-style: double; border-top-color: #000; }
img { display: block; width: ${PHOTO_SIZE.width}px; height: ${PHOTO_SIZE.height}px; object-fit: contain; }
.checkbox { box-sizing: border-box; width: ${CHECKBOX_LINE.height}px; height: ${CHECKBOX_LINE.height}px; border: 1px solid #000; position: relative; top: 1px; }
.blank { box-sizing: border-box; height: ${BLANK_LINE.height}px; border-bottom: 1px solid #777; }

table.sheet { width: auto; margin: 0 auto; border-collapse: collapse; }
table.sheet td.cut { padding: ${CARD_STYLE.padding}px; border: 1px dashed #000; }
.card { position: relative; }
.frame { margin-top: ${CARD_STYLE.headerGap}px; }
.badge { position: absolute; top: -2px; right: 0; box-sizing: border-box; width: ${CARD_STYLE.badgeWidth}px; padding-top: 3px; border: 2px solid #000; border-radius: 6px; }
.badge p { text-align: center; }
`;
}
