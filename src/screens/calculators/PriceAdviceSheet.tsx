import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { NumberRow } from '@/components/fields/NumberRow';
import { Marker, type MarkerShape, PriceTrack } from '@/components/fields/PriceTrack';
import { Button, IconButton } from '@/components/layout/Buttons';
import { Card, Group, useCardStyles } from '@/components/layout/Card';
import { Notice } from '@/components/layout/Notice';
import { Sheet } from '@/components/layout/Sheet';
import { Tap } from '@/components/layout/Tap';
import { Words } from '@/components/layout/Words';
import { Announcer } from '@/components/results/Announcer';
import { FigureGrid } from '@/components/results/FigureGrid';
import { Headline } from '@/components/results/Headline';
import { exact, type Exact } from '@/logic/numbers/exact';
import type { Formatter } from '@/logic/numbers/format';
import { readForm } from '@/logic/numbers/formReader';
import { toStored } from '@/logic/numbers/round';
import { moneyHeadline } from '@/logic/outcome/ledger';
import type { SaleInputs } from '@/logic/records/inputs';
import { nudgePrice, placeOnScale, priceAtPlace, priceScale } from '@/logic/sale/advice';
import { settleSale } from '@/logic/sale/sale';
import { solvedPrice, solvePrice } from '@/logic/sale/solve';
import { space } from '@/theme';
import { adviceText as text } from '@/wording/calculators';
import { fieldProblems } from '@/wording/fields';
import { resultLabels } from '@/wording/results';

interface Props {
  order: SaleInputs;
  breakEven: Exact | null;
  format: Formatter;
  onApply(price: string): void;
  onClose(): void;
}

interface MarkedPrice {
  shape: MarkerShape;
  price: Exact;
}

function chartPrices(order: SaleInputs, breakEven: Exact | null, goalText: string, format: Formatter) {
  const { inputs: margin, marks } = readForm(format, (reader) =>
    reader.required('goal', text.goalMargin, goalText, 'percent'),
  );
  const goal =
    margin === null
      ? null
      : solvedPrice(solvePrice(order, { kind: 'margin', value: exact(margin) }, format.decimals));
  const prices = { breakEven, today: exact(order.price), goal };
  const marked = (['breakEven', 'today', 'goal'] as const)
    .flatMap((shape): MarkedPrice[] => (prices[shape] ? [{ shape, price: prices[shape] }] : []))
    .sort((a, b) => a.price.compare(b.price));
  const scale = priceScale(
    marked.map(({ price }) => price),
    format.decimals,
  );
  return {
    marked,
    scale,
    markers: marked.map(({ shape, price }) => ({ shape, place: placeOnScale(scale, price) })),
    goalMark: margin !== null && !goal ? { text: text.goalOutOfReach, invalid: true } : marks.goal,
  };
}

function verdict(order: SaleInputs, breakEven: Exact | null, format: Formatter): string {
  if (!breakEven) return text.neverEven;
  const room = exact(order.price).sub(breakEven);
  return (room.lt(0n) ? text.shortBy : text.floor)(format.money(breakEven), format.money(room.abs()));
}

function MarkerButtons({
  marked,
  format,
  onPick,
}: {
  marked: MarkedPrice[];
  format: Formatter;
  onPick(price: Exact): void;
}) {
  return (
    <View style={useCardStyles().spread}>
      {marked.map(({ shape, price }) => (
        <Tap key={shape} onPress={() => onPick(price)} style={styles.marked}>
          <Marker shape={shape} />
          <View>
            <Words size="note" ink="secondary">
              {text[shape]}
            </Words>
            <Words size="body" strong figure>
              {format.fine(price)}
            </Words>
          </View>
        </Tap>
      ))}
    </View>
  );
}

export function PriceAdviceSheet({ order, breakEven, format, onApply, onClose }: Props) {
  const [price, setPrice] = useState(() => exact(order.price));
  const [goal, setGoal] = useState('');
  const { marked, scale, markers, goalMark } = chartPrices(order, breakEven, goal, format);
  const { profit, margin, status } = settleSale(order, price);
  const headline = moneyHeadline(
    { id: 'profit', label: resultLabels.netProfit, tone: status },
    profit,
    format,
  );
  const stored = toStored(price);

  function apply() {
    if (stored === null) return;
    onApply(format.entry(stored));
    onClose();
  }

  return (
    <Sheet
      title={text.open}
      problem={stored === null ? fieldProblems.tooLong : null}
      onClose={onClose}
      footer={<Button kind="filled" label={text.apply} onPress={apply} />}
    >
      <Notice text={verdict(order, breakEven, format)} />
      <Card padded>
        <Headline headline={headline} status={status} scope="trial" />
        <View style={styles.stepper}>
          <IconButton
            icon="remove-circle-outline"
            label={text.lower}
            onPress={() => setPrice((now) => nudgePrice(scale, now, -1))}
          />
          <View style={styles.figures}>
            <FigureGrid
              figures={[
                { id: 'trial-price', label: resultLabels.price, text: format.fine(price) },
                { id: 'trial-margin', label: resultLabels.margin, text: format.percent(margin) },
              ]}
            />
          </View>
          <IconButton
            icon="add-circle-outline"
            label={text.raise}
            onPress={() => setPrice((now) => nudgePrice(scale, now, 1))}
          />
        </View>
        <PriceTrack
          label={text.slider}
          valueText={format.fine(price)}
          place={placeOnScale(scale, price)}
          markers={markers}
          profitFrom={breakEven ? placeOnScale(scale, breakEven) : 1}
          onMove={(place) => setPrice(priceAtPlace(scale, place))}
          onStep={(direction) => setPrice((now) => nudgePrice(scale, now, direction))}
        />
        <MarkerButtons marked={marked} format={format} onPick={setPrice} />
        <Announcer headline={headline} status={status} />
      </Card>
      <Group note={text.tryOnly}>
        <NumberRow
          label={text.goalMargin}
          hint={text.goalHint}
          unit="%"
          placeholder=""
          value={goal}
          mark={goalMark}
          onChange={setGoal}
        />
      </Group>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  figures: { flex: 1 },
  marked: { flexDirection: 'row', alignItems: 'center', gap: space.snug },
});
