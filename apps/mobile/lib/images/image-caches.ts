import { Image } from 'expo-image';

/** The image view keeps its own copies of the thumbnails that it has shown. */
export async function clearImageCaches(): Promise<void> {
  await Promise.allSettled([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
