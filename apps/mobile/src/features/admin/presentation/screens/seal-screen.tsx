import type { Seal } from '@railhead/contracts';
import { Image } from 'expo-image';
import Stamp from 'lucide-react-native/icons/stamp';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import type { LocalFile } from '@/core/adapters/files';
import {
  AppButton,
  AppText,
  Card,
  DetailRow,
  EmptyState,
  Notice,
  QueryView,
  Screen,
} from '@/core/components';
import { useDependencies } from '@/core/dependencies/app-dependencies';
import { useSnackbar } from '@/core/feedback/use-feedback';
import { formatMessage } from '@/core/i18n/format-message';
import { formatTime } from '@/core/i18n/format-time';
import { useApiMutation } from '@/core/queries/use-api-mutation';
import { useApiQuery } from '@/core/queries/use-api-query';
import { lightTheme, radii, spacing } from '@/core/theme/theme';
import { createThemedStyles } from '@/core/theme/use-app-theme';

import { useAdminRepositories } from '../admin-repositories';

const SEAL_HEIGHT_PX = 200;

/** White in both themes, like the paper that the seal is printed on. */
function SealImage({ uri }: { readonly uri: string }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.paper}>
      <Image
        source={{ uri }}
        contentFit="contain"
        accessibilityLabel={formatMessage('admin.seal.image')}
        style={styles.image}
      />
    </View>
  );
}

function StoredSeal({ seal }: { readonly seal: Seal | null }): ReactNode {
  const timeZone = useDependencies().system.getTimeZone();
  if (!seal) {
    return (
      <EmptyState
        icon={Stamp}
        title={formatMessage('admin.seal.empty')}
        message={formatMessage('admin.seal.emptyHint')}
      />
    );
  }
  return (
    <>
      <SealImage uri={seal.imageUri} />
      <Card>
        <DetailRow
          label={formatMessage('admin.seal.uploadedAt')}
          value={formatTime(seal.uploadedAt, timeZone, 'dateWithYear')}
        />
        <DetailRow
          label={formatMessage('admin.seal.uploadedBy')}
          value={seal.uploaderName}
        />
      </Card>
      <AppText variant="detail" tone="neutral">
        {formatMessage('admin.seal.history')}
      </AppText>
    </>
  );
}

export function SealScreen(): ReactNode {
  const { seals } = useAdminRepositories();
  const { imagePicker } = useDependencies();
  const showMessage = useSnackbar();
  const [pickedImage, setPickedImage] = useState<LocalFile | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const query = useApiQuery({
    queryKey: ['admin', 'seal'],
    loadData: () => seals.getSeal(),
  });

  const showImage = (image: LocalFile | null): void => {
    setErrorMessage(undefined);
    setPickedImage(image);
  };
  const upload = useApiMutation({
    sendWrite: (image: LocalFile, key) => seals.uploadSeal(image, key),
    onSuccess: () => {
      showImage(null);
      showMessage(formatMessage('admin.saved'));
    },
    onError: ({ message }) => setErrorMessage(message),
  });
  const pickImage = (): Promise<void> =>
    imagePicker
      .pickGraphic()
      .then(showImage, () =>
        setErrorMessage(formatMessage('admin.fileUnreadable'))
      );

  const footer = pickedImage ? (
    <>
      <AppButton
        variant="secondary"
        label={formatMessage('common.cancel')}
        isDisabled={upload.isPending}
        onPress={() => showImage(null)}
      />
      <AppButton
        label={formatMessage('admin.seal.confirm')}
        isLoading={upload.isPending}
        onPress={() => upload.mutate(pickedImage)}
      />
    </>
  ) : (
    <AppButton
      icon={Stamp}
      label={formatMessage(
        query.data ? 'admin.seal.replace' : 'admin.seal.upload'
      )}
      onPress={pickImage}
    />
  );

  return (
    <Screen
      title={formatMessage('tab.seal')}
      footer={footer}
      errorMessage={errorMessage}
      onRefresh={query.refetch}
    >
      {pickedImage ? (
        <>
          <SealImage uri={pickedImage.uri} />
          <Notice
            tone="warning"
            message={formatMessage('admin.seal.unsaved')}
          />
        </>
      ) : (
        <QueryView query={query}>
          {(seal) => <StoredSeal seal={seal} />}
        </QueryView>
      )}
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  paper: {
    padding: spacing.xl,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: lightTheme.colors.background,
  },
  image: { height: SEAL_HEIGHT_PX },
}));
