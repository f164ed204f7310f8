import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Documents, Handover, PrintablePage } from '@/services/documents';

const PDF = 'application/pdf';

const APPLE_TYPES = {
  [PDF]: 'com.adobe.pdf',
  'application/json': 'public.json',
  'text/csv': 'public.comma-separated-values-text',
  'text/plain': 'public.plain-text',
};

// How expo-print on iOS, and the folder picker on both platforms, report that the user backed out.
const CANCELLED = /Printing did not complete|cancelled by the user/;

async function unlessCancelled(work: () => Promise<unknown>): Promise<Handover> {
  try {
    await work();
    return 'done';
  } catch (error) {
    if (error instanceof Error && CANCELLED.test(error.message)) return 'cancelled';
    throw error;
  }
}

/** `margins` is for iOS; Android takes them from the page's own `@page` rule. */
async function renderPdf({ html, paper: { width, height, margin } }: PrintablePage): Promise<File> {
  const margins = { top: margin, right: margin, bottom: margin, left: margin };
  return new File((await printToFileAsync({ html, width, height, margins })).uri);
}

async function offer(file: File, mimeType: keyof typeof APPLE_TYPES): Promise<Handover> {
  await shareAsync(file.uri, { mimeType, UTI: APPLE_TYPES[mimeType] });
  return 'done';
}

/** An earlier file of the same name is never written over. */
function saveInFolder(fileName: string, mimeType: string, content: string | Uint8Array) {
  return unlessCancelled(async () => {
    const folder = await Directory.pickDirectoryAsync();
    const taken = new Set(folder.list().map(({ name }) => name));
    let freeName = fileName;
    for (let copy = 2; taken.has(freeName); copy += 1) freeName = fileName.replace(/\.\w+$/, ` (${copy})$&`);
    folder.createFile(freeName, mimeType).write(content);
  });
}

export const deviceDocuments: Documents = {
  async sharePdf(page) {
    const pdf = await renderPdf(page);
    const named = new File(Paths.cache, page.fileName);
    await pdf.move(named, { overwrite: true });
    return offer(named, PDF);
  },

  savePdf: async (page) => saveInFolder(page.fileName, PDF, await (await renderPdf(page)).bytes()),

  print: (page) => unlessCancelled(async () => printAsync({ uri: (await renderPdf(page)).uri })),

  async shareText(message) {
    const { action } = await Share.share({ message });
    return action === Share.dismissedAction ? 'cancelled' : 'done';
  },

  async shareFile({ text, fileName, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    return offer(file, mimeType);
  },

  saveFile: ({ text, fileName, mimeType }) => saveInFolder(fileName, mimeType, text),

  async pickFile() {
    // Android may label a .json file as anything, so the content decides.
    const [asset] = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets ?? [];
    return asset ? new File(asset.uri) : null;
  },
};
