import { accountMessages } from './account';
import { adminMessages } from './admin';
import { alarmsMessages } from './alarms';
import { commonMessages } from './common';
import { diagramMessages } from './diagram';
import { hazardsMessages } from './hazards';
import { ordersMessages } from './orders';
import { outboxMessages } from './outbox';
import { plansMessages } from './plans';
import { runningMessages } from './running';
import { signInMessages } from './sign-in';
import { terminalMessages } from './terminal';

/** Every text that the app shows, in ICU message syntax. */
export const messages = {
  ...accountMessages,
  ...adminMessages,
  ...alarmsMessages,
  ...commonMessages,
  ...diagramMessages,
  ...hazardsMessages,
  ...ordersMessages,
  ...outboxMessages,
  ...plansMessages,
  ...runningMessages,
  ...signInMessages,
  ...terminalMessages,
};
