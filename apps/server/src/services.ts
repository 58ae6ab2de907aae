import { Logger } from '@nestjs/common';
import { createProviders } from './auth/platform/create-providers';
import type { IdentityProviders } from './auth/platform/identity-provider';
import { createVerifiers } from './billing/create-verifiers';
import type { StoreVerifiers } from './billing/store-verifier';
import { systemClock, type Clock } from './clock';
import { languageModelOf } from './config/language-model';
import type { Settings } from './config/settings';
import type { Mailer } from './mail/mailer';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createReader } from './preview/create-reader';
import { createFetcher } from './preview/net/create-fetcher';
import type { Fetcher } from './preview/net/fetcher';
import { systemNetwork, type Network } from './preview/net/network';
import { createThumbnailer, type Thumbnailer } from './preview/net/thumbnailer';
import type { PreviewReader } from './preview/preview';
import { createScorer } from './scoring/create-scorer';
import type { Scorer } from './scoring/scorer';

/** All that the server reaches beyond its database. Closing the server closes these too. */
export interface ServerServices {
  mailer: Mailer;
  reader: PreviewReader;
  thumbnailer: Thumbnailer;
  /** The connections that `reader` and `thumbnailer` share, if they have any. */
  fetcher?: Pick<Fetcher, 'close'>;
  scorer: Scorer;
  stores: StoreVerifiers;
  identityProviders: IdentityProviders;
  clock: Clock;
}

export function createServices(
  settings: Settings,
  network: Network = systemNetwork,
): ServerServices {
  const fetcher = createFetcher(network);
  const logger = new Logger('Scorer');
  return {
    mailer: createSmtpMailer(settings),
    reader: createReader(fetcher),
    thumbnailer: createThumbnailer(fetcher),
    fetcher,
    scorer: createScorer(languageModelOf(settings), { warn: (message) => logger.warn(message) }),
    stores: createVerifiers(settings),
    identityProviders: createProviders(settings),
    clock: systemClock,
  };
}
