import { Controller, Get, Inject } from '@nestjs/common';

import { AllowPublic } from '../../core/access/access-rule.ts';
import {
  SERVER_CONFIG,
  type ServerConfig,
} from '../../core/config/server-config.ts';

/** The files with which iOS and Android let the app use this host's passkeys. */
@Controller('.well-known')
export class AppAssociationController {
  constructor(@Inject(SERVER_CONFIG) private readonly config: ServerConfig) {}

  @Get('apple-app-site-association')
  @AllowPublic()
  getAppleAssociation(): object {
    return { webcredentials: { apps: this.config.IOS_APP_IDS } };
  }

  @Get('assetlinks.json')
  @AllowPublic()
  getAndroidAssetLinks(): object[] {
    if (!this.config.ANDROID_PACKAGE_NAME) return [];
    return [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: this.config.ANDROID_PACKAGE_NAME,
          sha256_cert_fingerprints:
            this.config.ANDROID_CERTIFICATE_FINGERPRINTS,
        },
      },
    ];
  }
}
