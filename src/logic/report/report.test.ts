import { htmlEscape } from 'escape-goat';
import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { describe, expect, test } from 'vitest';
import { formatIn, order, saved } from '../../../dev/records';
import { anyOrder } from '../../../test/support/arbitraries';
import { AWKWARD_NAMES } from '../../../test/support/names';
import { lightPalette } from '../../theme';
import { createFormatter } from '../numbers/format';
import { barSvg } from './barSvg';
import { historyCsv } from './csv';
import { fileNameFor } from './fileName';
import { reportHtml } from './page';
import { paperFor } from './paper';
import { calculatorReport, shareSummary } from './report';

const MADE_AT = '2027-01-07T12:00:00';
const reportOf = (inputs, name, type = 'margin') => calculatorReport(type, inputs, formatIn(), name);
const htmlOf = (report) => reportHtml(report, paperFor('DE'), lightPalette, MADE_AT);

describe.each([
  ...AWKWARD_NAMES,
  '</title><img src=x onerror=alert(1)>',
  '../../etc',
  'a\u202egpj.exe',
  '50% off?\n',
  '\ud83d',
])('the name %j', (name) => {
  test('stays text in the page', () => {
    const lines = [{ id: '1', name, qty: 1, unitPrice: 2 }];
    const html = htmlOf(reportOf({ lines, yield: 1 }, name, 'cost'));
    const tags = (page) => page.match(/<[^>]*>/g);
    expect(html).toContain(`<h1>${htmlEscape(name)}</h1>`);
    expect(tags(html)).toEqual(
      tags(htmlOf(reportOf({ lines: [{ ...lines[0], name: 'a' }], yield: 1 }, 'a', 'cost'))),
    );
  });

  test('gives a valid file name', () => {
    const fileName = fileNameFor(name, MADE_AT, 'pdf');
    expect(fileName).toMatch(/^Marginwell [^/\\:*?"<>|#%\n\u202e]*2027-01-07\.pdf$/);
    expect(fileName.isWellFormed()).toBe(true);
    expect(Buffer.byteLength(fileName)).toBeLessThan(200);
  });
});

test('paper follows the region', () => {
  expect(['US', 'CA', 'KR', null].map((region) => paperFor(region).width)).toEqual([612, 612, 595, 595]);
});

test('no page has a broken figure or loads anything', () => {
  const extreme = fc.constantFrom(
    order(0, 0),
    order(0, 5),
    order(1e-12, 999999999999, { quantity: 999999999999 }),
  );
  fc.assert(
    fc.property(fc.oneof(anyOrder, extreme), fc.constantFrom('margin', 'discount'), (inputs, type) => {
      expect(htmlOf(reportOf(inputs, 'Mug', type))).not.toMatch(
        /NaN|Infinity|undefined|\de[+-]\d|−0\.0+(?!\d)|\bsrc=|href=|url\(/,
      );
    }),
  );
});

test('a tiny part is still 4 wide, and the bar still ends at its width', () => {
  const parts = [1000, 0.001, 1000].map((size) => ({ size, swatch: 'cost' }));
  const { svg } = barSvg({ parts }, [], 208, lightPalette);
  expect([...svg.matchAll(/M([\d.]+) 0h([\d.]+)/g)].map(([, x, run]) => [Number(x), Number(run)])).toEqual([
    [7, 93],
    [102, 4],
    [108, 93],
  ]);
});

test('the share text is a short summary', () => {
  expect(
    shareSummary(
      reportOf(order(50, 20, { discount: { mode: 'rate', value: 10 } }), 'Tote', 'discount'),
    ).split('\n'),
  ).toEqual([
    'Tote',
    'Profit after discount: 25.00 USD (Profit)',
    'Before fees and VAT',
    'Price: before 50.00 · after 45.00',
    'Net profit: before 30.00 · after 25.00',
    'Margin: before 60.0% · after 55.6%',
    'Change in margin: −4.4 pts',
    'Worked out with Marginwell. For reference only.',
  ]);
});

describe('CSV', () => {
  const loss = (name) => saved('margin', name, order(1234.5, 1239.5));
  const rows = (csv, delimiter = ',') => parse(csv, { header: true, delimiter }).data;

  test('numbers are numbers, and the file says that it is UTF-8', () => {
    const csv = historyCsv([loss('Fish, "large"\n아메리카노')], formatIn);
    expect(csv[0]).toBe('\ufeff');
    expect(rows(csv)).toMatchObject([
      {
        Name: 'Fish, "large"\n아메리카노',
        Price: '1234.50',
        'Net profit': '-5.00',
        'Margin %': '-0.4',
        Currency: 'USD',
      },
    ]);
  });

  test('decimal-comma regions get commas and semicolons', () => {
    const german = () => createFormatter({ decimal: ',', group: '.', indian: false }, 'EUR', 2);
    expect(rows(historyCsv([loss('Tasse')], german), ';')).toMatchObject([
      { Price: '1234,50', 'Net profit': '-5,00' },
    ]);
  });

  test.each(['=SUM(A1)', '+1', '-2+3', '@cmd', '\t=1', ' =1', '=1\n2', '-5\n=1'])(
    '%j is never a formula',
    (name) => {
      expect(rows(historyCsv([loss(name)], formatIn))[0].Name).toBe(`'${name}`);
    },
  );

  test('each item keeps its own currency and decimals', () => {
    const inWon = saved('margin', 'Won', order(20000, 9000), { currency: 'KRW' });
    expect(rows(historyCsv([inWon], formatIn))).toMatchObject([{ Currency: 'KRW', 'Net profit': '11000' }]);
  });
});
