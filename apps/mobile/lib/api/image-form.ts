import type { EncodedImage } from './api';

/**
 * A multipart body that holds one image. React Native's FormData uploads files only, and a private
 * image is kept in memory so that no copy of it can be left on disk.
 */
export function imageForm({ mimeType, base64 }: EncodedImage, boundary: string) {
  const octets = [
    `--${boundary}`,
    'Content-Disposition: form-data; name="image"; filename="image"',
    `Content-Type: ${mimeType}`,
    '',
    atob(base64),
    `--${boundary}--`,
    '',
  ].join('\r\n');

  return {
    headers: { 'Content-Type': `multipart/form-data; boundary=${boundary}` },
    data: new Uint8Array(octets.length).map((_, at) => octets.charCodeAt(at)).buffer,
  };
}
