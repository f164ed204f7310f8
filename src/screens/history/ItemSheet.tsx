import { router } from 'expo-router';
import { useState } from 'react';
import { NameRow } from '@/components/fields/NameRow';
import { Button } from '@/components/layout/Buttons';
import { Card } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { Sheet } from '@/components/layout/Sheet';
import { fallbackName } from '@/logic/history/saved';
import type { Calculation } from '@/logic/records/data';
import { nameFits } from '@/logic/records/values';
import { useWorkspace } from '@/state/hooks';
import { useSubmit } from '@/state/useSubmit';
import { commonText } from '@/wording/common';
import { historyText } from '@/wording/history';
import { reportText } from '@/wording/report';

/** All that a swipe offers, for those who do not swipe. */
export function ItemSheet({
  item,
  renaming: startsRenaming,
  onClose,
}: {
  item: Calculation;
  renaming: boolean;
  onClose(): void;
}) {
  const { records } = useWorkspace();
  const [renaming, setRenaming] = useState(startsRenaming);
  const [name, setName] = useState(item.name);
  const { problem, submit } = useSubmit();

  function rename() {
    const trimmed = name.trim() || fallbackName(item.type, item.createdAt);
    if (nameFits(trimmed)) void submit(() => records.rename(item.id, trimmed), onClose);
  }

  const closeAnd = (act: () => unknown) => () => {
    onClose();
    act();
  };

  if (renaming) {
    return (
      <Sheet
        title={historyText.rename}
        unsaved={name !== item.name}
        problem={problem}
        onClose={onClose}
        footer={<Button kind="filled" label={commonText.save} onPress={rename} />}
      >
        <Card>
          <NameRow value={name} onChange={setName} autoFocus onSubmitEditing={rename} />
        </Card>
      </Sheet>
    );
  }
  return (
    <Sheet title={item.name} onClose={onClose}>
      <Card>
        <ListRow
          icon="document-text-outline"
          label={reportText.open}
          onPress={closeAnd(() => router.navigate({ pathname: '/report', params: { id: item.id } }))}
        />
        <ListRow icon="create-outline" label={historyText.rename} onPress={() => setRenaming(true)} />
        <ListRow
          icon="trash-outline"
          ink="danger"
          label={commonText.delete}
          onPress={closeAnd(() => records.deleteCalculation(item))}
        />
      </Card>
    </Sheet>
  );
}
