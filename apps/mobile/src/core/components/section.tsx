import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from './app-text';
import { Column, Row } from './layout';

interface SectionProps extends PropsWithChildren {
  readonly title: string;
  readonly trailing?: ReactNode;
}

export function Section({
  title,
  trailing,
  children,
}: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      <Row>
        <Column fill>
          <AppText variant="strong" role="heading">
            {title}
          </AppText>
        </Column>
        {trailing}
      </Row>
      {children}
    </Column>
  );
}
