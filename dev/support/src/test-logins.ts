import type { Role } from '@railhead/contracts';

export interface DemoUser {
  readonly email: string;
  readonly name: string;
}

export const TEST_LOGINS: Record<Role, DemoUser> = {
  dispatcher: { email: 'dispatcher@railhead.test', name: 'Dana Chen' },
  unit: { email: 'unit@railhead.test', name: 'Marco Silva' },
  inspector: { email: 'inspector@railhead.test', name: 'Ingrid Olsen' },
  driver: { email: 'driver@railhead.test', name: 'Li Wei' },
  admin: { email: 'admin@railhead.test', name: 'Amara Okafor' },
};

/** Below `/api` on the dev server: `GET <path>/<email>` returns `{code}`. */
export const SIGN_IN_CODES_PATH = '/dev/sign-in-codes';
