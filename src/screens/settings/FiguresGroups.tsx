import { useState } from 'react';
import { ChoiceRow } from '@/components/fields/ChoiceRow';
import { NumberRow } from '@/components/fields/NumberRow';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { PickerSheet } from '@/components/layout/PickerSheet';
import { CURRENCIES, usualDecimals } from '@/logic/numbers/currencies';
import { useFormatter, useStored, useWorkspace } from '@/state/hooks';
import { settingsText as text } from '@/wording/settings';
import { useStoredNumbers } from '../shell/useStoredNumbers';

const DECIMAL_CHOICES = [0, 1, 2, 3];

function CurrencyPicker({ current, onClose }: { current: string; onClose(): void }) {
  const { records } = useWorkspace();
  const entries = CURRENCIES.map(({ code, name }) => ({
    id: code,
    name: `${code} ${name}`,
    label: name,
  })).sort((a, b) => Number(b.id === current) - Number(a.id === current));

  function choose(currency: string) {
    onClose();
    void records.changeSettings({ currency, decimals: usualDecimals(currency) });
  }

  return (
    <PickerSheet
      title={text.currency}
      searchLabel={text.searchCurrencies}
      entries={entries}
      describe={({ id, label }) => ({
        label,
        value: id,
        ink: id === current ? 'action' : 'text',
        icon: id === current ? 'checkmark' : undefined,
      })}
      onPick={({ id }) => choose(id)}
      onClose={onClose}
    />
  );
}

export function FiguresGroups() {
  const { records } = useWorkspace();
  const { currency, decimals, defaultVat, pricesIncludeVat } = useStored('settings');
  const numberField = useStoredNumbers(useFormatter());
  const [choosing, setChoosing] = useState(false);
  const vat = numberField('defaultVat', defaultVat, 'percent', (rate, { settings }) => ({
    settings: { ...settings, defaultVat: rate },
  }));
  return (
    <>
      <Group title={text.figures} note={text.currencyNote}>
        <ListRow label={text.currency} value={currency} onPress={() => setChoosing(true)} />
        <ChoiceRow
          label={text.decimals}
          options={DECIMAL_CHOICES}
          value={decimals}
          onChange={(chosen) => records.changeSettings({ decimals: chosen })}
        />
        {choosing && <CurrencyPicker current={currency} onClose={() => setChoosing(false)} />}
      </Group>
      <Group title={text.newForms}>
        <NumberRow label={text.defaultVat} unit="%" {...vat.row} />
        <SwitchRow
          label={text.pricesIncludeVat}
          value={pricesIncludeVat}
          onChange={(on) => records.changeSettings({ pricesIncludeVat: on })}
        />
      </Group>
    </>
  );
}
