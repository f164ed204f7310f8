import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';
import { calculatorFor, type FormOf } from '@/logic/calculators';
import { readForm } from '@/logic/numbers/formReader';
import type { Calculation, CalculatorType } from '@/logic/records/data';
import type { Draft } from '@/logic/records/forms';
import { whatToFix } from '@/wording/fields';
import { useFormatter, useStored, useWorkspace } from './hooks';

export type EditForm<Form> = (change: Partial<Form> | ((form: Form) => Partial<Form>)) => void;

export type LiveForm<Type extends CalculatorType> = ReturnType<typeof useForm<Type>>;

export const useSavedItem = (id: string | undefined) =>
  useStore(useWorkspace().contents, ({ data }) =>
    id ? data.calculations.find((item) => item.id === id) : undefined,
  );

/** A calculator's form: its draft if there is one, else the saved item, else blank. */
export function useForm<Type extends CalculatorType>(
  type: Type,
  opened?: Calculation,
  newFormSlot: string = type,
) {
  const { drafts, toasts } = useWorkspace();
  const settings = useStored('settings');
  const item = opened?.type === type ? opened : undefined;
  const slot = item?.id ?? newFormSlot;
  const draft = useStore(drafts.store, (all) => (all[slot]?.type === type ? all[slot] : undefined));
  const format = useFormatter(item?.currency ?? draft?.currency);

  const pristine = useMemo(
    () =>
      item
        ? calculatorFor(item.type).toForm(item.inputs, format)
        : calculatorFor(type).blank(settings, format),
    [item, type, settings, format],
  );
  // The item and the draft were both matched against `type` above.
  const form = (draft?.form ?? pristine) as FormOf<Type>;
  const reading = useMemo(
    () => readForm(format, (reader) => calculatorFor(type).read(form, reader)),
    [type, form, format],
  );

  const edit = useCallback<EditForm<FormOf<Type>>>(
    (change) => {
      const latest = drafts.store.getState()[slot];
      const current = (latest?.form ?? pristine) as FormOf<Type>;
      const next = { ...current, ...(typeof change === 'function' ? change(current) : change) };
      const isPristine = !latest?.currency && JSON.stringify(next) === JSON.stringify(pristine);
      drafts.put(slot, isPristine ? undefined : ({ ...latest, type, form: next } as Draft));
    },
    [drafts, slot, pristine, type],
  );

  /** The inputs for an action, or null after saying what to fix. Stable, so that typing redraws no button. */
  const demandInputs = useCallback(() => {
    const current = (drafts.store.getState()[slot]?.form ?? pristine) as FormOf<Type>;
    const latest = readForm(format, (reader) => calculatorFor(type).read(current, reader));
    if (!latest.inputs) toasts.fail(whatToFix(latest));
    return latest.inputs;
  }, [drafts, toasts, slot, pristine, type, format]);

  return { type, item, slot, isEdited: Boolean(draft), format, form, reading, edit, demandInputs };
}
