import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Avatar, TouchableRipple } from 'react-native-paper';

import { formatMessage } from '../i18n/format-message';
import { useUser } from '../session/use-user';
import {
  fontFamilies,
  radii,
  sizes,
  spacing,
  typography,
} from '../theme/theme';
import { createThemedStyles } from '../theme/use-app-theme';

const AVATAR_SIZE = sizes.touchTarget - 2 * spacing.xs;

function getInitials(name: string): string {
  return name
    .split(/[\s._-]+/, 2)
    .map(([initial]) => initial)
    .join('')
    .toUpperCase();
}

export function AccountButton(): ReactNode {
  const styles = useStyles();
  const initials = getInitials(useUser().name);
  return (
    <TouchableRipple
      borderless
      role="button"
      aria-label={formatMessage('common.labelledValue', {
        label: formatMessage('common.account'),
        value: initials,
      })}
      onPress={() => router.push('/account')}
      style={styles.button}
    >
      <Avatar.Text
        size={AVATAR_SIZE}
        label={initials}
        maxFontSizeMultiplier={1}
        style={styles.avatar}
        labelStyle={styles.initials}
      />
    </TouchableRipple>
  );
}

const useStyles = createThemedStyles(({ tones }) => ({
  button: { padding: spacing.xs, borderRadius: radii.full },
  avatar: { backgroundColor: tones.primary.solid },
  initials: {
    color: tones.primary.onSolid,
    fontFamily: fontFamilies.semibold,
    fontSize: typography.label.fontSize,
  },
}));
