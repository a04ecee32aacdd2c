import type {
  DocumentExporter,
  PrintableDocument,
} from '@/core/adapters/files';

import { addByteOrderMark } from '../shared/csv-file';

const PRINT_FRAME_ID = 'print-frame';

/** The frame stays until the next print: `print()` returns early in some browsers. */
function loadPrintFrame(html: string): Promise<HTMLIFrameElement> {
  document.getElementById(PRINT_FRAME_ID)?.remove();
  const frame = document.createElement('iframe');
  frame.id = PRINT_FRAME_ID;
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position:fixed;width:0;height:0;visibility:hidden';
  frame.srcdoc = html;
  return new Promise((resolve) => {
    frame.onload = () => resolve(frame);
    document.body.append(frame);
  });
}

async function printDocument({
  html,
  title,
}: PrintableDocument): Promise<void> {
  const frame = await loadPrintFrame(html);
  // The browser names a saved PDF after the top-level page.
  const pageTitle = document.title;
  document.title = title;
  frame.contentWindow?.print();
  document.title = pageTitle;
}

export const documentExporter: DocumentExporter = {
  printDocument,
  // A browser saves a PDF through its print dialog.
  savePdf: printDocument,
  async saveCsv({ name, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([addByteOrderMark(text)], { type: 'text/csv' })
    );
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
