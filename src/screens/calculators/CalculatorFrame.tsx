import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, ButtonRow, TextButton } from '@/components/layout/Buttons';
import { Notice } from '@/components/layout/Notice';
import { PinnedResult } from '@/components/results/PinnedResult';
import { ResultCard } from '@/components/results/ResultCard';
import type { InputsOf } from '@/logic/calculators';
import type { CalculatorType } from '@/logic/records/data';
import { calculatorReport } from '@/logic/report/report';
import { useWorkspace } from '@/state/hooks';
import { type CalculatorFormStore, useFormSnapshot } from '@/state/useForm';
import { frameText, typeNames } from '@/wording/calculators';
import { commonText } from '@/wording/common';
import { nextStep } from '@/wording/fields';
import { reportText } from '@/wording/report';
import { ShareButtons } from '../report/ShareButtons';
import { Page } from '../shell/Page';
import { SaveSheet } from './SaveSheet';

interface FormResultProps<Type extends CalculatorType> {
  formStore: CalculatorFormStore<Type>;
  actions?: ReactNode;
}

function FormResultCard<Type extends CalculatorType>({ formStore, actions }: FormResultProps<Type>) {
  const { reading, getOutcome } = useFormSnapshot(formStore);
  return <ResultCard outcome={getOutcome()} prompt={nextStep(reading)} actions={actions} />;
}

function FormPinnedResult<Type extends CalculatorType>({ formStore }: FormResultProps<Type>) {
  const { getOutcome } = useFormSnapshot(formStore);
  return <PinnedResult outcome={getOutcome()} />;
}

interface Props<Type extends CalculatorType> {
  formStore: CalculatorFormStore<Type>;
  children: ReactNode;
}

/** All that the six calculators share: the result, Clear, help, and the Save, PDF and Share bar. */
export function CalculatorFrame<Type extends CalculatorType>({ formStore, children }: Props<Type>) {
  const { type, item, draftKey, isEdited, format, requireInputs } = formStore;
  const { drafts, toasts } = useWorkspace();
  const navigation = useNavigation();
  const [inputsToSave, setInputsToSave] = useState<InputsOf<Type> | null>(null);
  const [resumed, setResumed] = useState(Boolean(item) && isEdited);
  if (resumed && !isEdited) setResumed(false);

  function clear() {
    const cleared = drafts.store.getState()[draftKey];
    drafts.put(draftKey, undefined);
    router.setParams({ id: undefined });
    toasts.show({
      message: drafts.store.getState()[type] ? frameText.backToDraft : frameText.cleared,
      undo() {
        drafts.put(draftKey, cleared);
        if (navigation.isFocused()) router.setParams({ id: item?.id });
      },
    });
  }

  function buildReport() {
    const inputs = requireInputs();
    return inputs && calculatorReport(type, inputs, format, item?.name);
  }

  const preview = () =>
    requireInputs() &&
    router.navigate({ pathname: '/report', params: item ? { type, id: item.id } : { type } });

  return (
    <Page
      title={typeNames[type]}
      subtitle={item && (isEdited ? frameText.edited(item.name) : item.name)}
      help={type}
      headerActions={<TextButton label={frameText.clear} onPress={clear} />}
      pinned={<FormPinnedResult formStore={formStore} />}
      footer={
        <ButtonRow>
          <Button
            kind="filled"
            icon="bookmark-outline"
            label={commonText.save}
            onPress={() => setInputsToSave(requireInputs())}
          />
          <ShareButtons buildReport={buildReport} />
        </ButtonRow>
      }
    >
      {resumed && (
        <Notice text={frameText.resumed}>
          <TextButton label={frameText.revert} onPress={() => drafts.put(draftKey, undefined)} />
        </Notice>
      )}
      <FormResultCard
        formStore={formStore}
        actions={<TextButton icon="document-text-outline" label={reportText.open} onPress={preview} />}
      />
      {children}
      {inputsToSave && (
        <SaveSheet formStore={formStore} inputs={inputsToSave} onClose={() => setInputsToSave(null)} />
      )}
    </Page>
  );
}
