import {
  type Contact,
  contactSchema,
  type UpdateProfile,
  type User,
  userSchema,
} from '@railhead/contracts';

import type { ApiClient } from '@/core/api/api-client';
import type { AppResult } from '@/core/errors/app-error';

import type { AccountRepository } from '../domain/account-repository';

export class HttpAccountRepository implements AccountRepository {
  constructor(private readonly api: ApiClient) {}

  updateProfile(body: UpdateProfile): AppResult<User> {
    return this.api.sendRequest({
      method: 'PATCH',
      path: '/me',
      body,
      responseSchema: userSchema,
    });
  }

  getContact(): AppResult<Contact> {
    return this.api.getJson('/me/contact', contactSchema);
  }

  saveContact(body: Contact): AppResult<Contact> {
    return this.api.sendRequest({
      method: 'PUT',
      path: '/me/contact',
      body,
      responseSchema: contactSchema,
    });
  }
}
