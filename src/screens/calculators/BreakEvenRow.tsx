import { useState } from 'react';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { BREAK_EVEN, solvedPrice, solvePrice } from '@/logic/sale/solve';
import { type LiveForm, useFormSnapshot } from '@/state/useForm';
import { adviceText } from '@/wording/calculators';
import { PriceAdviceSheet } from './PriceAdviceSheet';

export function BreakEvenRow({ live }: { live: LiveForm<'margin' | 'delivery'> }) {
  const { format, edit, demandInputs } = live;
  const [open, setOpen] = useState(false);
  const order = useFormSnapshot(live).reading.inputs;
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
        onPress={() => setOpen(Boolean(demandInputs()))}
      />
      {open && order && (
        <PriceAdviceSheet
          order={order}
          breakEven={breakEven}
          format={format}
          onApply={(price) => edit({ price })}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
}
