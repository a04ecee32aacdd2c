import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { EmptyState } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { radii, spacing } from '@/core/theme/theme';

interface ImportProgressProps {
  readonly status: 'checking' | 'applying';
  readonly uploadedFraction: number;
}

export function ImportProgress({
  status,
  uploadedFraction,
}: ImportProgressProps): ReactNode {
  const isUploaded = uploadedFraction >= 1;
  const title = formatMessage(`admin.import.${status}`);
  return (
    <EmptyState
      icon={FileUp}
      tone="primary"
      title={title}
      message={formatMessage(
        isUploaded ? 'admin.import.reading' : 'admin.import.uploading',
        { fraction: uploadedFraction }
      )}
    >
      <View style={styles.track}>
        <ProgressBar
          aria-label={title}
          progress={uploadedFraction}
          indeterminate={isUploaded}
          style={styles.bar}
        />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: spacing.sm },
  bar: { height: spacing.sm, borderRadius: radii.full },
});
