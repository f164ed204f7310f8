import { nice, ticks } from 'd3-array';
import type { Formatter } from '../numbers/format';
import type { MonthGraph } from '../outcome/outcome';
import { type ChartInk, drawing, px } from './barSvg';

const HEIGHT = 190;
const INSET = { top: 10, right: 10, bottom: 24 };
const TICK_COUNT = 4;
const LABEL_SIZE = 11;
const MAGNITUDES = [
  [1e12, 'T'],
  [1e9, 'B'],
  [1e6, 'M'],
  [1e3, 'k'],
] as const;

export const GRAPH_LINES = [
  { figure: 'revenue', swatch: 'net', dashes: '5 4' },
  { figure: 'profit', swatch: 'profit', dashes: '' },
] as const;

function tickLabel(tick: number, format: Formatter): string {
  const [size, suffix] = MAGNITUDES.find(([least]) => Math.abs(tick) >= least) ?? [1, ''];
  return `${tick < 0 ? '−' : ''}${format.entry(Number((Math.abs(tick) / size).toPrecision(4)))}${suffix}`;
}

interface GraphOptions {
  width: number;
  ink: ChartInk;
  format: Formatter;
  font: string;
  selected?: number;
}

export function graphSvg({ months }: MonthGraph, { width, ink, format, font, selected }: GraphOptions) {
  const sizes = months.flatMap(({ revenue, profit }) => [revenue.size, profit.size]);
  const [low, high] = nice(Math.min(0, ...sizes), Math.max(1, ...sizes), TICK_COUNT);
  const levels = ticks(low, high, TICK_COUNT).map((tick) => ({ tick, label: tickLabel(tick, format) }));
  const left = 12 + Math.max(...levels.map(({ label }) => label.length)) * LABEL_SIZE * 0.65;
  const right = width - INSET.right;
  const floor = HEIGHT - INSET.bottom;
  const stride = (right - left) / (months.length - 1);
  const x = (month: number) => px(left + month * stride);
  const y = (size: number) => px(floor - ((size - low) / (high - low)) * (floor - INSET.top));
  const caption = (atX: number, atY: number, anchor: string, words: string | number) =>
    `<text x="${px(atX)}" y="${px(atY)}" text-anchor="${anchor}" font-family="${font}" font-size="${LABEL_SIZE}" fill="${ink.secondary}">${words}</text>`;

  const axes = [
    ...levels.flatMap(({ tick, label }) => [
      `<path d="M${x(0)} ${y(tick)}H${px(right)}" stroke="${tick === 0 ? ink.secondary : ink.divider}" stroke-width="${tick === 0 ? 1.5 : 0.5}"/>`,
      caption(left - 8, y(tick) + 4, 'end', label),
    ]),
    ...months.map((_, month) =>
      stride < 1.5 * LABEL_SIZE && month % 2 === 0 ? '' : caption(x(month), HEIGHT - 5, 'middle', month + 1),
    ),
    `<path d="M${x(selected ?? 0)} ${INSET.top}V${floor}" stroke="${ink.secondary}" stroke-width="0.75"/>`,
  ];
  const lines = GRAPH_LINES.flatMap(({ figure, swatch, dashes }) => {
    const colour = ink.swatch[swatch];
    const points = months.map((month, at) => [x(at), y(month[figure].size)]);
    return [
      `<polyline points="${points.join(' ')}" fill="none" stroke="${colour}" stroke-width="2.5"${dashes && ` stroke-dasharray="${dashes}"`}/>`,
      ...points.map(
        ([cx, cy], at) =>
          `<circle cx="${cx}" cy="${cy}" r="${at === selected ? 5.5 : 2.5}" fill="${colour}"/>`,
      ),
    ];
  });
  return {
    ...drawing(width, HEIGHT, [...axes, ...lines]),
    monthAt: (touchX: number) =>
      Math.min(months.length - 1, Math.max(0, Math.round((touchX - left) / stride))),
  };
}
