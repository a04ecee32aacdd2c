import {
  type ComponentType,
  type Context,
  type PropsWithChildren,
  type ReactNode,
  useState,
} from 'react';

import {
  type UserDependencies,
  useUserDependencies,
} from '@/core/dependencies/user-dependencies';

/** A provider whose value is built once for each signed-in user. */
export function createProvider<Value>(
  ValueContext: Context<Value | null>,
  createValue: (dependencies: UserDependencies) => NoInfer<Value>
): ComponentType<PropsWithChildren> {
  return function Provider({ children }): ReactNode {
    const dependencies = useUserDependencies();
    const [value] = useState(() => createValue(dependencies));
    return <ValueContext value={value}>{children}</ValueContext>;
  };
}
