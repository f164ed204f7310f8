import { useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { calculatorFor, type FormOf } from '@/logic/calculators';
import type { Calculation, CalculatorType } from '@/logic/records/data';
import { whatToFix } from '@/wording/fields';
import { createFormStore, type FormSnapshot, type FormStore } from './formStore';
import { useFormatter, useSetting, useWorkspace } from './hooks';

export type CalculatorFormStore<Type extends CalculatorType> = ReturnType<typeof useForm<Type>>;

export const useSavedItem = (id: string | undefined) =>
  useStore(useWorkspace().contents, ({ data }) =>
    id ? data.calculations.find((item) => item.id === id) : undefined,
  );

/** Re-renders the caller only when the result of `select` changes. */
export function useFormValue<Form, Inputs, Value>(
  { subscribe, getSnapshot }: FormStore<Form, Inputs>,
  select: (snapshot: FormSnapshot<Form, Inputs>) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => select(getSnapshot()));
}

/** Re-renders the caller on every edit. Call it in the component that shows the values, not in the screen. */
export const useFormSnapshot = <Form, Inputs>({ subscribe, getSnapshot }: FormStore<Form, Inputs>) =>
  useSyncExternalStore(subscribe, getSnapshot);

/** A calculator's form: its draft if there is one, else the saved item, else blank. */
export function useForm<Type extends CalculatorType>(
  type: Type,
  savedItem?: Calculation,
  newFormDraftKey: string = type,
) {
  const { drafts, toasts } = useWorkspace();
  const defaultVat = useSetting('defaultVat');
  const pricesIncludeVat = useSetting('pricesIncludeVat');
  const item = savedItem?.type === type ? savedItem : undefined;
  const draftKey = item?.id ?? newFormDraftKey;
  const isEdited = useStore(drafts.store, (draftsByKey) => draftsByKey[draftKey]?.type === type);
  const draftCurrency = useStore(drafts.store, (draftsByKey) => draftsByKey[draftKey]?.currency);
  const format = useFormatter(item?.currency ?? draftCurrency);

  const formStore = useMemo(() => {
    // `item` was checked against `type` above.
    const initialForm = item
      ? (calculatorFor(item.type).toForm(item.inputs, format) as FormOf<Type>)
      : calculatorFor(type).blank({ defaultVat, pricesIncludeVat }, format);
    return createFormStore({ drafts, type, draftKey, initialForm, format });
  }, [drafts, type, draftKey, item, defaultVat, pricesIncludeVat, format]);

  /** Returns the parsed inputs, or null after showing a toast that names the invalid fields. */
  function requireInputs() {
    const { reading } = formStore.getSnapshot();
    if (!reading.inputs) toasts.fail(whatToFix(reading));
    return reading.inputs;
  }

  return { ...formStore, type, item, draftKey, isEdited, requireInputs };
}
