import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';

import { ScreenKindContext } from '@/core/navigation/screen-kind';
import { ROLE_TABS } from '@/core/navigation/tabs';
import { useIsKeyboardVisible } from '@/core/navigation/use-is-keyboard-visible';
import { useUser } from '@/core/session/use-user';

import { TabBar } from './tab-bar';

const TAB_NAMES = [...new Set(Object.values(ROLE_TABS).flat())];

export function TabsLayout(): ReactNode {
  const { role } = useUser();
  const isKeyboardVisible = useIsKeyboardVisible();
  return (
    <ScreenKindContext value="tab">
      <Tabs
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={({ state }) =>
          role &&
          !isKeyboardVisible && (
            <TabBar
              userRole={role}
              activeName={state.routes[state.index]?.name}
            />
          )
        }
      >
        <Tabs.Protected
          guard={role === null}
          redirectTo={role ? ROLE_TABS[role][0] : undefined}
        >
          <Tabs.Screen name="index" />
        </Tabs.Protected>
        {TAB_NAMES.map((name) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </ScreenKindContext>
  );
}
