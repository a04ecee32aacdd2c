import type { Contact, UpdateProfile, User } from '@railhead/contracts';

import type { AppResult } from '@/core/errors/app-error';

export interface AccountRepository {
  updateProfile(profile: UpdateProfile): AppResult<User>;
  getContact(): AppResult<Contact>;
  saveContact(contact: Contact): AppResult<Contact>;
}
