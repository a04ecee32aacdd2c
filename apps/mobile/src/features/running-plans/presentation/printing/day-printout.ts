import type { PrintableDocument } from '@/core/adapters/files';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { formatLocalDate, formatTime } from '@/core/i18n/format-time';
import type { HtmlFragment } from '@/core/printing/html';
import { createPrintableDocument } from '@/core/printing/printable-document';

import type { ChartContent } from '../chart/chart-content';

export type PrintedDay = Pick<ChartContent, 'line' | 'date' | 'nowMs'>;

interface DayPage {
  readonly title: string;
  readonly legend: string;
  readonly body: HtmlFragment;
  readonly styles: string;
  readonly orientation: PrintableDocument['orientation'];
}

export function createDayPrintout(
  { line, date, nowMs }: PrintedDay,
  { legend, ...page }: DayPage
): PrintableDocument {
  const { timeZone } = line;
  const time = formatTime(nowMs, timeZone, 'dateTimeWithYear');
  return createPrintableDocument({
    ...page,
    subtitle: joinDetails(line.name, formatLocalDate(date, 'dateWithYear')),
    footer: joinDetails(
      legend,
      formatMessage('printing.printedAt', { time, timeZone })
    ),
  });
}
