import { router } from 'expo-router';
import { calculatorFor } from '@/logic/calculators';
import type { Formatter } from '@/logic/numbers/format';
import type { Draft, SaleForm } from '@/logic/records/forms';
import { useStored, useWorkspace } from '@/state/hooks';
import { frameText, typeNames } from '@/wording/calculators';

export const COST_TAKERS = ['margin', 'delivery', 'target'] as const;

/** Opens another calculator's new form with some fields filled in. What they replace can be undone. */
export function useCarry(format: Formatter) {
  const { drafts, toasts } = useWorkspace();
  const settings = useStored('settings');

  return function carry(type: (typeof COST_TAKERS)[number], fields: Partial<SaleForm>) {
    const previous = drafts.store.getState()[type];
    const sameCurrency = (previous?.currency ?? settings.currency) === format.currency;
    const base = previous && sameCurrency ? previous.form : calculatorFor(type).blank(settings, format);
    const currency = format.currency === settings.currency && !fields.sourceId ? undefined : format.currency;
    drafts.put(type, { type, form: { ...base, ...fields }, currency } as Draft);
    router.navigate(`/${type}`);
    if (previous && (!sameCurrency || 'price' in fields)) {
      toasts.show({
        message: frameText.replacedForm(typeNames[type]),
        undo: () => drafts.put(type, previous),
      });
    }
  };
}
