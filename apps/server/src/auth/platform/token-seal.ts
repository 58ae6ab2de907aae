import { hkdfSync } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { CompactEncrypt, compactDecrypt } from 'jose';
import type { Settings } from '../../config/settings';
import { SETTINGS } from '../../tokens';

/** Encrypts providers' tokens, so that a copy of the database does not hold them. */
@Injectable()
export class TokenSeal {
  private readonly key: Uint8Array;

  constructor(@Inject(SETTINGS) settings: Settings) {
    this.key = new Uint8Array(hkdfSync('sha256', settings.AUTH_SECRET, '', 'provider tokens', 32));
  }

  seal(token: string): Promise<string> {
    return new CompactEncrypt(Buffer.from(token))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.key);
  }

  async open(sealed: string): Promise<string> {
    const { plaintext } = await compactDecrypt(sealed, this.key);
    return Buffer.from(plaintext).toString();
  }
}
