import type { Fetcher } from './fetcher';
import { withPicture } from './picture';

/** A small WebP copy of a page's picture. Null, never a rejection, when none can be made. */
export type Thumbnailer = (imageUrl: string, signal: AbortSignal) => Promise<Buffer | null>;

const MAX_SOURCE_BYTES = 8 * 1024 * 1024;
const LONG_EDGE = 640;
const ACCEPT = 'image/webp,image/jpeg,image/png,image/*;q=0.5';

export function createThumbnailer(fetcher: Fetcher): Thumbnailer {
  async function copy(imageUrl: string, signal: AbortSignal): Promise<Buffer | null> {
    const response = await fetcher.visit(signal).get(imageUrl, ACCEPT);
    if (response.status !== 200 || Number(response.header('content-length')) > MAX_SOURCE_BYTES) {
      response.discard();
      return null;
    }

    const { bytes, complete } = await response.read(MAX_SOURCE_BYTES);
    if (!complete) return null;
    return withPicture(bytes, signal, (picture) =>
      picture
        .resize(LONG_EDGE, LONG_EDGE, { fit: 'inside', withoutEnlargement: true })
        .webp({ quality: 70, effort: 2 })
        .toBuffer(),
    );
  }

  return (imageUrl, signal) => copy(imageUrl, signal).catch(() => null);
}
