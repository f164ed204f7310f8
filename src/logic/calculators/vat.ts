import { labels, vatChoices } from '@/wording/fields';
import { resultLabels, vatText } from '@/wording/results';
import { exact } from '../numbers/exact';
import { type Formatter, NO_FIGURE } from '../numbers/format';
import { addUp, barParts, moneyHeadline } from '../outcome/ledger';
import { NO_DETAILS, type Outcome, plainRow } from '../outcome/outcome';
import type { VatForm } from '../records/forms';
import type { VatInputs } from '../records/inputs';
import { splitVat } from '../sale/sale';
import type { Calculator } from './calculator';

const NET = { id: 'net', label: vatText.net, swatch: 'net' } as const;
const TAX = { id: 'tax', label: vatText.tax, swatch: 'tax' } as const;
const GROSS = { id: 'gross', label: vatText.gross };

export const settleVat = ({ amount, vatRate, amountIs }: VatInputs) =>
  splitVat(exact(amount), vatRate, amountIs === 'gross');

function describeVat(inputs: VatInputs | null, format: Formatter): Outcome {
  const split = inputs && settleVat(inputs);
  const wanted = inputs?.amountIs === 'gross' ? 'net' : 'gross';
  const label = inputs ? vatText.headline[wanted] : vatText.headline.unknown;
  const headline = moneyHeadline({ id: 'answer', label }, split?.[wanted], format);
  if (!split) {
    const rows = [NET, TAX, GROSS].map((row) => plainRow(row.label, NO_FIGURE, row.id));
    return { ...NO_DETAILS, headline, summary: { title: resultLabels.breakdown, rows } };
  }

  const parts = [
    { ...NET, amount: split.net },
    { ...TAX, amount: split.vat },
  ];
  return {
    ...NO_DETAILS,
    headline,
    bars: [{ parts: barParts(parts, split.gross, format) }],
    summary: { title: resultLabels.breakdown, rows: addUp(parts, { ...GROSS, amount: split.gross }, format) },
  };
}

export const vatCalculator: Calculator<VatForm, VatInputs> = {
  blank: ({ defaultVat }, format) => ({
    amount: '',
    vatRate: format.optionalEntry(defaultVat),
    amountIs: 'net',
  }),
  toForm: ({ amount, vatRate, amountIs }, format) => ({
    amount: format.entry(amount),
    vatRate: format.entry(vatRate),
    amountIs,
  }),
  read: (form, reader) => ({
    amount: reader.required('amount', labels.amount, form.amount),
    vatRate: reader.optional('vatRate', labels.vatRate, form.vatRate, 'percent'),
    amountIs: form.amountIs,
  }),
  describe: describeVat,
  listInputs: (inputs, format) => [
    plainRow(vatChoices[inputs.amountIs], format.given(inputs.amount)),
    plainRow(labels.vatRate, format.rate(inputs.vatRate)),
  ],
};
