import { useState } from 'react';
import { Button, TextButton } from '@/components/layout/Buttons';
import { Notice } from '@/components/layout/Notice';
import { Sheet } from '@/components/layout/Sheet';
import { Words } from '@/components/layout/Words';
import { exportRawText, retryReading, startFresh } from '@/state/backups';
import { useUnreadable, useWorkspace } from '@/state/hooks';
import { useSubmit } from '@/state/useSubmit';
import { commonText } from '@/wording/common';
import { recoveryText as text } from '@/wording/storage';
import { useRestore } from './useRestore';

function StartFreshSheet({ onClose }: { onClose(): void }) {
  const workspace = useWorkspace();
  const keys = useUnreadable().map(({ key }) => key);
  const { problem, submit } = useSubmit();
  return (
    <Sheet
      title={text.confirmTitle}
      problem={problem}
      onClose={onClose}
      footer={
        <>
          <Button label={commonText.cancel} onPress={onClose} />
          <Button
            kind="danger"
            label={text.confirm}
            onPress={() => submit(() => startFresh(workspace), onClose)}
          />
        </>
      }
    >
      <Words>{text.confirmBody(keys)}</Words>
    </Sheet>
  );
}

function Recovery({ problems }: { problems: string[] }) {
  const workspace = useWorkspace();
  const restore = useRestore();
  const [confirming, setConfirming] = useState(false);
  return (
    <Notice kind="warning" title={text.title} text={[...problems, text.body].join('\n')}>
      <TextButton label={text.retry} onPress={() => retryReading(workspace)} />
      <TextButton label={text.exportRaw} onPress={() => exportRawText(workspace)} />
      <TextButton label={text.restore} onPress={restore.choose} />
      <TextButton label={text.startFresh} ink="danger" onPress={() => setConfirming(true)} />
      {restore.sheet}
      {confirming && <StartFreshSheet onClose={() => setConfirming(false)} />}
    </Notice>
  );
}

export function RecoveryNotice() {
  const unreadable = useUnreadable();
  return unreadable.length > 0 && <Recovery problems={unreadable.map(({ problem }) => problem)} />;
}
