import { createPressable } from '@gluestack-ui/core/pressable/creator';
import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { useId } from 'react';
import { Pressable as NativePressable, type PressableProps } from 'react-native';
import { isStrayTap } from './stray-tap';

const Root = createPressable<PressableProps>({ Root: NativePressable });

const pressableStyle = tva({ base: 'min-h-11 min-w-11 active:opacity-60' });

/** Whatever can be tapped: at least 44 points, and dimmed while pressed. */
export function Pressable({ role = 'button', className, onPress, ...props }: PressableProps) {
  const id = useId();
  return (
    <Root
      role={role}
      className={pressableStyle({ class: className })}
      onPress={(event) => {
        if (!isStrayTap(id, event)) onPress?.(event);
      }}
      {...props}
    />
  );
}
