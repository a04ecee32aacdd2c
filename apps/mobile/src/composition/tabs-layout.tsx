import { Redirect, Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenKindContext } from '@/core/navigation/screen-kind';
import { ROLE_TABS } from '@/core/navigation/tabs';
import { useUser } from '@/core/session/use-user';
import { AwaitingAssignmentScreen } from '@/features/sign-in/presentation/screens/awaiting-assignment-screen';

import { TabBar } from './tab-bar';

const TAB_NAMES = [...new Set(Object.values(ROLE_TABS).flat())];

export function TabsLayout(): ReactNode {
  const { role } = useUser();
  return (
    <ScreenKindContext value="tab">
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) =>
          role && (
            <TabBar
              userRole={role}
              activeName={state.routes[state.index]?.name}
            />
          )
        }
      >
        {['index', ...TAB_NAMES].map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </ScreenKindContext>
  );
}

/** Opens the first tab of the user's role. */
export function HomeRoute(): ReactNode {
  const { role } = useUser();
  return role ? (
    <Redirect href={`/${ROLE_TABS[role][0]}`} />
  ) : (
    <AwaitingAssignmentScreen />
  );
}
