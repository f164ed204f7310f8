import { Redirect, router } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';
import { ButtonRow } from '@/components/layout/Buttons';
import { Vacant } from '@/components/layout/Vacant';
import { PinnedResult } from '@/components/results/PinnedResult';
import type { ProTool } from '@/logic/pro/eligible';
import type { Report } from '@/logic/report/report';
import { useIsPro, useWorkspace } from '@/state/hooks';
import { proText, toolText } from '@/wording/pro';
import { FEATURE_ICONS } from '../home/Tile';
import { ShareButtons } from '../report/ShareButtons';
import { Page } from '../shell/Page';

/** The tool's route: the tool itself, or the Paywall until Pro is owned. */
export function behindPaywall(tool: ProTool, Tool: ComponentType) {
  return function ProRoute() {
    return useIsPro() ? <Tool /> : <Redirect href={{ pathname: '/paywall', params: { tool } }} />;
  };
}

interface Props {
  tool: ProTool;
  report: Omit<Report, 'kind' | 'name'> & { name?: string };
  /** What keeps the tool from having a result. */
  blocker?: string;
  children: ReactNode;
}

export function ToolPage({ tool, report, blocker, children }: Props) {
  const { toasts } = useWorkspace();
  const { title } = toolText[tool];

  function buildReport(): Report | null {
    if (!blocker) return { ...report, kind: title, name: report.name ?? title };
    toasts.fail(blocker);
    return null;
  }

  return (
    <Page
      title={title}
      help={tool}
      pinned={<PinnedResult outcome={report.outcome} />}
      footer={
        <ButtonRow>
          <ShareButtons buildReport={buildReport} />
        </ButtonRow>
      }
    >
      {children}
    </Page>
  );
}

export function NothingSaved({ tool, currency }: { tool: ProTool; currency: string }) {
  return (
    <Page title={toolText[tool].title} help={tool}>
      <Vacant
        icon={FEATURE_ICONS[tool]}
        title={proText.emptyTitle}
        body={proText.emptyBody(currency)}
        action={{ label: proText.emptyAction, onPress: () => router.navigate('/margin') }}
      />
    </Page>
  );
}
