import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { paperFor } from '@/logic/report/paper';
import { deviceDocuments as documents } from '../../platform/documents';

// expo-file-system brings its own in-memory mock.
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const page = { html: '<p>Mug</p>', paper: paperFor('DE'), fileName: 'Mug.pdf' };
const backup = { text: '{"name":"아메리카노"}', fileName: 'backup.json', mimeType: 'application/json' };
const shared = () => new File(shareAsync.mock.lastCall[0]);

function cached(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file;
}

beforeEach(() => {
  [printAsync, shareAsync].forEach((call) => call.mockReset());
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: cached('printed.pdf', `PDF of ${html}`).uri,
  }));
  Directory.pickDirectoryAsync = jest.fn();
});

test('sharing a PDF prints it at the paper size, names it and opens the share sheet, a second time too', async () => {
  await documents.sharePdf({ ...page, html: 'an older page' });
  expect(await documents.sharePdf(page)).toBe('done');
  expect(printToFileAsync).toHaveBeenLastCalledWith({
    html: page.html,
    width: 595,
    height: 842,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
  });
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/\/Mug\.pdf$/), {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
  expect(await shared().text()).toBe('PDF of <p>Mug</p>');
});

test.each(['sharePdf', 'savePdf', 'print'])(
  '%s rejects, and opens nothing, when the PDF fails',
  async (action) => {
    printToFileAsync.mockRejectedValue(new Error('out of memory'));
    await expect(documents[action](page)).rejects.toThrow('out of memory');
    for (const call of [shareAsync, printAsync, Directory.pickDirectoryAsync])
      expect(call).not.toHaveBeenCalled();
  },
);

test('printing sends the PDF; backing out is no error, but a printer fault is', async () => {
  expect(await documents.print(page)).toBe('done');
  expect(printAsync).toHaveBeenCalledWith({ uri: expect.stringMatching(/printed\.pdf$/) });
  printAsync.mockRejectedValue(new Error('Printing did not complete'));
  expect(await documents.print(page)).toBe('cancelled');
  printAsync.mockRejectedValue(new Error('paper jam'));
  await expect(documents.print(page)).rejects.toThrow('paper jam');
});

test('a file is written, then shared with its type', async () => {
  await documents.shareFile(backup);
  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/backup\.json$/), {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(await shared().text()).toBe(backup.text);
  shareAsync.mockRejectedValue(new Error('no activity'));
  await expect(documents.shareFile(backup)).rejects.toThrow('no activity');
});

test('saving to a folder never writes over an earlier file', async () => {
  const folder = new Directory(Paths.document, 'Backups');
  folder.create();
  Directory.pickDirectoryAsync.mockResolvedValue(folder);
  await documents.saveFile({ ...backup, text: 'first' });
  await documents.saveFile(backup);
  await documents.savePdf(page);
  const contents = await Promise.all(folder.list().map(async (file) => [file.name, await file.text()]));
  expect(Object.fromEntries(contents)).toEqual({
    'backup.json': 'first',
    'backup (2).json': backup.text,
    'Mug.pdf': 'PDF of <p>Mug</p>',
  });
});

test.each(['File picking was cancelled by the user', 'The file picker was cancelled by the user'])(
  '“%s” is no error',
  async (message) => {
    Directory.pickDirectoryAsync.mockRejectedValue(new Error(message));
    expect(await documents.saveFile(backup)).toBe('cancelled');
  },
);

test('text goes to the share sheet', async () => {
  jest
    .spyOn(Share, 'share')
    .mockResolvedValueOnce({ action: Share.sharedAction })
    .mockResolvedValueOnce({ action: Share.dismissedAction });
  expect([await documents.shareText('Mug'), await documents.shareText('Mug')]).toEqual(['done', 'cancelled']);
  expect(Share.share).toHaveBeenCalledWith({ message: 'Mug' });
});

test('the picker takes any type, and gives the size before the text', async () => {
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: cached('picked', backup.text).uri }],
  });
  const file = await documents.pickFile();
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
  expect([file.size, await file.text()]).toEqual([26, backup.text]);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await documents.pickFile()).toBeNull();
});
