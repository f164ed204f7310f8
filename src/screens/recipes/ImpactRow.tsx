import { View } from 'react-native';
import { useCardStyles } from '@/components/layout/Card';
import { Icon } from '@/components/layout/Icon';
import { RowTitle } from '@/components/layout/RowTitle';
import { Tap } from '@/components/layout/Tap';
import { type Ink, Words } from '@/components/layout/Words';
import type { Formatter } from '@/logic/numbers/format';
import type { Impact } from '@/logic/recipes/repricing';
import { typeNames } from '@/wording/calculators';
import { repricingText as text } from '@/wording/recipes';

function Shift({ label, figures, ink }: { label: string; figures: string[]; ink?: Ink }) {
  return (
    <View style={useCardStyles().spread}>
      <Words size="body" ink="secondary">
        {label}
      </Words>
      <Words size="body" ink={ink} figure>
        {figures.join(' → ')}
      </Words>
    </View>
  );
}

interface Props {
  impact: Impact;
  format: Formatter;
  checked: boolean;
  changes: boolean;
  onToggle(): void;
}

export function ImpactRow({
  impact: { item, cost, margin, restoringPrice, loses },
  format,
  checked,
  changes,
  onToggle,
}: Props) {
  const card = useCardStyles();
  const looksSame = format.money(cost[0]) === format.money(cost[1]);
  const advice = [loses && text.nowLoses, restoringPrice && text.restore(format.money(restoringPrice))]
    .filter(Boolean)
    .join('. ');
  const remark = changes ? advice : text.unchanged;
  return (
    <Tap role="checkbox" aria-checked={checked} onPress={onToggle} style={[card.row, card.line]}>
      <Icon name={checked ? 'checkmark-circle' : 'ellipse-outline'} ink={checked ? 'action' : 'secondary'} />
      <View style={card.grow}>
        <View style={card.spread}>
          <RowTitle strong>{item.name}</RowTitle>
          <Words size="note" ink="secondary">
            {typeNames[item.type]}
          </Words>
        </View>
        {changes && (
          <Shift
            label={text.cost}
            figures={cost.map((amount) => (looksSame ? format.fine(amount) : format.money(amount)))}
          />
        )}
        {changes && margin && (
          <Shift label={text.margin} figures={margin.map(format.percent)} ink={loses ? 'loss' : 'text'} />
        )}
        {remark ? (
          <Words size="note" ink={changes ? 'price' : 'secondary'}>
            {remark}
          </Words>
        ) : null}
      </View>
    </Tap>
  );
}
