import { createAppConfig } from '../../apps/mobile/app.config.ts';

export default createAppConfig('../../apps/mobile');
