import type { ScoredCheck } from '@forelook/contract';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useThumbnail } from '@/lib/history/use-thumbnail';

/** Fills its parent. What the parent drew stays in view until a picture arrives, or if none does. */
export function Thumbnail({ check }: { check: ScoredCheck }) {
  const source = useThumbnail(check);
  if (!source) return null;
  return (
    <Image
      source={source}
      recyclingKey={check.id}
      accessibilityLabel=""
      transition={150}
      style={StyleSheet.absoluteFill}
    />
  );
}
