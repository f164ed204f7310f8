import { router } from 'expo-router';
import { useState } from 'react';
import { NameRow } from '@/components/fields/NameRow';
import { Button } from '@/components/layout/Buttons';
import { Group } from '@/components/layout/Card';
import { Sheet } from '@/components/layout/Sheet';
import type { InputsOf } from '@/logic/calculators';
import { now } from '@/logic/dates';
import { fallbackName, toCalculation } from '@/logic/history/saved';
import type { Calculation, CalculatorType } from '@/logic/records/data';
import { putRecords } from '@/logic/records/edits';
import { nameFits } from '@/logic/records/values';
import { useWorkspace } from '@/state/hooks';
import { newId } from '@/state/ids';
import type { CalculatorFormStore } from '@/state/useForm';
import { useSubmit } from '@/state/useSubmit';
import { frameText } from '@/wording/calculators';
import { commonText } from '@/wording/common';
import { useRepricing } from '../recipes/useRepricing';

interface Props<Type extends CalculatorType> {
  formStore: CalculatorFormStore<Type>;
  inputs: InputsOf<Type>;
  onClose(): void;
}

export function SaveSheet<Type extends CalculatorType>({
  formStore: { type, item, draftKey, format },
  inputs,
  onClose,
}: Props<Type>) {
  const { records, drafts, autosave, toasts } = useWorkspace();
  const [name, setName] = useState(item?.name ?? '');
  const submission = useSubmit();

  function showSaved(id: string) {
    onClose();
    router.setParams({ id });
    drafts.put(draftKey, undefined);
    void autosave.flush();
  }
  const repricing = useRepricing(format, submission, showSaved);

  function save(replacing?: Calculation) {
    if (!nameFits(name.trim())) return;
    const savedAt = now();
    const id = replacing?.id ?? newId();
    const saved = toCalculation(
      { id, type, name: name.trim() || fallbackName(type, savedAt), inputs, savedAt, replacing },
      format,
    );
    if (replacing && saved.type === 'cost') return repricing.begin(saved);
    void submission.submit(
      () => records.attempt(({ calculations }) => ({ calculations: putRecords(calculations, [saved]) })),
      () => {
        showSaved(id);
        toasts.show({ message: frameText.saved });
      },
    );
  }

  if (repricing.review) return <Sheet {...repricing.review} />;
  return (
    <Sheet
      title={frameText.saveTitle}
      problem={submission.problem}
      onClose={onClose}
      footer={
        <>
          {item && <Button label={frameText.saveAsNew} onPress={() => save()} />}
          <Button
            kind="filled"
            label={item ? frameText.update : commonText.save}
            onPress={() => save(item)}
          />
        </>
      }
    >
      <Group note={frameText.nameHint}>
        <NameRow
          value={name}
          onChange={setName}
          placeholder={fallbackName(type, now())}
          {...(!item && { autoFocus: true, onSubmitEditing: () => save() })}
        />
      </Group>
    </Sheet>
  );
}
