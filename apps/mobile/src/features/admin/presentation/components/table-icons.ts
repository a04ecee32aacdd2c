import type { LineTable } from '@railhead/domain';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Spline from 'lucide-react-native/icons/spline';
import TrendingUp from 'lucide-react-native/icons/trending-up';

export const TABLE_ICONS: Record<LineTable, LucideIcon> = {
  alignment: Spline,
  stations: MapPin,
  gradients: TrendingUp,
  tunnels: Mountain,
};
