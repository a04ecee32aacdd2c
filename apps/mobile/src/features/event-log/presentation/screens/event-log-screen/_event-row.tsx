import type { EventLogEntry } from '@railhead/contracts';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Settings from 'lucide-react-native/icons/settings';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Siren from 'lucide-react-native/icons/siren';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { AppText, ListRow } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import type { Tone } from '@/core/theme/theme';
import { useTimeFormatter } from '@/core/time/use-line-time';

interface RecordAppearance {
  readonly icon: LucideIcon;
  readonly tone?: Tone;
  /** The detail screen of the record, if it has one. */
  readonly route?: '/order' | '/plan' | '/hazard';
}

/** By `action`, or else by its record name. A dispatcher cannot open a draft plan. */
const APPEARANCES: Readonly<Record<string, RecordAppearance>> = {
  alarm: { icon: Siren, tone: 'danger' },
  hazard: { icon: TriangleAlert, tone: 'warning', route: '/hazard' },
  order: { icon: FileText, route: '/order' },
  plan: { icon: ClipboardList, route: '/plan' },
  'plan.drafted': { icon: ClipboardList },
  'plan.edited': { icon: ClipboardList },
  'running-plan': { icon: ChartLine },
  train: { icon: TrainFront, tone: 'neutral' },
  work_site: { icon: HardHat, tone: 'warning', route: '/plan' },
  zone: { icon: ShieldAlert, tone: 'danger' },
};

export function EventRow({
  entry,
}: {
  readonly entry: EventLogEntry;
}): ReactNode {
  const formatLineTime = useTimeFormatter();
  const [recordName = ''] = entry.action.split('.');
  const { icon, tone, route } = APPEARANCES[entry.action] ??
    APPEARANCES[recordName] ?? { icon: Settings };
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={entry.actorName ?? formatMessage('common.appName')}
      status={
        <AppText variant="detail" tone="neutral">
          {formatLineTime(entry.occurredAt, 'timeWithSeconds')}
        </AppText>
      }
      trailing={false}
      onPress={route && (() => router.push(`${route}/${entry.subjectId}`))}
    >
      <AppText variant="detail">{entry.summary}</AppText>
    </ListRow>
  );
}
