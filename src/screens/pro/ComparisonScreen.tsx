import { useState } from 'react';
import { Card, Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Bars } from '@/components/results/Bars';
import { ResultCard } from '@/components/results/ResultCard';
import { marginCalculator } from '@/logic/calculators/margin';
import { orderOf } from '@/logic/history/saved';
import { inCurrency } from '@/logic/numbers/currencies';
import {
  describeComparison,
  FEWEST_COMPARED,
  KEPT_FEES,
  listCompared,
  MOST_COMPARED,
  withoutPlatformFees,
} from '@/logic/pro/comparison';
import type { Calculation } from '@/logic/records/data';
import { summariseProfile } from '@/logic/sale/profiles';
import { useStored, useWorkspace } from '@/state/hooks';
import { useForm, useFormSnapshot } from '@/state/useForm';
import { commonText } from '@/wording/common';
import { labels, nextStep, whatToFix } from '@/wording/fields';
import { comparisonText as text } from '@/wording/pro';
import { profileText } from '@/wording/settings';
import { CostField } from '../calculators/CostField';
import { DiscountField, FoldedFees, NumberField, QuantityField, VatFields } from '../calculators/SaleFields';
import { ProfileSheet } from '../settings/ProfileSheet';
import { SalePicker } from './SalePicker';
import { behindPaywall, ToolPage } from './ToolPage';

function PlatformComparison() {
  const { toasts } = useWorkspace();
  const profiles = useStored('profiles');
  const hasSavedItems = useStored('calculations').length > 0;
  const formStore = useForm('margin', undefined, 'comparison');
  const { format, editForm } = formStore;
  const { form, reading } = useFormSnapshot(formStore);
  const [productName, setProductName] = useState<string>();
  const [ticked, setTicked] = useState<string[] | null>(null);
  const [sheet, setSheet] = useState<'product' | 'profile' | null>(null);

  const usable = profiles.filter((profile) => inCurrency(profile, format.currency));
  const compared = ticked ? usable.filter(({ id }) => ticked.includes(id)) : usable.slice(0, MOST_COMPARED);
  const comparedIds = compared.map(({ id }) => id);
  const tooFew = compared.length < FEWEST_COMPARED ? text.tooFew : undefined;
  const outcome = describeComparison(reading.inputs, compared, format);
  const inputs = reading.inputs ? listCompared(reading.inputs, compared, format) : [];

  function toggle(id: string) {
    if (comparedIds.includes(id)) setTicked(comparedIds.filter((other) => other !== id));
    else if (compared.length < MOST_COMPARED) setTicked([...comparedIds, id]);
    else toasts.fail(text.tooMany);
  }

  function takeProduct(item: Calculation) {
    const order = orderOf(item, format.decimals);
    if (order) editForm(marginCalculator.toForm(withoutPlatformFees(order), format));
    setProductName(item.name);
  }

  return (
    <ToolPage
      tool="comparison"
      blocker={whatToFix(reading) || tooFew}
      report={{ name: productName, format, outcome, inputs }}
    >
      <ResultCard outcome={{ ...outcome, bars: [] }} prompt={nextStep(reading) ?? tooFew} />
      <Group title={text.product}>
        {hasSavedItems && (
          <ListRow label={text.selectSaved} detail={productName} onPress={() => setSheet('product')} />
        )}
        <NumberField formStore={formStore} name="price" label={labels.price} isMoney />
        <CostField formStore={formStore} label={labels.cost} />
      </Group>
      <FoldedFees
        title={text.otherCosts}
        formStore={formStore}
        kinds={KEPT_FEES}
        order={reading.inputs}
        alsoFilled={Boolean(form.vatRate || form.discount) || form.quantity !== '1'}
      >
        <QuantityField formStore={formStore} />
        <DiscountField formStore={formStore} />
        <VatFields formStore={formStore} />
      </FoldedFees>
      <Group title={text.platforms} note={text.replaced}>
        {profiles.map((profile) => (
          <ListRow
            key={profile.id}
            label={profile.name}
            detail={
              usable.includes(profile)
                ? summariseProfile(profile, format)
                : commonText.otherCurrency(profile.currency, format.currency)
            }
            checked={compared.includes(profile)}
            disabled={!usable.includes(profile)}
            onPress={() => toggle(profile.id)}
          />
        ))}
        <ListRow
          ink="action"
          icon="add-circle-outline"
          label={profileText.add}
          onPress={() => setSheet('profile')}
        />
      </Group>
      {outcome.bars.length > 0 && (
        <Card padded>
          <Bars bars={outcome.bars} withLegend />
        </Card>
      )}
      {sheet === 'product' && (
        <SalePicker format={format} onPick={takeProduct} onClose={() => setSheet(null)} />
      )}
      {sheet === 'profile' && (
        <ProfileSheet onSaved={({ id }) => toggle(id)} onClose={() => setSheet(null)} />
      )}
    </ToolPage>
  );
}

export const ComparisonScreen = behindPaywall('comparison', PlatformComparison);
