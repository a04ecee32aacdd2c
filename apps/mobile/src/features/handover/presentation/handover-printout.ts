import type { Line } from '@railhead/contracts';

import type { PrintableDocument } from '@/core/adapters/files';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { type HtmlFragment, renderHtml } from '@/core/printing/html';
import { createPrintableDocument } from '@/core/printing/printable-document';

import { formatItemCount, type HandoverSection } from './handover-sections';

const STYLES = `
th { width: 34%; }
.warning { padding: 2mm; border: 1.5pt solid #111; font-weight: 700; }
.signatures { display: flex; gap: 12mm; padding: 18mm 0 4mm; break-inside: avoid; }
.signatures div { flex: 1; padding-top: 1mm; border-top: 0.5pt solid #111; }`;

interface HandoverContent {
  readonly sections: readonly HandoverSection[];
  readonly line: Line;
  readonly dispatcherName: string;
  readonly nowMs: number;
  /** When the data was last current; null while it is live. */
  readonly outdatedSinceMs: number | null;
}

function renderSection(section: HandoverSection): HtmlFragment {
  const heading = formatMessage('common.labelledValue', {
    label: formatMessage(`handover.${section.name}`),
    value: formatItemCount(section),
  });
  const rows = section.items?.map(
    ({ title, statusLabel, detail }) =>
      renderHtml`<tr>
        <th>${title}</th>
        <td>${joinDetails(statusLabel, detail)}</td>
      </tr>`
  );
  return renderHtml`<h2>${heading}</h2>
    <table>
      ${rows}
    </table>`;
}

export function createHandoverPrintout({
  sections,
  line,
  dispatcherName,
  nowMs,
  outdatedSinceMs,
}: HandoverContent): PrintableDocument {
  const { timeZone } = line;
  const time = formatTime(nowMs, timeZone, 'dateTimeWithYear');
  const warning =
    outdatedSinceMs !== null &&
    formatMessage('handover.offline', {
      time: formatTime(outdatedSinceMs, timeZone, 'dateTimeWithYear'),
    });
  return createPrintableDocument({
    title: formatMessage('handover.title'),
    subtitle: joinDetails(line.name, time),
    styles: STYLES,
    body: renderHtml`${warning && renderHtml`<p class="warning">${warning}</p>`}
      ${sections.map(renderSection)}
      <div class="signatures">
        <div>
          ${formatMessage('handover.outgoing', { name: dispatcherName })}
        </div>
        <div>${formatMessage('handover.incoming')}</div>
      </div>`,
    footer: formatMessage('printing.printedAt', { time, timeZone }),
  });
}
