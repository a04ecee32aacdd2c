import { getAllTimezones } from 'countries-and-timezones';
import { once } from 'es-toolkit/function';
import type { ReactNode } from 'react';

import { Chip, Row } from '@/core/components';

const MAX_SUGGESTION_COUNT = 4;

// Hermes has no `Intl.supportedValuesOf`. `deprecated` adds aliases such as Europe/Oslo.
const listTimeZones = once(() =>
  Object.keys(getAllTimezones({ deprecated: true }))
);

interface TimeZoneSuggestionsProps {
  readonly text: string;
  readonly onSelect: (timeZone: string) => void;
}

export function TimeZoneSuggestions({
  text,
  onSelect,
}: TimeZoneSuggestionsProps): ReactNode {
  const searchText = text.trim().toLowerCase().replaceAll(' ', '_');
  if (searchText === '') return null;
  const matches = listTimeZones()
    .filter((zone) => zone !== text && zone.toLowerCase().includes(searchText))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (matches.length === 0) return null;

  return (
    <Row wrap>
      {matches.map((zone) => (
        <Chip key={zone} label={zone} onPress={() => onSelect(zone)} />
      ))}
    </Row>
  );
}
