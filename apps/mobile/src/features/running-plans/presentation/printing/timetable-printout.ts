import { chunk } from 'es-toolkit/array';

import type { PrintableDocument } from '@/core/adapters/files';
import { formatMessage } from '@/core/i18n/format-message';
import { joinDetails } from '@/core/i18n/format-quantity';
import { type HtmlFragment, renderHtml } from '@/core/printing/html';
import { renderTable } from '@/core/printing/printable-document';

import { listTimetableCells, type Timetable } from '../../domain/timetable';
import { formatCellTimes, formatEarlierStart } from '../format-trip';
import { createDayPrintout, type PrintedDay } from './day-printout';

const TRIP_COUNT_PER_TABLE = 7;
const STYLES = `section + section { break-inside: avoid; }
table { table-layout: fixed; font-size: 8.5pt; }
th:first-child { width: 32mm; }
td { white-space: pre-line; }
th, td { padding: 1mm 1.5mm; }`;

function renderTimetable(timetable: Timetable): HtmlFragment[] {
  return chunk(timetable.trips, TRIP_COUNT_PER_TABLE).map((trips) => {
    const columns = trips.map((trip) =>
      listTimetableCells(timetable, trip).map((cell) =>
        cell.isBlocked
          ? `${formatCellTimes(cell)}\n${formatMessage('timetable.blocked')}`
          : formatCellTimes(cell)
      )
    );
    const table = renderTable(
      [
        formatMessage('timetable.station'),
        ...trips.map((trip) =>
          joinDetails(
            trip.plan.trainCode,
            formatEarlierStart(trip, timetable.date)
          )
        ),
      ],
      timetable.stations.map(({ stationName }, rowIndex) => [
        stationName,
        ...columns.map((cells) => cells[rowIndex] ?? ''),
      ])
    );
    return renderHtml`<section>
      <h2>${formatMessage(`direction.${timetable.direction}`)}</h2>
      ${table}
    </section>`;
  });
}

export function createTimetablePrintout(
  day: PrintedDay,
  timetables: readonly Timetable[]
): PrintableDocument {
  return createDayPrintout(day, {
    title: formatMessage('timetable.title'),
    legend: formatMessage('timetable.legend'),
    body: renderHtml`${timetables.map((timetable) => renderTimetable(timetable))}`,
    styles: STYLES,
    orientation: 'portrait',
  });
}
