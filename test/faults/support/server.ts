import { loadSettings } from '../../../apps/server/src/config/settings';
import { serve } from '../../../apps/server/src/serve';
import { createServices } from '../../../apps/server/src/services';
import { loopbackNetwork } from '../../../apps/server/test/support/loopback-web';

const { WEB_PORT, CLOCK_AHEAD_MS = 0 } = process.env;
const settings = loadSettings(process.env);

await serve(settings, {
  ...createServices(settings, loopbackNetwork(Number(WEB_PORT))),
  clock: { now: () => new Date(Date.now() + Number(CLOCK_AHEAD_MS)) },
});
