import type { Role } from '@railhead/contracts';
import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import Gauge from 'lucide-react-native/icons/gauge';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Route from 'lucide-react-native/icons/route';
import Stamp from 'lucide-react-native/icons/stamp';
import TrainFront from 'lucide-react-native/icons/train-front';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/core/components';
import { formatMessage } from '@/core/i18n/format-message';
import { ROLE_TABS, type TabName } from '@/core/navigation/tabs';
import { iconSizes, sizes, spacing } from '@/core/theme/theme';
import { createThemedStyles, useAppTheme } from '@/core/theme/use-app-theme';

import { listFeatures } from './features';

const TAB_ICONS: Record<TabName, LucideIcon> = {
  diagram: Route,
  terminal: Gauge,
  today: HardHat,
  plans: ClipboardList,
  orders: FileText,
  hazards: TriangleAlert,
  report: TriangleAlert,
  'my-reports': ClipboardList,
  running: ChartLine,
  lines: Route,
  users: Users,
  units: HardHat,
  trains: TrainFront,
  seal: Stamp,
};

interface TabBarProps {
  readonly userRole: Role;
  readonly activeName: string | undefined;
}

export function TabBar({ userRole, activeName }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { tones } = useAppTheme();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {ROLE_TABS[userRole].map((name) => {
        const Icon = TAB_ICONS[name];
        const Badge = listFeatures(userRole)
          .map(({ tabBadges }) => tabBadges?.[name])
          .find(Boolean);
        const isActive = name === activeName;
        const tone = isActive ? 'primary' : 'neutral';
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-selected={isActive}
            onPress={() => router.navigate(`/${name}`)}
            style={styles.tab}
          >
            <View style={styles.tabContent}>
              <Icon size={iconSizes.md} color={tones[tone].text} />
              <AppText
                variant={isActive ? 'captionStrong' : 'caption'}
                tone={tone}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {formatMessage(`tab.${name}`)}
              </AppText>
              <View style={styles.badge}>{Badge && <Badge />}</View>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: { flex: 1, maxWidth: 3 * sizes.touchTarget },
  tabContent: {
    alignItems: 'center',
    gap: spacing.xxs,
    paddingVertical: spacing.sm,
  },
  badge: {
    position: 'absolute',
    top: spacing.xxs,
    left: '50%',
    marginLeft: spacing.xs,
  },
}));
