import { least, range, sum } from 'd3-array';
import { htmlEscape } from 'escape-goat';
import { APP_NAME, DISCLAIMER } from '@/wording/common';
import { simulationText } from '@/wording/pro';
import { reportText } from '@/wording/report';
import { statusLabels } from '@/wording/results';
import { dayLabel } from '../dates';
import { legendOf, type Swatch, type Table, type TableRow, type Tone } from '../outcome/outcome';
import { barSvg, type ChartInk } from './barSvg';
import { GRAPH_LINES, graphSvg } from './graphSvg';
import type { Paper } from './paper';
import { type Report, reportTables } from './report';

interface PageInk extends ChartInk {
  tone: Record<Tone, string>;
}

const CHART_WIDTH = 520;
/** A table with more rows than this, or a longer figure, takes the page's full width. */
const HALF_WIDTH = { rows: 16, characters: 18 };
/** The height of a table's header and top margin, in rows. */
const TABLE_HEADER_ROWS = 2;

const styleSheet = ({ width, height, margin }: Paper, ink: PageInk) => `
@page { size: ${width}pt ${height}pt; margin: ${margin}pt }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact }
body { margin: 0; background: ${ink.card}; color: ${ink.text}; overflow-wrap: anywhere; font-variant-numeric: tabular-nums;
  font: 9.5pt/1.35 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif }
header { display: flex; justify-content: space-between; padding-bottom: 6pt; border-bottom: 1.5pt solid ${ink.tone.price} }
header b { font-size: 12pt; color: ${ink.tone.price} }
h1 { margin: 12pt 0 0; font-size: 18pt; line-height: 1.2 }
p { margin: 4pt 0 0 }
small, .quiet, .rounding, footer { color: ${ink.secondary} }
small { display: inline-block; margin-left: 3pt; font-size: 8pt }
.result { margin-top: 10pt; padding: 10pt 14pt 12pt; border: 0.75pt solid ${ink.divider}; border-radius: 9pt; break-inside: avoid }
.headline { font-size: 26pt; line-height: 1.2 }
.status { margin-left: 6pt; padding: 1pt 7pt; border: 1pt solid; border-radius: 9pt; white-space: nowrap }
figure { margin: 8pt 0 0 }
svg { display: block; width: 100%; margin: 2pt 0 4pt }
figcaption span { display: inline-block; margin-right: 10pt; font-size: 8.5pt }
i { display: inline-block; width: 7pt; height: 7pt; margin-right: 4pt; border-radius: 2pt }
.columns { display: flex; justify-content: space-between }
.columns > div { width: 48% }
.columns td:first-child { min-width: 90pt }
table { width: 100%; margin-top: 12pt; border-collapse: collapse }
thead { display: table-header-group }
tr { break-inside: avoid }
th, td { padding: 2pt 0; text-align: left; vertical-align: top; border-bottom: 0.5pt solid ${ink.divider} }
th { border-bottom: 1pt solid ${ink.text}; white-space: nowrap }
th + th, td + td { padding-left: 10pt; text-align: right; overflow-wrap: normal }
.total { font-weight: bold }
.notes { margin-top: 10pt }
footer { margin-top: 12pt; font-size: 8pt; break-before: avoid }`;

const swatchMark = (swatch: Swatch, ink: PageInk) => `<i style="background:${ink.swatch[swatch]}"></i>`;

const toned = (tone: Tone | undefined, ink: PageInk) => (tone ? ` style="color:${ink.tone[tone]}"` : '');

function rowHtml({ label, detail, cells, swatch, role }: TableRow, ink: PageInk): string {
  const name =
    (swatch ? swatchMark(swatch, ink) : '') +
    htmlEscape(label) +
    (detail ? htmlEscape` <small>${detail}</small>` : '');
  const values = cells.map(({ text, tone }) => `<td${toned(tone, ink)}>${htmlEscape(text)}</td>`);
  return `<tr class="${role ?? ''}"><td>${name}</td>${values.join('')}</tr>`;
}

function tableHtml({ title, columns = [''], rows }: Table, ink: PageInk): string {
  const headings = [title, ...columns].map((heading) => htmlEscape`<th>${heading}</th>`);
  return `<table><thead><tr>${headings.join('')}</tr></thead><tbody>${rows.map((row) => rowHtml(row, ink)).join('')}</tbody></table>`;
}

