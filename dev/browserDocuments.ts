import type { Documents, Handover, PrintablePage, TextFile } from '@/services/documents';

const FRAME_ID = 'printed-report';

/** A browser makes PDFs through its print dialog. The frame stays, so that a test can read what was handed over. */
function printPage({ html, fileName }: PrintablePage): Promise<Handover> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: fileName,
    srcdoc: html,
  });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  return loaded.then(() => {
    frame.contentWindow?.print();
    return 'done';
  });
}

async function download({ text, fileName, mimeType }: TextFile): Promise<Handover> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
  return 'done';
}

export const browserDocuments: Documents = {
  sharePdf: printPage,
  savePdf: printPage,
  print: printPage,
  shareText: (text) => download({ text, fileName: 'Marginwell summary.txt', mimeType: 'text/plain' }),
  shareFile: download,
  saveFile: download,
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        resolve(input.files?.[0] ?? null);
        input.remove();
      };
      document.body.append(input);
      input.click();
    }),
};
