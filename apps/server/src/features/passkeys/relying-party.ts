import { Inject, Injectable } from '@nestjs/common';

import {
  SERVER_CONFIG,
  type ServerConfig,
} from '../../core/config/server-config.ts';

/** An Android app identifies itself by the hash of its signing certificate. */
function toAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** The WebAuthn identity of this server. */
@Injectable()
export class RelyingParty {
  readonly name = 'Railhead';
  readonly id: string;
  readonly origins: string[];

  constructor(@Inject(SERVER_CONFIG) config: ServerConfig) {
    this.id = new URL(config.PUBLIC_URL).hostname;
    this.origins = [
      config.PUBLIC_URL,
      ...config.ANDROID_CERTIFICATE_FINGERPRINTS.map(toAndroidOrigin),
    ];
  }
}
