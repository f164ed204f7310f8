import { useState } from 'react';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { BREAK_EVEN, solvedPrice, solvePrice } from '@/logic/sale/solve';
import { type CalculatorFormStore, useFormSnapshot } from '@/state/useForm';
import { adviceText } from '@/wording/calculators';
import { PriceAdviceSheet } from './PriceAdviceSheet';

export function BreakEvenRow({ formStore }: { formStore: CalculatorFormStore<'margin' | 'delivery'> }) {
  const { format, editForm, requireInputs } = formStore;
  const [open, setOpen] = useState(false);
  const order = useFormSnapshot(formStore).reading.inputs;
  const breakEven = order && solvedPrice(solvePrice(order, BREAK_EVEN, format.decimals));
  return (
    <Card>
      <ListRow
        icon="options-outline"
        label={adviceText.open}
        detail={adviceText.breakEvenPrice}
        value={format.money(breakEven)}
        valueInk="text"
        valueId="result-break-even"
        onPress={() => setOpen(Boolean(requireInputs()))}
      />
      {open && order && (
        <PriceAdviceSheet
          order={order}
          breakEven={breakEven}
          format={format}
          onApply={(price) => editForm({ price })}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
}
