import { Image } from 'expo-image';
import mark from '@/assets/mark.png';

export function Mark({ size }: { size: number }) {
  return <Image source={mark} accessibilityLabel="" style={{ width: size, height: size }} />;
}
