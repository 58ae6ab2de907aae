import type { ExportedFile, ThumbnailStore, TokenStore } from '@/lib/services';

const TOKEN_KEY = 'forelook-dev:token';
const THUMBNAIL_PREFIX = 'forelook-dev:thumbnail:';

const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

async function dataUriOf(uri: string): Promise<string> {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

const thumbnails: ThumbnailStore = {
  async keep(checkId, uri) {
    const path = THUMBNAIL_PREFIX + checkId;
    localStorage.setItem(path, await dataUriOf(uri));
    return path;
  },
  uriOf: (path) => localStorage.getItem(path) ?? '',
  remove: async (path) => localStorage.removeItem(path),
  discard: async (uri) => URL.revokeObjectURL(uri),
  async clear() {
    Object.keys(localStorage)
      .filter((key) => key.startsWith(THUMBNAIL_PREFIX))
      .forEach((key) => localStorage.removeItem(key));
  },
};

async function shareFile({ name, mimeType, text }: ExportedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  link.download = name;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** What a browser has in place of the keychain, files, share sheet and Settings. */
export const browserSystem = {
  tokenStore,
  thumbnails,
  shareFile,
  openSystemSettings: async () => window.alert("On a phone, this opens Forelook's settings."),
};
