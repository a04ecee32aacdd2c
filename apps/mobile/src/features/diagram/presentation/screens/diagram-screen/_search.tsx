import { formatChainage } from '@railhead/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import Milestone from 'lucide-react-native/icons/milestone';
import Mountain from 'lucide-react-native/icons/mountain';
import TrainFront from 'lucide-react-native/icons/train-front';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import {
  AccountButton,
  BlurPanel,
  Column,
  ListRow,
  Row,
  SearchField,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { useLine, useLiveLine } from '@/core/live-line/use-live-line';
import { spacing } from '@/core/theme/theme';

import { searchLine, type SearchResult } from '../../../domain/search-line';

/** As many as fit above the keyboard of a small phone. */
const MAX_RESULT_COUNT = 4;
const RESULT_ICONS = {
  train: TrainFront,
  station: MapPin,
  tunnel: Mountain,
  chainage: Milestone,
};

export function DiagramSearch({
  onSelect,
}: {
  readonly onSelect: (result: SearchResult) => void;
}): ReactNode {
  const line = useLine();
  const trains = useLiveLine((liveLine) => liveLine.trains);
  const [text, setText] = useState('');
  const results = text.trim()
    ? searchLine(line, trains, text).slice(0, MAX_RESULT_COUNT)
    : null;

  const selectResult = (result: SearchResult): void => {
    Keyboard.dismiss();
    setText('');
    onSelect(result);
  };

  return (
    <BlurPanel style={styles.panel}>
      <Row gap="xs">
        <Column fill>
          <SearchField
            isTransparent
            placeholder={formatMessage('diagram.search')}
            value={text}
            onChange={setText}
          />
        </Column>
        <AccountButton />
      </Row>
      <Column style={styles.results}>
        {results?.length === 0 && (
          <ListRow title={formatMessage('diagram.noMatch')} />
        )}
        {results?.map((result) => (
          <ListRow
            key={result.id}
            icon={RESULT_ICONS[result.kind]}
            title={result.name}
            subtitle={
              result.kind === 'station' || result.kind === 'tunnel'
                ? formatChainage(result.range.fromKm)
                : undefined
            }
            onPress={() => selectResult(result)}
          />
        ))}
      </Column>
    </BlurPanel>
  );
}

const styles = StyleSheet.create({
  panel: { padding: spacing.xs },
  results: { paddingHorizontal: spacing.md },
});
