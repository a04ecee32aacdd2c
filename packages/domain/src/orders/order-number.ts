const MIN_INDEX_DIGIT_COUNT = 3;

/** `YYYYMMDD-NNN`. `dailyIndex` counts from 1 and takes more digits past 999. */
export function formatOrderNumber(
  localDate: string,
  dailyIndex: number
): string {
  const index = String(dailyIndex).padStart(MIN_INDEX_DIGIT_COUNT, '0');
  return `${localDate.replaceAll('-', '')}-${index}`;
}

export function getDailyIndex(orderNumber: string): number {
  return Number(orderNumber.split('-')[1]);
}
