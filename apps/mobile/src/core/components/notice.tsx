import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useScreenReaderMessage } from '../feedback/use-screen-reader-message';
import { iconSizes, radii, spacing, type Tone } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { AppText } from './app-text';
import { Column, Row } from './layout';

interface NoticeProps extends PropsWithChildren {
  readonly tone: Tone;
  readonly message: string;
  readonly icon?: LucideIcon;
}

/** A persistent inline message. `children` are its actions. */
export function Notice({
  tone,
  message,
  icon,
  children,
}: NoticeProps): ReactNode {
  const { tint, text } = useAppTheme().tones[tone];
  const isAlert = tone === 'danger' || tone === 'warning';
  const Icon = icon ?? (isAlert ? TriangleAlert : Info);
  useScreenReaderMessage(tone === 'danger' ? message : null);
  return (
    <Column
      gap="sm"
      role={isAlert ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <Row>
        <Icon size={iconSizes.md} color={text} />
        <AppText variant="label" tone={tone} style={styles.message}>
          {message}
        </AppText>
      </Row>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.md, padding: spacing.md },
  message: { flex: 1 },
});
