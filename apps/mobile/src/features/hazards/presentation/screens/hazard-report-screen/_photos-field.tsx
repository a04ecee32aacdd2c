import { MAX_HAZARD_PHOTO_COUNT } from '@railhead/contracts';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText, Column, IconBadge, Notice, Row } from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useConfirmation } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { iconSizes, spacing } from '@/core/theme/theme';
import { useAppTheme } from '@/core/theme/use-app-theme';

import type { ReportFormValues } from '../../../domain/hazard-forms';
import { PhotoTile } from '../../components/photo-tile';

const PHOTO_SOURCES = [
  { source: 'camera', Icon: Camera },
  { source: 'library', Icon: Images },
] as const;

interface PickedPhotoProps {
  readonly uri: string;
  readonly number: number;
  readonly onRemove: () => void;
}

interface PhotosFieldProps {
  readonly control: Control<ReportFormValues>;
  /** Photos of this report that are already in the outbox. */
  readonly queuedCount: number;
}

function PickedPhoto({ uri, number, onRemove }: PickedPhotoProps): ReactNode {
  const requestConfirmation = useConfirmation();
  const confirmRemoval = (): void =>
    requestConfirmation({
      title: formatMessage('hazard.photos.removeTitle'),
      message: formatMessage('hazard.photos.removeMessage'),
      confirmLabel: formatMessage('hazard.photos.removeConfirm'),
      isDestructive: true,
      onConfirm: onRemove,
    });

  return (
    <PhotoTile
      label={formatMessage('hazard.photos.remove', { number })}
      onPress={confirmRemoval}
    >
      <Image
        accessibilityLabel=""
        source={uri}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.removeBadge}>
        <IconBadge isSolid icon={X} tone="neutral" size={iconSizes.md} />
      </View>
    </PhotoTile>
  );
}

export function PhotosField({
  control,
  queuedCount,
}: PhotosFieldProps): ReactNode {
  const { imagePicker, system } = useDependencies();
  const { tones } = useAppTheme();
  const { value: photos, onChange: setPhotos } = useController({
    control,
    name: 'photos',
  }).field;
  const count = queuedCount + photos.length;

  const picker = useMutation({
    mutationFn: (source: 'camera' | 'library') =>
      imagePicker.pickPhotos(source, MAX_HAZARD_PHOTO_COUNT - count),
    onSuccess: (files) => {
      if (files === 'denied') return;
      setPhotos([
        ...photos,
        ...files.map((file) => ({ ...file, id: system.createUuid() })),
      ]);
    },
  });

  return (
    <Column gap="sm">
      <Row gap="xs">
        <AppText variant="label">
          {formatMessage('hazard.photos.label')}
        </AppText>
        <AppText variant="detail" tone="neutral">
          {formatMessage('hazard.photos.count', {
            count,
            maxCount: MAX_HAZARD_PHOTO_COUNT,
          })}
        </AppText>
      </Row>
      <Row wrap>
        {photos.map(({ id, uri }, index) => (
          <PickedPhoto
            key={id}
            uri={uri}
            number={index + 1}
            onRemove={() =>
              setPhotos(photos.filter((photo) => photo.id !== id))
            }
          />
        ))}
        {count < MAX_HAZARD_PHOTO_COUNT &&
          PHOTO_SOURCES.map(({ source, Icon }) => (
            <PhotoTile
              key={source}
              tone="primary"
              label={formatMessage(`hazard.photos.${source}`)}
              isDisabled={picker.isPending}
              onPress={() => picker.mutate(source)}
            >
              {picker.isPending && picker.variables === source ? (
                <ActivityIndicator aria-hidden />
              ) : (
                <Icon size={iconSizes.lg} color={tones.primary.text} />
              )}
            </PhotoTile>
          ))}
      </Row>
      {picker.data === 'denied' && (
        <Notice
          tone="neutral"
          message={formatMessage('hazard.photos.denied')}
        />
      )}
      {picker.isError && (
        <Notice
          tone="warning"
          message={formatMessage('hazard.photos.unreadable')}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  removeBadge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
