import { router, useNavigation } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { Button, ButtonRow, TextButton } from '@/components/layout/Buttons';
import { Notice } from '@/components/layout/Notice';
import { PinnedResult } from '@/components/results/PinnedResult';
import { ResultCard } from '@/components/results/ResultCard';
import { calculatorFor, type InputsOf } from '@/logic/calculators';
import type { CalculatorType } from '@/logic/records/data';
import { calculatorReport } from '@/logic/report/report';
import { useWorkspace } from '@/state/hooks';
import { type LiveForm, useFormSnapshot } from '@/state/useForm';
import { frameText, typeNames } from '@/wording/calculators';
import { commonText } from '@/wording/common';
import { nextStep } from '@/wording/fields';
import { reportText } from '@/wording/report';
import { ShareButtons } from '../report/ShareButtons';
import { Page } from '../shell/Page';
import { SaveSheet } from './SaveSheet';

interface LiveResultProps<Type extends CalculatorType> {
  live: LiveForm<Type>;
  actions?: ReactNode;
}

function LiveResultCard<Type extends CalculatorType>({ live, actions }: LiveResultProps<Type>) {
  const { reading } = useFormSnapshot(live);
  const outcome = calculatorFor(live.type).describe(reading.inputs, live.format);
  return <ResultCard outcome={outcome} prompt={nextStep(reading)} actions={actions} />;
}

function LivePinnedResult<Type extends CalculatorType>({ live }: LiveResultProps<Type>) {
  const { reading } = useFormSnapshot(live);
  return <PinnedResult outcome={calculatorFor(live.type).describe(reading.inputs, live.format)} />;
}

interface Props<Type extends CalculatorType> {
  live: LiveForm<Type>;
  children: ReactNode;
}

/** All that the six calculators share: the result, Clear, help, and the Save, PDF and Share bar. */
export function CalculatorFrame<Type extends CalculatorType>({ live, children }: Props<Type>) {
  const { type, item, slot, isEdited, format, demandInputs } = live;
  const { drafts, toasts } = useWorkspace();
  const navigation = useNavigation();
  const [inputsToSave, setInputsToSave] = useState<InputsOf<Type> | null>(null);
  const [resumed, setResumed] = useState(Boolean(item) && isEdited);
  if (resumed && !isEdited) setResumed(false);

  function clear() {
    const cleared = drafts.store.getState()[slot];
    drafts.put(slot, undefined);
    router.setParams({ id: undefined });
    toasts.show({
      message: drafts.store.getState()[type] ? frameText.backToDraft : frameText.cleared,
      undo() {
        drafts.put(slot, cleared);
        if (navigation.isFocused()) router.setParams({ id: item?.id });
      },
    });
  }

  function buildReport() {
    const inputs = demandInputs();
    return inputs && calculatorReport(type, inputs, format, item?.name);
  }

  const preview = () =>
    demandInputs() &&
    router.navigate({ pathname: '/report', params: item ? { type, id: item.id } : { type } });

  return (
    <Page
      title={typeNames[type]}
      subtitle={item && (isEdited ? frameText.edited(item.name) : item.name)}
      help={type}
      headerActions={<TextButton label={frameText.clear} onPress={clear} />}
      pinned={<LivePinnedResult live={live} />}
      footer={
        <ButtonRow>
          <Button
            kind="filled"
            icon="bookmark-outline"
            label={commonText.save}
            onPress={() => setInputsToSave(demandInputs())}
          />
          <ShareButtons buildReport={buildReport} />
        </ButtonRow>
      }
    >
      {resumed && (
        <Notice text={frameText.resumed}>
          <TextButton label={frameText.revert} onPress={() => drafts.put(slot, undefined)} />
        </Notice>
      )}
      <LiveResultCard
        live={live}
        actions={<TextButton icon="document-text-outline" label={reportText.open} onPress={preview} />}
      />
      {children}
      {inputsToSave && <SaveSheet live={live} inputs={inputsToSave} onClose={() => setInputsToSave(null)} />}
    </Page>
  );
}
