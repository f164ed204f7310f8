import { NumberRow } from '@/components/fields/NumberRow';
import { UnitButton } from '@/components/fields/UnitButton';
import type { Formatter } from '@/logic/numbers/format';
import type { FieldMarks } from '@/logic/numbers/formReader';
import { measureOf } from '@/logic/recipes/units';
import type { LineForm } from '@/logic/records/forms';
import { labels } from '@/wording/fields';
import { recipeText } from '@/wording/recipes';

interface Props {
  line: LineForm;
  marks: FieldMarks;
  format: Formatter;
  /** The line is portions of a saved recipe. */
  isBatch: boolean;
  onChange(edit: Partial<LineForm>): void;
}

/** A line's price and amount: plain, from a pack, or from a batch of another recipe. */
export function PackRows({ line, marks, format, isBatch, onChange }: Props) {
  const field = (name: 'qty' | 'unitPrice' | 'size' | 'waste', label: string) => ({
    label,
    value: line[name],
    mark: marks[`line.${name}`],
    onChange: (text: string) => onChange({ [name]: text }),
  });

  if (isBatch) {
    return (
      <>
        <NumberRow {...field('unitPrice', recipeText.batchCost)} money={format} />
        {line.fromPack && <NumberRow {...field('size', recipeText.batchSize)} />}
        <NumberRow {...field('qty', recipeText.portions)} />
      </>
    );
  }
  if (!line.fromPack) {
    return (
      <>
        <NumberRow {...field('qty', labels.quantity)} />
        <NumberRow {...field('unitPrice', labels.unitPrice)} money={format} />
      </>
    );
  }
  return (
    <>
      <NumberRow {...field('unitPrice', labels.packPrice)} money={format} />
      <NumberRow
        {...field('size', labels.packSize)}
        trailing={
          <UnitButton field={labels.packSize} unit={line.unit} onChange={(unit) => onChange({ unit })} />
        }
      />
      <NumberRow
        {...field('qty', labels.amountUsed)}
        trailing={
          <UnitButton
            field={labels.amountUsed}
            unit={line.usedUnit}
            measure={measureOf(line.unit)}
            onChange={(usedUnit) => onChange({ usedUnit })}
          />
        }
      />
      <NumberRow {...field('waste', labels.waste)} unit="%" />
    </>
  );
}
