import { calculatorFor, type FormOf, type InputsOf } from '@/logic/calculators';
import type { Formatter } from '@/logic/numbers/format';
import { type FormReading, readForm } from '@/logic/numbers/formReader';
import type { Outcome } from '@/logic/outcome/outcome';
import type { CalculatorType } from '@/logic/records/data';
import type { Draft } from '@/logic/records/forms';
import type { Workspace } from './workspace';

export type EditForm<Form> = (change: Partial<Form> | ((form: Form) => Partial<Form>)) => void;

export interface FormSnapshot<Form, Inputs> {
  form: Form;
  reading: FormReading<Inputs>;
  /** Computed on the first call, so the result card and the pinned result share one calculation. */
  getOutcome(): Outcome;
}

export interface FormStore<Form, Inputs = unknown> {
  format: Formatter;
  editForm: EditForm<Form>;
  subscribe(onChange: () => void): () => void;
  /** Returns the same object until the form changes, so all subscribers share one parse. */
  getSnapshot(): FormSnapshot<Form, Inputs>;
}

interface FormStoreOptions<Type extends CalculatorType> {
  drafts: Workspace['drafts'];
  type: Type;
  /** The form's key in `drafts`. */
  draftKey: string;
  /** The form while `draftKey` has no draft. */
  initialForm: FormOf<Type>;
  format: Formatter;
}

function createSnapshot<Type extends CalculatorType>(type: Type, form: FormOf<Type>, format: Formatter) {
  const calculator = calculatorFor(type);
  const reading = readForm(format, (reader) => calculator.read(form, reader));
  let outcome: Outcome | undefined;

  function getOutcome() {
    outcome ??= calculator.describe(reading.inputs, format);
    return outcome;
  }

  return { form, reading, getOutcome };
}

export function createFormStore<Type extends CalculatorType>({
  drafts,
  type,
  draftKey,
  initialForm,
  format,
}: FormStoreOptions<Type>): FormStore<FormOf<Type>, InputsOf<Type>> {
  let snapshot: FormSnapshot<FormOf<Type>, InputsOf<Type>> | undefined;

  function getDraft() {
    const draft = drafts.store.getState()[draftKey];
    return draft?.type === type ? draft : undefined;
  }

  function getSnapshot() {
    // getDraft has checked the draft's type, which TypeScript cannot narrow through the generic.
    const form = (getDraft()?.form ?? initialForm) as FormOf<Type>;
    if (!snapshot || snapshot.form !== form) snapshot = createSnapshot(type, form, format);
    return snapshot;
  }

  const editForm: EditForm<FormOf<Type>> = (change) => {
    const draft = getDraft();
    const { form } = getSnapshot();
    const nextForm = { ...form, ...(typeof change === 'function' ? change(form) : change) };
    const isUnchanged = !draft?.currency && JSON.stringify(nextForm) === JSON.stringify(initialForm);
    drafts.put(draftKey, isUnchanged ? undefined : ({ ...draft, type, form: nextForm } as Draft));
  };

  return { format, editForm, subscribe: drafts.store.subscribe, getSnapshot };
}
