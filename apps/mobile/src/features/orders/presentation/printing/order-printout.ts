import { getOrderValidity } from '@railhead/domain';
import { chunk } from 'es-toolkit/array';
import { renderSVG } from 'uqr';

import type { PrintableDocument } from '@/core/adapters/files';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatTime } from '@/core/i18n/format-time';
import { HtmlFragment, renderHtml } from '@/core/printing/html';
import { createPrintableDocument } from '@/core/printing/printable-document';

import type { LoadedOrderDocument } from '../../domain/order-repository';
import { fitFontSizePt, TEXT_LINE_HEIGHT_RATIO } from './fit-font-size';
import { listOrderFields } from './order-fields';

const FIELDS_PER_ROW = 2;

const STYLES = `
.fields { table-layout: fixed; font-size: 9.5pt; }
.fields th { width: 17%; }
.text { min-height: 128mm; margin: 3mm 0; padding: 3mm; border: 0.5pt solid #999; font-family: inherit; line-height: ${TEXT_LINE_HEIGHT_RATIO}; white-space: pre-wrap; }
.closing { display: flex; align-items: center; gap: 3mm; height: 42mm; break-inside: avoid; }
.closing svg { width: 30mm; height: 30mm; }
.closing small { flex: 1; padding-right: 25mm; }
.issuer { position: relative; width: 70mm; text-align: center; }
.issuer strong { display: block; font-size: 12pt; }
.issuer img { position: absolute; top: 50%; left: 50%; width: 42mm; height: 42mm; margin: -21mm; object-fit: contain; opacity: 0.75; mix-blend-mode: multiply; }
.watermark { position: fixed; top: 38%; left: 0; width: 100%; transform: rotate(-30deg); color: rgba(208, 33, 28, 0.35); font-size: 84pt; font-weight: 700; line-height: 1; text-align: center; white-space: nowrap; }
.watermark.void { font-size: 170pt; }`;

function renderFields(
  document: LoadedOrderDocument,
  nowMs: number
): HtmlFragment {
  const rows = chunk(listOrderFields(document, nowMs), FIELDS_PER_ROW).map(
    (fields) => {
      const columnSpan = fields.length < FIELDS_PER_ROW ? 3 : 1;
      const cells = fields.map(
        ({ label, value }) =>
          renderHtml`<th>${label}</th>
            <td colspan="${columnSpan}">${value}</td>`
      );
      return renderHtml`<tr>
        ${cells}
      </tr>`;
    }
  );
  return renderHtml`<table class="fields">
    ${rows}
  </table>`;
}

function renderClosing({
  order,
  timeZone,
  sealImageUri,
  verificationUrl,
}: LoadedOrderDocument): HtmlFragment {
  const seal = sealImageUri
    ? renderHtml`<img
        src="${sealImageUri}"
        alt="${formatMessage('orderDocument.seal')}"
      />`
    : renderHtml`<div>${formatMessage('orderDocument.noSeal')}</div>`;
  return renderHtml`<div class="closing">
    ${new HtmlFragment(renderSVG(verificationUrl, { ecc: 'M' }))}
    <small>${formatMessage('orderDocument.scanHint')}</small>
    <div class="issuer">
      ${formatMessage('role.dispatcher')}
      <strong>${order.issuerName}</strong>
      ${formatTime(order.issuedAt, timeZone, 'dateWithYear')} ${seal}
    </div>
  </div>`;
}

export function createOrderPrintout(
  document: LoadedOrderDocument,
  nowMs: number
): PrintableDocument {
  const { order, lineName, timeZone, cachedAt } = document;
  const validity = getOrderValidity(order, nowMs);
  const watermarkText = formatMessage(
    `orders.validity.${validity}`
  ).toUpperCase();
  const watermark =
    validity !== 'valid' &&
    renderHtml`<div class="watermark ${validity}">${watermarkText}</div>`;

  return createPrintableDocument({
    title: formatMessage('orderDocument.printTitle', { number: order.number }),
    subtitle: joinDetails(lineName, formatMessage(`orders.kind.${order.kind}`)),
    styles: `${STYLES} .text { font-size: ${fitFontSizePt(order.text)}pt; }`,
    body: renderHtml`${renderFields(document, nowMs)}
      <pre class="text">${order.text}</pre>
      ${renderClosing(document)} ${watermark}`,
    footer: joinDetails(
      order.number,
      formatMessage('printing.printedAt', {
        time: formatTime(nowMs, timeZone, 'dateTimeWithYear'),
        timeZone,
      }),
      cachedAt &&
        formatMessage('orderDocument.checkedAt', {
          time: formatTime(cachedAt, timeZone, 'dateTimeWithYear'),
        })
    ),
  });
}
