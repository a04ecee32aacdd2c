import type { Hazard } from '@railhead/contracts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppModal, AppText, RoundButton, Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { darkTheme, spacing } from '@/core/theme/theme';
import { ThemeScope } from '@/core/theme/theme-scope';

import { HazardPhoto } from '../hazard-photo';
import { ZoomableView } from './_zoomable-view';

interface PhotoViewerProps {
  readonly hazard: Hazard;
  readonly initialIndex: number;
  readonly onDismiss: () => void;
}

/** Covers the screen, except for the alarm banners. */
export function PhotoViewer({
  hazard,
  initialIndex,
  onDismiss,
}: PhotoViewerProps): ReactNode {
  const [index, setIndex] = useState(initialIndex);
  const photoId = hazard.photos[index];
  const count = hazard.photos.length;

  return (
    <AppModal onDismiss={onDismiss} style={styles.page}>
      <ThemeScope theme={darkTheme}>
        <Row style={[styles.bar, styles.topBar]}>
          <RoundButton
            icon={X}
            label={formatMessage('hazard.photos.close')}
            onPress={onDismiss}
          />
        </Row>
        <ZoomableView key={photoId}>
          {photoId && <HazardPhoto hazardId={hazard.id} photoId={photoId} />}
        </ZoomableView>
        <Row gap="xl" style={styles.bar}>
          <RoundButton
            icon={ChevronLeft}
            label={formatMessage('hazard.photos.previous')}
            isDisabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <AppText variant="strong" aria-live="polite">
            {formatMessage('hazard.photos.position', {
              number: index + 1,
              count,
            })}
          </AppText>
          <RoundButton
            icon={ChevronRight}
            label={formatMessage('hazard.photos.next')}
            isDisabled={index === count - 1}
            onPress={() => setIndex(index + 1)}
          />
        </Row>
      </ThemeScope>
    </AppModal>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: darkTheme.colors.background },
  bar: { justifyContent: 'center', padding: spacing.lg },
  topBar: { justifyContent: 'flex-end' },
});
