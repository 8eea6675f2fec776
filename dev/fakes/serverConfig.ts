import type { ServerServices } from '@waxwing/functions/services/serverServices';

export const devServerConfig: ServerServices['config'] = {
  serviceDomain: 'waxwing.example',
  mailHost: 'mx.waxwing.example',
  inboundMailSecret: 'development-inbound-mail-secret',
};
