import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { Group } from '@/components/layout/Card';
import { ListRow } from '@/components/layout/ListRow';
import { TopicsSheet } from '@/components/layout/TopicsSheet';
import { momentLabel } from '@/logic/dates';
import { exportBackup } from '@/state/backups';
import { useIsPro, useStored, useWorkspace } from '@/state/hooks';
import { DISCLAIMER } from '@/wording/common';
import { paywallText } from '@/wording/pro';
import { privacyTopics, settingsText as text } from '@/wording/settings';
import { backupText } from '@/wording/storage';
import { Page } from '../shell/Page';
import { FiguresGroups } from './FiguresGroups';
import { ProfilesGroup } from './ProfilesGroup';
import { RecoveryNotice } from './RecoveryNotice';
import { useRestore } from './useRestore';

function BackupGroup() {
  const workspace = useWorkspace();
  const { lastBackupAt } = useStored('settings');
  const restore = useRestore();
  return (
    <Group title={backupText.title} note={backupText.makeBody}>
      <ListRow label={backupText.last} value={lastBackupAt ? momentLabel(lastBackupAt) : backupText.never} />
      <ListRow
        ink="action"
        icon="share-outline"
        label={backupText.export}
        onPress={() => exportBackup(workspace, 'shareFile')}
      />
      <ListRow
        ink="action"
        icon="folder-outline"
        label={backupText.saveToFolder}
        onPress={() => exportBackup(workspace, 'saveFile')}
      />
      <ListRow ink="action" icon="refresh-outline" label={backupText.restore} onPress={restore.choose} />
      {restore.sheet}
    </Group>
  );
}

function ProGroup() {
  const { purchases, toasts } = useWorkspace();
  const isPro = useIsPro();
  const [asking, setAsking] = useState(false);

  async function restorePurchase() {
    setAsking(true);
    const answer = await purchases.restore();
    setAsking(false);
    const message = paywallText.answers[answer];
    if (message) toasts.show({ message, isError: answer !== 'owned' });
  }

  return (
    <Group title={text.pro}>
      <ListRow
        label={paywallText.title}
        value={isPro ? text.unlocked : undefined}
        onPress={() => router.navigate('/paywall')}
      />
      <ListRow
        ink="action"
        icon="bag-check-outline"
        label={paywallText.restore}
        disabled={asking}
        onPress={restorePurchase}
      />
    </Group>
  );
}

export function PreferencesScreen() {
  const [showsPrivacy, setShowsPrivacy] = useState(false);
  return (
    <Page isTab title={text.title}>
      <RecoveryNotice />
      <FiguresGroups />
      <ProfilesGroup />
      <BackupGroup />
      <ProGroup />
      <Group title={text.about} note={DISCLAIMER}>
        <ListRow
          label={text.privacy}
          detail={privacyTopics[0]?.question}
          onPress={() => setShowsPrivacy(true)}
        />
        <ListRow label={text.version} value={Constants.expoConfig?.version} />
      </Group>
      {showsPrivacy && (
        <TopicsSheet title={text.privacy} topics={privacyTopics} onClose={() => setShowsPrivacy(false)} />
      )}
    </Page>
  );
}
