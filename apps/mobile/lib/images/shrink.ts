import { ImageManipulator, type ImageResult, type SaveOptions } from 'expo-image-manipulator';

/** Writes a new file of at most `longEdge` pixels. It never enlarges, and carries no EXIF over. */
export async function shrink(uri: string, longEdge: number, as: SaveOptions): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri);
  const inMemory: { release(): void }[] = [context];
  try {
    // Measured once decoded, since a picker's figures may ignore how the photo is turned.
    let image = await context.renderAsync();
    inMemory.push(image);
    const { width, height } = image;
    if (Math.max(width, height) > longEdge) {
      const size = width >= height ? { width: longEdge } : { height: longEdge };
      image = await context.resize(size).renderAsync();
      inMemory.push(image);
    }
    return await image.saveAsync(as);
  } finally {
    inMemory.forEach((object) => object.release());
  }
}
