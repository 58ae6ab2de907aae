import { IMAGE_LONG_EDGE, MAX_IMAGE_BYTES } from '@forelook/contract';
import { SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';
import type { EncodedImage } from '@/lib/api/api';
import { ignore } from '@/lib/async/lane';
import type { ThumbnailStore } from '@/lib/services';
import { shrink } from './shrink';

export type ImageProblem = 'too_large' | 'wrong_type' | 'permission' | 'unreadable';

/** Ready to send. It exists in memory only, and `uri` is a data address. */
export interface PickedImage extends EncodedImage {
  uri: string;
  width: number;
  height: number;
}

const ACCEPTED_TYPE = /[/.](jpe?g|png|hei[cf])$/i;

async function prepare(asset: ImagePickerAsset, files: ThumbnailStore) {
  const type = asset.mimeType ?? asset.fileName ?? asset.uri;
  if (!ACCEPTED_TYPE.test(type)) return 'wrong_type';
  if ((asset.fileSize ?? 0) > MAX_IMAGE_BYTES) return 'too_large';

  // A PNG stays one: as a JPEG, dark text on a transparent ground would turn all black.
  const format = /png$/i.test(type) ? SaveFormat.PNG : SaveFormat.JPEG;
  const copy = await shrink(asset.uri, IMAGE_LONG_EDGE, { format, compress: 0.85, base64: true });
  await files.discard(copy.uri).catch(ignore);

  const { base64, width, height } = copy;
  if (!base64) return 'unreadable';
  const mimeType = `image/${format}` as const;
  return { uri: `data:${mimeType};base64,${base64}`, mimeType, base64, width, height };
}

function problemOf(error: unknown): ImageProblem {
  if (/permission/i.test(String(error))) return 'permission';
  return /unsupported/i.test(String(error)) ? 'wrong_type' : 'unreadable';
}

/** Resolves to null when the user backs out. The system's picker needs no permission beforehand. */
export async function pickImage(files: ThumbnailStore): Promise<PickedImage | ImageProblem | null> {
  let asset: ImagePickerAsset | undefined;
  try {
    // At full quality the picker hands over the file as it is, so the limit is on its own size.
    asset = (await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 })).assets?.[0];
  } catch (error) {
    return problemOf(error);
  }
  if (!asset) return null;

  const outcome = await prepare(asset, files).catch(() => 'unreadable' as const);
  await files.discard(asset.uri).catch(ignore);
  return outcome;
}
