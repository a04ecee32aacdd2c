import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Siren from 'lucide-react-native/icons/siren';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';

import {
  AppText,
  Column,
  ListRow,
  Section,
  StatusPill,
} from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';

import { formatItemCount, type HandoverSection } from '../../handover-sections';

const ICONS: Record<HandoverSection['name'], LucideIcon> = {
  alarms: Siren,
  zones: TriangleAlert,
  workSites: HardHat,
  orders: FileText,
  trains: TrainFront,
  plans: ClipboardList,
};

export function SectionView({
  section,
}: {
  readonly section: HandoverSection;
}): ReactNode {
  return (
    <Section
      title={formatMessage(`handover.${section.name}`)}
      trailing={
        <AppText tone={section.items ? 'neutral' : 'warning'}>
          {formatItemCount(section)}
        </AppText>
      }
    >
      <Column>
        <Divider />
        {section.items?.map(
          ({ id, title, detail, statusLabel, tone, href }) => (
            <ListRow
              key={id}
              icon={ICONS[section.name]}
              tone={tone}
              title={title}
              subtitle={detail}
              status={
                statusLabel ? (
                  <StatusPill label={statusLabel} tone={tone} />
                ) : null
              }
              onPress={() => router.navigate(href)}
            />
          )
        )}
      </Column>
    </Section>
  );
}
