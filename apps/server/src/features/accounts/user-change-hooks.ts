import { Injectable } from '@nestjs/common';
import type { User } from '@railhead/contracts';

import type { WriteTransaction } from '../../core/writes/write-transaction.ts';

export interface UserChange {
  readonly previous: User;
  readonly current: User;
}

type UserChangeHook = (
  transaction: WriteTransaction,
  change: UserChange
) => Promise<void>;

/** Lets higher modules update their records in the transaction that changes a user. */
@Injectable()
export class UserChangeHooks {
  private readonly hooks: UserChangeHook[] = [];

  addHook(hook: UserChangeHook): void {
    this.hooks.push(hook);
  }

  async runHooks(
    transaction: WriteTransaction,
    change: UserChange
  ): Promise<void> {
    for (const runHook of this.hooks) await runHook(transaction, change);
  }
}
