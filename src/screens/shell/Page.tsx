import { router, useIsFocused } from 'expo-router';
import { useState } from 'react';
import { useStore } from 'zustand';
import { IconButton } from '@/components/layout/Buttons';
import { Screen, type ScreenProps } from '@/components/layout/Screen';
import { ToastView } from '@/components/layout/ToastView';
import { TopicsSheet } from '@/components/layout/TopicsSheet';
import { useWorkspace } from '@/state/hooks';
import { commonText } from '@/wording/common';
import { helpTopics } from '@/wording/help';

type HelpSubject = keyof typeof helpTopics;

export const goHome = () => router.dismissTo('/');

const goBack = () => (router.canGoBack() ? router.back() : router.replace('/'));

function CurrentToast() {
  const { toasts } = useWorkspace();
  const toast = useStore(toasts.store, (state) => state.toast);
  return useIsFocused() && toast && <ToastView toast={toast} onDismiss={toasts.dismiss} />;
}

function Help({ subject }: { subject: HelpSubject }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="help-circle-outline" label={commonText.help} onPress={() => setOpen(true)} />
      {open && (
        <TopicsSheet title={commonText.help} topics={helpTopics[subject]} onClose={() => setOpen(false)} />
      )}
    </>
  );
}

interface Props extends Omit<ScreenProps, 'onBack' | 'overlay'> {
  isTab?: boolean;
  help?: HelpSubject;
}

/** A Screen joined to navigation, help and toasts. */
export function Page({ isTab, help, headerActions, ...screen }: Props) {
  return (
    <Screen
      {...screen}
      onBack={isTab ? undefined : goBack}
      overlay={<CurrentToast />}
      headerActions={
        <>
          {headerActions}
          {help && <Help subject={help} />}
        </>
      }
    />
  );
}
