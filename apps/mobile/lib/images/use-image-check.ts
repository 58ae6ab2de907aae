import { useState } from 'react';
import { useServices, useUser } from '@/lib/runtime/context';
import { type ImageProblem, type PickedImage, pickImage } from './pick-image';

export function useImageCheck() {
  const files = useServices().thumbnails;
  const { checker } = useUser();
  const [outcome, setOutcome] = useState<PickedImage | ImageProblem | null>(null);
  const [busy, setBusy] = useState(false);
  const picked = typeof outcome === 'string' ? null : outcome;

  return {
    picked,
    problem: typeof outcome === 'string' ? outcome : null,
    busy,
    async pick(): Promise<void> {
      if (busy) return;
      setBusy(true);
      const next = await pickImage(files);
      if (next) setOutcome(next);
      setBusy(false);
    },
    submit() {
      if (picked) checker.checkImage(picked);
    },
  };
}
