import { formatInTimeZone, type OrderValidity } from '@railhead/domain';

import type { VerificationResult } from './order-documents.service.ts';

const ISSUE_TIME_PATTERN = "d MMM yyyy, HH:mm '(UTC'ZZ')'";

const VERDICTS: Record<
  OrderValidity | 'unknown',
  { title: string; advice: string }
> = {
  valid: {
    title: 'This order is valid',
    advice: 'Check that the number and issue time match your paper copy.',
  },
  replaced: {
    title: 'This order was replaced',
    advice: 'Do not act on it. Ask the dispatcher for the correction.',
  },
  void: {
    title: 'This order is void',
    advice: 'Do not act on it. The dispatcher has cancelled it.',
  },
  expired: {
    title: 'This order has expired',
    advice: 'Do not act on it. The time that it covered has ended.',
  },
  unknown: {
    title: 'No order matches this code',
    advice:
      'Scan the code again. If this page returns, do not act on the paper copy and call the dispatcher.',
  },
};

const STYLES = `
:root { color-scheme: light dark; --page: #FFFFFF; --card: #F2F3F5; --muted: #5C6169; }
@media (prefers-color-scheme: dark) { :root { --page: #0E1113; --card: #1B2024; --muted: #A9B0B8; } }
body { margin: 0; background: var(--page); font: 17px/1.45 Inter, system-ui, sans-serif; }
main { max-width: 420px; margin: 0 auto; padding: 24px 16px; }
header { margin-bottom: 20px; color: var(--muted); }
section { padding: 32px 24px; border-radius: 20px; background: #D0211C; color: #FFFFFF; text-align: center; }
section.accepted { background: #17793A; }
svg { width: 72px; fill: none; stroke: currentColor; stroke-width: 1.75; stroke-linecap: round; stroke-linejoin: round; }
h1 { margin: 8px 0; font-size: 26px; line-height: 1.2; }
p { margin: 0; }
dl { margin: 12px 0; padding: 4px 20px 20px; border-radius: 20px; background: var(--card); }
dt { margin-top: 16px; color: var(--muted); font-size: 14px; }
dd { margin: 0; font-weight: 600; }`;

const CHECK_PATH = 'm8 12.5 3 3 5-6';
const CROSS_PATH = 'm9 9 6 6m0-6-6 6';

function renderDetails({ verification, timeZone }: VerificationResult): string {
  return `<dl>
<dt>Order number</dt><dd>${verification.number}</dd>
<dt>Issued</dt><dd>${formatInTimeZone(verification.issuedAt, timeZone, ISSUE_TIME_PATTERN)}</dd>
</dl>`;
}

/** Interpolates only values that the server generated, never user text. */
export function renderVerificationPage(
  result: VerificationResult | null
): string {
  const { title, advice } = VERDICTS[result?.verification.status ?? 'unknown'];
  const isValid = result?.verification.valid;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${title} · Railhead</title>
<style>${STYLES}</style>
</head>
<body>
<main>
<header><strong>Railhead</strong> · Dispatch order check</header>
<section class="${isValid ? 'accepted' : 'refused'}">
<svg viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="10"/><path d="${isValid ? CHECK_PATH : CROSS_PATH}"/></svg>
<h1>${title}</h1>
<p>${advice}</p>
</section>
${result ? renderDetails(result) : ''}
</main>
</body>
</html>`;
}
