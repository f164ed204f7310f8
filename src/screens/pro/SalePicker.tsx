import { PickerSheet } from '@/components/layout/PickerSheet';
import { listEntry } from '@/logic/history/listing';
import type { Formatter } from '@/logic/numbers/format';
import { describesSale, whyUnusable } from '@/logic/pro/eligible';
import type { Calculation } from '@/logic/records/data';
import { useStored } from '@/state/hooks';
import { proText, simulationText } from '@/wording/pro';

interface Props {
  format: Formatter;
  takenIds?: string[];
  onPick(item: Calculation): void;
  onClose(): void;
}

/** Every saved item. Those that a Pro tool cannot use come last, disabled, with the reason. */
export function SalePicker({ format, takenIds, onPick, onClose }: Props) {
  const usable = (item: Calculation) => Number(describesSale(item, format.currency));
  const entries = [...useStored('calculations')].sort((a, b) => usable(b) - usable(a));

  function describe(item: Calculation) {
    const reason = takenIds?.includes(item.id) ? simulationText.alreadyIn : whyUnusable(item, format);
    if (reason) return { detail: reason, disabled: true };
    const { amount, tone, detail } = listEntry(item, format);
    return { detail, value: amount, valueInk: tone };
  }

  function pick(item: Calculation) {
    onClose();
    onPick(item);
  }

  return (
    <PickerSheet
      title={proText.pickTitle}
      searchLabel={proText.pickSearch}
      entries={entries}
      describe={describe}
      onPick={pick}
      onClose={onClose}
    />
  );
}
