import type { Role } from '@railhead/contracts';
import type { ComponentType, PropsWithChildren } from 'react';

import type { TabName } from '@/core/navigation/tabs';

/** What one feature adds to the signed-in app. */
export interface FeatureWiring {
  /** The roles that it is mounted for; by default every signed-in user. */
  readonly roles?: readonly Role[];
  /** Builds the feature's repositories and stores, and runs its background work. */
  readonly Provider?: ComponentType<PropsWithChildren>;
  /** A strip above every screen. */
  readonly Banner?: ComponentType;
  /** Opens by itself on any screen, below the overlays. */
  readonly Dialog?: ComponentType;
  /** Can cover every screen, but not the banners. */
  readonly Overlay?: ComponentType;
  readonly tabBadges?: Partial<Record<TabName, ComponentType>>;
}
