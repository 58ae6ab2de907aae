import type { ReactNode } from 'react';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useLeave } from '../shared/use-leave';
import { useTask } from '../shared/use-task';

interface Props {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm(): Promise<unknown>;
  locked?: boolean;
  children?: ReactNode;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, text, confirmLabel, onConfirm, locked, children }: Props) {
  const leave = useLeave();
  const { busy, error, run } = useTask();
  const footer = (
    <>
      <ErrorLine testID="confirm-error" message={error} />
      <Button
        testID="confirm-yes"
        variant="danger"
        label={confirmLabel}
        disabled={locked}
        busy={busy}
        onPress={() => run(onConfirm)}
      />
    </>
  );
  return (
    <Sheet testID="confirm" title={title} onClose={leave} footer={footer}>
      <Text>{text}</Text>
      {children}
    </Sheet>
  );
}
