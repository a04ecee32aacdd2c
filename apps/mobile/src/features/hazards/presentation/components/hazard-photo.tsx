import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, Column } from '@/core/components';
import { useUserDependencies } from '@/core/dependencies/user-dependencies';
import { formatMessage } from '@/core/i18n/format-message';
import { iconSizes } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

interface HazardPhotoProps {
  readonly hazardId: string;
  readonly photoId: string;
  readonly isThumbnail?: boolean;
}

/** A stored photo that fills its parent. */
export function HazardPhoto({
  hazardId,
  photoId,
  isThumbnail,
}: HazardPhotoProps): ReactNode {
  const { serverUrl, token } = useUserDependencies();
  const { tones } = useAppTheme();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>(
    'loading'
  );
  const photoUrl = `${serverUrl}/api/hazards/${hazardId}/photos/${photoId}`;
  const uri = isThumbnail ? `${photoUrl}?rendition=thumbnail` : photoUrl;
  const source = useMemo(
    () => ({ uri, headers: { Authorization: `Bearer ${token}` } }),
    [uri, token]
  );

  return (
    <Column gap="xs" style={[StyleSheet.absoluteFill, styles.frame]}>
      {status === 'loading' && <ActivityIndicator aria-hidden />}
      {status === 'failed' && (
        <>
          <ImageOff size={iconSizes.md} color={tones.neutral.text} />
          <AppText variant="caption" tone="neutral" maxFontSizeMultiplier={1}>
            {formatMessage('hazard.photos.loadFailed')}
          </AppText>
        </>
      )}
      <Image
        accessibilityLabel=""
        source={source}
        contentFit={isThumbnail ? 'cover' : 'contain'}
        allowDownscaling={false}
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={[StyleSheet.absoluteFill, styles.image]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  image: { pointerEvents: 'none' },
});
