import { now } from '@/logic/dates';
import { fileNameFor } from '@/logic/report/fileName';
import { reportHtml } from '@/logic/report/page';
import { paperFor } from '@/logic/report/paper';
import { type Report, shareSummary } from '@/logic/report/report';
import { useWorkspace } from '@/state/hooks';
import { lightPalette } from '@/theme';
import { reportText } from '@/wording/report';

export function useReportActions() {
  const { handOver, region, toasts } = useWorkspace();

  function pageOf(report: Report) {
    const [paper, madeAt] = [paperFor(region), now()];
    return {
      paper,
      html: reportHtml(report, paper, lightPalette, madeAt),
      fileName: fileNameFor(report.name, madeAt, 'pdf'),
    };
  }

  async function savePdf(report: Report) {
    const handed = await handOver('savePdf', reportText.pdfFailed, pageOf(report));
    if (handed === 'done') toasts.show({ message: reportText.saved });
  }

  return {
    savePdf,
    sharePdf: (report: Report) => handOver('sharePdf', reportText.pdfFailed, pageOf(report)),
    print: (report: Report) => handOver('print', reportText.printFailed, pageOf(report)),
    shareText: (report: Report) => handOver('shareText', reportText.shareFailed, shareSummary(report)),
  };
}
