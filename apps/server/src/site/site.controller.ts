import { applyDecorators, Controller, Get, Header, Inject } from '@nestjs/common';
import { Public } from '../auth/access';
import type { Settings } from '../config/settings';
import { SETTINGS } from '../tokens';
import { deleteAccount } from './delete-account';
import { renderPage, type Page } from './layout';
import { privacy } from './privacy';
import { terms } from './terms';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'";

const Serves = (page: Page) =>
  applyDecorators(
    Get(page.path),
    Header('content-type', 'text/html; charset=utf-8'),
    Header('content-security-policy', POLICY),
  );

/** The pages that the app stores ask for. */
@Public()
@Controller()
export class SiteController {
  constructor(@Inject(SETTINGS) private readonly settings: Settings) {}

  @Serves(privacy)
  privacy(): string {
    return renderPage(privacy, this.settings);
  }

  @Serves(terms)
  terms(): string {
    return renderPage(terms, this.settings);
  }

  @Serves(deleteAccount)
  deleteAccount(): string {
    return renderPage(deleteAccount, this.settings);
  }
}
