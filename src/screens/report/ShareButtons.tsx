import { Button } from '@/components/layout/Buttons';
import type { Report } from '@/logic/report/report';
import { useWorkspace } from '@/state/hooks';
import { reportText } from '@/wording/report';
import { useReportActions } from './useReportActions';

/** `buildReport` gives null, after saying why, when there is nothing to report. */
export function ShareButtons({ buildReport }: { buildReport(): Report | null }) {
  const { toasts } = useWorkspace();
  const { sharePdf, shareText } = useReportActions();

  async function send(action: typeof sharePdf) {
    const report = buildReport();
    if (report?.outcome.refusal) toasts.fail(report.outcome.refusal);
    else if (report) await action(report);
  }

  return (
    <>
      <Button icon="document-outline" label={reportText.pdf} onPress={() => send(sharePdf)} />
      <Button icon="share-outline" label={reportText.share} onPress={() => send(shareText)} />
    </>
  );
}
