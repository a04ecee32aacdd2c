import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatMessage } from '../i18n/format-message';
import { iconSizes, radii, spacing } from '../theme/theme';
import { useAppTheme } from '../theme/use-app-theme';
import { AppTextInput } from './app-text-input';
import { Row } from './layout';
import { RoundButton } from './round-button';

const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  readonly placeholder: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
  readonly isTransparent?: boolean;
}

export function SearchField({
  placeholder,
  value,
  onChange,
  isTransparent,
}: SearchFieldProps): ReactNode {
  const { colors, tones } = useAppTheme();
  return (
    <Row
      style={[
        styles.field,
        !isTransparent && { backgroundColor: colors.surface },
      ]}
    >
      <Search size={iconSizes.md} color={tones.neutral.text} />
      <AppTextInput
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <RoundButton
          icon={X}
          label={formatMessage('common.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { borderRadius: radii.lg, paddingLeft: spacing.md },
});
