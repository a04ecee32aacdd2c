import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';

import { formatMessage } from '../i18n/format-message';
import { AppText } from './app-text';
import { Column, Row } from './layout';
import { RoundButton } from './round-button';

interface ScreenHeaderProps extends PropsWithChildren {
  readonly title: string;
  readonly subtitle?: string;
  readonly onBack?: () => void;
}

/** `children` are shown after the title. */
export function ScreenHeader({
  title,
  subtitle,
  onBack,
  children,
}: ScreenHeaderProps): ReactNode {
  return (
    <Row gap="md">
      {onBack && (
        <RoundButton
          icon={ChevronLeft}
          label={formatMessage('common.back')}
          onPress={onBack}
        />
      )}
      <Column fill>
        <AppText
          variant="title"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.4}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="detail"
            tone="neutral"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Row gap="xs">{children}</Row>
    </Row>
  );
}
