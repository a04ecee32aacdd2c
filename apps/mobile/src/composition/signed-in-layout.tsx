import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/core/dependencies/app-dependencies';
import { AppFrame } from '@/core/navigation/app-frame';
import { useAppTheme } from '@/core/theme/use-app-theme';

import { listFeatures } from './features';
import { UserScope } from './user-scope';

export function SignedInLayout(): ReactNode {
  const { colors } = useAppTheme();
  const session = useStore(
    useDependencies().sessionStore,
    ({ state }) => state
  );
  if (session.status !== 'signedIn') return null;

  const { role, lineId, unitId } = session.user;
  const features = listFeatures(role);
  const frame = (
    <AppFrame
      banners={features.map(
        ({ Banner }, index) => Banner && <Banner key={index} />
      )}
      overlays={features.map(
        ({ Overlay }, index) => Overlay && <Overlay key={index} />
      )}
    >
      <Stack
        screenOptions={{
          headerShown: false,
          // On iOS 26 the default would take a drag on a chart as a swipe back.
          fullScreenGestureEnabled: false,
          contentStyle: { backgroundColor: colors.background },
        }}
      />
      {features.map(({ Dialog }, index) => Dialog && <Dialog key={index} />)}
    </AppFrame>
  );

  return (
    <UserScope
      key={[session.token, role, lineId, unitId].join()}
      session={session}
    >
      {features.reduceRight(
        (children, { Provider }) =>
          Provider ? <Provider>{children}</Provider> : children,
        frame
      )}
    </UserScope>
  );
}
