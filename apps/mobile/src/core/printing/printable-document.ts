import type { PrintableDocument } from '@/core/adapters/files';

import { HtmlFragment, renderHtml } from './html';

/** Paper is always black on white, so these styles do not use the theme. */
const PAGE_STYLES = `
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #111; font: 10pt/1.4 Inter, -apple-system, Roboto, 'Segoe UI', Arial, sans-serif; overflow-wrap: anywhere; }
header { margin-bottom: 4mm; padding-bottom: 2.5mm; border-bottom: 1.5pt solid #111; }
header p, footer { margin: 0; color: #444; }
footer { margin-top: 3mm; font-size: 8pt; }
h1 { margin: 0; font-size: 19pt; line-height: 1.25; }
h2 { margin: 5mm 0 1.5mm; font-size: 11pt; break-after: avoid; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 1.2mm 2.5mm; border: 0.5pt solid #999; text-align: left; vertical-align: top; }
th { background: #F2F3F5; font-weight: 600; }`;

interface PageContent {
  readonly title: string;
  readonly subtitle: string;
  readonly body: HtmlFragment;
  readonly footer: string;
  /** CSS that extends the shared page styles. */
  readonly styles?: string;
  readonly orientation?: PrintableDocument['orientation'];
}

/** An A4 page with a heading, ruled tables and a footer. */
export function createPrintableDocument({
  title,
  subtitle,
  body,
  footer,
  styles = '',
  orientation = 'portrait',
}: PageContent): PrintableDocument {
  const styleElement = new HtmlFragment(
    `<style>@page { size: A4 ${orientation}; margin: 14mm; }${PAGE_STYLES}${styles}</style>`
  );
  const page = renderHtml`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        <header>
          <h1>${title}</h1>
          <p>${subtitle}</p>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`;
  return { html: page.markup, title, orientation };
}

export function renderTable(
  headings: readonly string[],
  rows: readonly (readonly string[])[]
): HtmlFragment {
  const headingCells = headings.map(
    (heading) => renderHtml`<th>${heading}</th>`
  );
  const bodyRows = rows.map(
    (cells) =>
      renderHtml`<tr>
        ${cells.map((cell) => renderHtml`<td>${cell}</td>`)}
      </tr>`
  );
  return renderHtml`<table>
    <thead>
      <tr>
        ${headingCells}
      </tr>
    </thead>
    <tbody>
      ${bodyRows}
    </tbody>
  </table>`;
}