const fitsHalfWidth = ({ rows }: Table) =>
  rows.length <= HALF_WIDTH.rows &&
  rows.every(
    ({ cells }) =>
      cells.map(({ text }) => text.split(' ')[0]).join('').length <= HALF_WIDTH.characters + 2 * cells.length,
  );

/** The height of stacked `tables`, in rows. */
const estimateHeight = (tables: Table[]) => sum(tables, ({ rows }) => rows.length + TABLE_HEADER_ROWS);

/** Splits `tables` into two columns, in order, at the index that minimises the taller column. */
function splitIntoColumns(tables: Table[]): Table[][] {
  const candidates = range(1, tables.length).map((index) => [tables.slice(0, index), tables.slice(index)]);
  return least(candidates, (columns) => Math.max(...columns.map(estimateHeight))) ?? [tables];
}

/** Renders consecutive half-width tables in two columns, so that a typical report fits one page. */
function renderTables(tables: Table[], ink: PageInk): string {
  if (tables.length === 0) return '';
  const fullWidthIndex = tables.findIndex((table) => !fitsHalfWidth(table));
  const sectionLength = fullWidthIndex === -1 ? tables.length : Math.max(1, fullWidthIndex);
  const columns = splitIntoColumns(tables.slice(0, sectionLength)).map(
    (column) => `<div>${column.map((table) => tableHtml(table, ink)).join('')}</div>`,
  );
  const section = columns.length > 1 ? `<div class="columns">${columns.join('')}</div>` : columns.join('');
  return section + renderTables(tables.slice(sectionLength), ink);
}

function chartsHtml({ outcome: { bars, graph }, format }: Report, ink: PageInk): string {
  const figure = (
    title: string,
    svg: string,
    legend: { swatch: Swatch; label: string; share?: string }[],
    basis = '',
  ) => {
    const entries = legend.map(
      ({ swatch, label, share = '' }) =>
        `<span>${swatchMark(swatch, ink)}${htmlEscape`<bdi>${label}</bdi> ${share}`}</span>`,
    );
    return `<figure>${htmlEscape`<b>${title}</b>`}${svg}<figcaption>${basis && `<span class="quiet">${basis}</span> `}${entries.join(' ')}</figcaption></figure>`;
  };
  if (!graph)
    return bars
      .map((bar) =>
        figure(bar.title ?? '', barSvg(bar, bars, CHART_WIDTH, ink).svg, legendOf(bar), bar.basis),
      )
      .join('');
  const { svg } = graphSvg(graph, {
    width: CHART_WIDTH * 1.5,
    ink,
    format,
    font: 'Roboto, Helvetica, Arial',
  });
  return figure(
    '',
    svg,
    GRAPH_LINES.map((line) => ({ swatch: line.swatch, label: simulationText.legend[line.figure] })),
  );
}

/** One self-contained page. Every piece of text is escaped, and the policy forbids loading anything. */
export function reportHtml(report: Report, paper: Paper, ink: PageInk, madeAt: string): string {
  const { headline, status, sentence, notes, working = [] } = report.outcome;
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1"><meta name="color-scheme" content="only light">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${htmlEscape`<title>${report.name}</title>`}<style>${styleSheet(paper, ink)}</style></head><body>
${htmlEscape`<header><b>${APP_NAME}</b><span class="quiet">${dayLabel(madeAt)}</span></header>
<h1>${report.name}</h1><p class="quiet">${reportText.subtitle(report.kind, report.format.currency)}</p>`}
<div class="result">${htmlEscape`<div class="quiet">${headline.label}</div>`}
<div${toned(headline.tone, ink)}>${htmlEscape`<b class="headline">${headline.text}</b> <b>${headline.unit ?? ''}</b>`}
${status ? `<b class="status">${statusLabels[status]}</b>` : ''}</div>
${sentence ? htmlEscape`<p>${sentence}</p>` : ''}${chartsHtml(report, ink)}</div>
${renderTables(reportTables(report), ink)}
<div class="notes">${[...notes, ...working].map((note) => htmlEscape`<p>${note}</p>`).join('')}</div>
<footer>${DISCLAIMER}</footer></body></html>`;
}
