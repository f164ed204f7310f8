import { labels } from '@/wording/fields';
import { groupLabels, recipeText, unitLabels } from '@/wording/recipes';
import { resultLabels } from '@/wording/results';
import { exact, sum } from '../numbers/exact';
import type { Formatter } from '../numbers/format';
import {
  addUpWithShares,
  barParts,
  type ColouredEntry,
  type LedgerEntry,
  moneyHeadline,
  nonZero,
} from '../outcome/ledger';
import { LINE_SWATCHES, NO_DETAILS, type Outcome, plainRow } from '../outcome/outcome';
import { costRecipe } from '../recipes/costing';
import { blankLine, isUntouched, lineLabels, lineToForm, readLine } from '../recipes/lineForm';
import { describeSupply } from '../recipes/links';
import type { RecipeForm } from '../records/forms';
import { COST_GROUPS, type CostLine, type RecipeInputs } from '../records/inputs';
import type { Calculator } from './calculator';

function lineDetail({ qty, unitPrice, pack }: CostLine, format: Formatter): string {
  const used = format.plain(exact(qty));
  if (!pack) return `${used} × ${format.given(unitPrice)}`;
  const bought = describeSupply({ price: unitPrice, ...pack }, format);
  return recipeText.packLine(
    `${used} ${unitLabels[pack.usedUnit]}`,
    bought,
    pack.waste ? format.rate(pack.waste) : null,
  );
}

/** The dearest lines each get a colour; the others share one. */
function colourLines(entries: LedgerEntry[]) {
  const ranked = nonZero(entries).sort((a, b) => b.amount.compare(a.amount));
  const leading = ranked.slice(0, LINE_SWATCHES.length);
  const colour = (entry: LedgerEntry): ColouredEntry => ({
    ...entry,
    swatch: LINE_SWATCHES[leading.indexOf(entry)] ?? 'other',
  });
  const rest = ranked.slice(leading.length);
  const others = { label: recipeText.otherLines(rest.length), amount: sum(rest.map(({ amount }) => amount)) };
  return {
    listed: entries.map(colour),
    charted: [...leading, ...(rest.length > 1 ? [others] : rest)].map(colour),
  };
}

function structure({ lines, total }: ReturnType<typeof costRecipe>, format: Formatter) {
  const byLine = colourLines(
    lines.map(({ line, amount }, at) => ({
      label: line.name || recipeText.line(at + 1),
      detail: lineDetail(line, format),
      amount,
    })),
  );
  const byGroup = nonZero(
    COST_GROUPS.map((group) => ({
      label: groupLabels[group],
      swatch: group,
      amount: sum(
        lines.filter(({ line }) => (line.group ?? 'materials') === group).map(({ amount }) => amount),
      ),
    })),
  );
  const views = [
    { title: recipeText.byLine, ...byLine },
    ...(byGroup.length > 1 ? [{ title: recipeText.byGroup, listed: byGroup, charted: byGroup }] : []),
  ];
  return {
    bars: views.map(({ title, charted }) => ({
      title: views.length > 1 ? title : undefined,
      parts: barParts(charted, total, format),
    })),
    breakdown: views.map(({ title, listed }) => ({
      title,
      columns: [resultLabels.share, labels.cost],
      rows: addUpWithShares(listed, { label: resultLabels.totalCost, amount: total }, format),
    })),
  };
}

function describeRecipe(inputs: RecipeInputs | null, format: Formatter): Outcome {
  const costed = inputs && costRecipe(inputs);
  const finer = costed && format.fine(costed.unitCost);
  return {
    ...NO_DETAILS,
    headline: moneyHeadline({ id: 'unit-cost', label: labels.unitCost }, costed?.unitCost, format),
    figures: [
      { id: 'total-cost', label: resultLabels.totalCost, text: format.money(costed?.total) },
      { id: 'units', label: recipeText.unitsMade, text: format.plain(inputs && exact(inputs.yield)) },
      ...(finer && finer !== format.money(costed.unitCost)
        ? [{ id: 'finer-cost', label: recipeText.finer, text: finer }]
        : []),
    ],
    ...(costed && structure(costed, format)),
  };
}

export const costCalculator: Calculator<RecipeForm, RecipeInputs> = {
  blank: (_defaults, format) => ({ lines: [blankLine('1', format)], yield: '1' }),
  toForm: (inputs, format) => ({
    lines: inputs.lines.map((line) => lineToForm(line, format)),
    yield: format.entry(inputs.yield),
  }),
  read(form, reader) {
    if (!form.lines.some((line) => line.unitPrice.trim())) {
      reader.required('lines', lineLabels(form.lines[0]?.fromPack ?? false).unitPrice, '');
    }
    return {
      lines: form.lines.flatMap((line, at) => (isUntouched(line) ? [] : [readLine(line, at + 1, reader)])),
      yield: reader.required('yield', labels.batchYield, form.yield, 'count'),
    };
  },
  describe: describeRecipe,
  listInputs: (inputs, format) => [
    plainRow(recipeText.lines, String(inputs.lines.length)),
    plainRow(labels.batchYield, format.plain(exact(inputs.yield))),
  ],
};
