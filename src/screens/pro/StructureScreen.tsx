import { useState } from 'react';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { ResultCard } from '@/components/results/ResultCard';
import { marginCalculator } from '@/logic/calculators/margin';
import { orderOf } from '@/logic/history/saved';
import { whyUnusable } from '@/logic/pro/eligible';
import { describeStructure } from '@/logic/pro/structure';
import { useFormatter, useStored } from '@/state/hooks';
import { useSavedItem } from '@/state/useForm';
import { structureText } from '@/wording/pro';
import { SalePicker } from './SalePicker';
import { behindPaywall, NothingSaved, ToolPage } from './ToolPage';

function ProfitStructure() {
  const format = useFormatter();
  const calculations = useStored('calculations');
  const [chosenId, setChosenId] = useState<string>();
  const [picking, setPicking] = useState(false);
  const item = useSavedItem(chosenId) ?? calculations.find((saved) => !whyUnusable(saved, format));
  const order = item && orderOf(item, format.decimals);
  if (!order) return <NothingSaved tool="structure" currency={format.currency} />;

  const outcome = describeStructure(order, format);
  return (
    <ToolPage
      tool="structure"
      report={{ name: item.name, format, outcome, inputs: marginCalculator.listInputs(order, format) }}
    >
      <Card>
        <ListRow label={item.name} value={structureText.change} onPress={() => setPicking(true)} />
      </Card>
      <ResultCard outcome={outcome} startsOpen />
      {picking && (
        <SalePicker format={format} onPick={({ id }) => setChosenId(id)} onClose={() => setPicking(false)} />
      )}
    </ToolPage>
  );
}

export const StructureScreen = behindPaywall('structure', ProfitStructure);
