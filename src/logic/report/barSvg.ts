import type { StackedBar, Swatch } from '../outcome/outcome';

/** The colours that a chart needs from the theme. */
export interface ChartInk {
  swatch: Record<Swatch, string>;
  text: string;
  secondary: string;
  divider: string;
  well: string;
  card: string;
}

export interface Drawing {
  svg: string;
  height: number;
}

const THICKNESS = 14;
const GAP = 2;
const NARROWEST = 4;
const SHORTFALL_DEPTH = 7;
const HATCH_SPACING = 5;

export const px = (length: number) => Math.round(length * 100) / 100;

export const drawing = (width: number, height: number, shapes: string[]): Drawing => ({
  svg: `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${px(width)} ${height}">${shapes.join('')}</svg>`,
  height,
});

export const extentOf = (bar: StackedBar) => bar.parts.reduce((total, part) => total + part.size, 0);

/** Shares out `room`, giving no part less than can be seen. */
function widthsFor(sizes: number[], room: number): number[] {
  let free = room;
  let unplaced = sizes.reduce((total, size) => total + size, 0);
  for (const size of [...sizes].sort((a, b) => a - b)) {
    if ((size / unplaced) * free >= NARROWEST) break;
    free -= NARROWEST;
    unplaced -= size;
  }
  return sizes.map((size) => (unplaced > 0 ? Math.max(NARROWEST, (size / unplaced) * free) : NARROWEST));
}

function segment(x: number, width: number, [first, last]: boolean[], fill: string): string {
  const reach = px(Math.min(THICKNESS / 2, first && last ? width / 2 : width));
  const [left, right] = [first ? reach : 0, last ? reach : 0];
  const side = (bulge: number, drop: number) =>
    bulge ? `a${bulge} ${THICKNESS / 2} 0 0 1 0 ${drop}` : `v${drop}`;
  const run = px(width - left - right);
  return `<path d="M${px(x + left)} 0h${run}${side(right, THICKNESS)}h${-run}${side(left, -THICKNESS)}z" fill="${fill}"/>`;
}

/** Stripes and an underline past a tick at the price, so that the loss does not rest on colour. */
function shortfallMarks(from: number, to: number, ink: ChartInk): string[] {
  let stripes = '';
  for (let x = from + HATCH_SPACING; x < to; x += HATCH_SPACING) stripes += `M${px(x)} 0v${THICKNESS}`;
  return [
    `<path d="M${px(from)} 0${stripes}" stroke="${ink.card}" stroke-width="1.5"/>`,
    `<rect x="${px(from)}" y="${THICKNESS + 3}" width="${px(to - from)}" height="4" fill="${ink.swatch.shortfall}"/>`,
    `<rect x="${px(from)}" y="0" width="2" height="${THICKNESS + SHORTFALL_DEPTH}" fill="${ink.text}"/>`,
  ];
}

/** No text goes in here: SvgXml does not decode entities, so legends are drawn beside the chart. */
export function barSvg(bar: StackedBar, siblings: StackedBar[], width: number, ink: ChartInk): Drawing {
  const { parts, shortfall } = bar;
  if (parts.length === 0) return drawing(width, THICKNESS, [segment(0, width, [true, true], ink.well)]);

  const extent = extentOf(bar);
  const length = (width * extent) / Math.max(extent, ...siblings.map(extentOf));
  const widths = widthsFor(
    parts.map((part) => part.size),
    length - GAP * (parts.length - 1),
  );
  let end = -GAP;
  const shapes = parts.map((part, at) => {
    const [x, span] = [end + GAP, widths[at] ?? 0];
    end = x + span;
    return segment(x, span, [at === 0, at === parts.length - 1], ink.swatch[part.swatch]);
  });
  if (!shortfall) return drawing(width, THICKNESS, shapes);
  const price = Math.max(0, Math.min(end - NARROWEST, end * (1 - shortfall.size / extent)));
  return drawing(width, THICKNESS + SHORTFALL_DEPTH, [...shapes, ...shortfallMarks(price, end, ink)]);
}
