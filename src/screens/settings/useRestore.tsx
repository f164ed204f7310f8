import { useState } from 'react';
import { Button } from '@/components/layout/Buttons';
import { Card, Footnote } from '@/components/layout/Card';
import { Notice } from '@/components/layout/Notice';
import { Sheet } from '@/components/layout/Sheet';
import { TableView } from '@/components/results/TableView';
import { momentLabel } from '@/logic/dates';
import { type Backup, compareWithBackup } from '@/logic/records/backup';
import { chooseBackup, restoreFrom } from '@/state/backups';
import { useWorkspace } from '@/state/hooks';
import { useSubmit } from '@/state/useSubmit';
import { commonText } from '@/wording/common';
import { backupText as text } from '@/wording/storage';

type Chosen = Backup | { cause: string };

function RestoreSheet({
  chosen,
  onChooseAgain,
  onClose,
}: {
  chosen: Chosen;
  onChooseAgain(): void;
  onClose(): void;
}) {
  const workspace = useWorkspace();
  const [current] = useState(() => workspace.contents.getState().data);
  const { problem, submit } = useSubmit();

  if ('cause' in chosen) {
    return (
      <Sheet
        title={text.restore}
        onClose={onClose}
        footer={<Button kind="filled" label={text.chooseAnother} onPress={onChooseAgain} />}
      >
        <Notice kind="error" title={text.invalid} text={chosen.cause} />
        <Footnote>{text.nothingChanged}</Footnote>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={text.previewTitle}
      problem={problem}
      onClose={onClose}
      footer={
        <>
          <Button label={commonText.cancel} onPress={onClose} />
          <Button
            kind="danger"
            label={text.confirm}
            onPress={() => submit(() => restoreFrom(workspace, chosen), onClose)}
          />
        </>
      }
    >
      {chosen.exportedAt ? <Footnote>{text.madeOn(momentLabel(chosen.exportedAt))}</Footnote> : null}
      <Card padded>
        <TableView table={compareWithBackup(current, chosen)} scope="restore" />
      </Card>
      <Notice kind="warning" text={text.warning(current.calculations.length)} />
    </Sheet>
  );
}

/** Picks a backup file. Its preview is the confirmation. */
export function useRestore() {
  const workspace = useWorkspace();
  const [chosen, setChosen] = useState<Chosen | null>(null);

  async function choose() {
    const file = await chooseBackup(workspace);
    if (file) setChosen(file);
  }

  return {
    choose,
    sheet: chosen && <RestoreSheet chosen={chosen} onChooseAgain={choose} onClose={() => setChosen(null)} />,
  };
}
