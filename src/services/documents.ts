import type { Paper } from '@/logic/report/paper';

export interface PrintablePage {
  html: string;
  paper: Paper;
  fileName: string;
}

export interface TextFile {
  text: string;
  fileName: string;
  mimeType: 'application/json' | 'text/csv' | 'text/plain';
}

export interface ChosenFile {
  /** In bytes, known before the file is read. */
  size: number;
  text(): Promise<string>;
}

export type Handover = 'done' | 'cancelled';

/** Every way that data leaves or enters the device. Cancelling resolves; only a failure rejects. */
export interface Documents {
  sharePdf(page: PrintablePage): Promise<Handover>;
  savePdf(page: PrintablePage): Promise<Handover>;
  print(page: PrintablePage): Promise<Handover>;
  shareText(text: string): Promise<Handover>;
  shareFile(file: TextFile): Promise<Handover>;
  saveFile(file: TextFile): Promise<Handover>;
  pickFile(): Promise<ChosenFile | null>;
}
