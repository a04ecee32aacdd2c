import type { Hazard } from '@railhead/contracts';
import { type ReactNode, useState } from 'react';

import { Row } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { HazardPhoto } from '../../components/hazard-photo';
import { PhotoTile } from '../../components/photo-tile';
import { PhotoViewer } from '../../components/photo-viewer';

export function PhotoGallery({
  hazard,
}: {
  readonly hazard: Hazard;
}): ReactNode {
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  if (hazard.photos.length === 0) return null;

  return (
    <Row wrap>
      {hazard.photos.map((photoId, index) => (
        <PhotoTile
          key={photoId}
          label={formatMessage('hazard.photos.numbered', { number: index + 1 })}
          onPress={() => setOpenedIndex(index)}
        >
          <HazardPhoto isThumbnail hazardId={hazard.id} photoId={photoId} />
        </PhotoTile>
      ))}
      {openedIndex !== null && (
        <PhotoViewer
          hazard={hazard}
          initialIndex={openedIndex}
          onDismiss={() => setOpenedIndex(null)}
        />
      )}
    </Row>
  );
}
