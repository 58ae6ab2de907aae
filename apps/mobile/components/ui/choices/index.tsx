import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';
import { Icon, type IconName } from '../icon';
import { Pressable } from '../pressable';
import { Text } from '../text';

const chipStyle = tva({
  base: 'items-center justify-center gap-1 border',
  variants: {
    shape: {
      pill: 'grow flex-row rounded-full px-2.5',
      tile: 'grow basis-20 rounded-2xl px-1 py-3',
      circle: 'h-12 w-12 rounded-full',
    },
    selected: { true: 'border-accent bg-accent', false: 'border-edge bg-card' },
  },
});

interface Choice<T> {
  value: T;
  label: string;
  spokenLabel?: string;
  icon?: IconName;
}

interface Props<T> {
  label: string;
  choices: Choice<T>[];
  value: T | undefined;
  onChange(value: NoInfer<T>): void;
  shape?: 'pill' | 'tile' | 'circle';
  /** Each chip's is this followed by its value. */
  testID: string;
}

/** A row of chips of which one is chosen. */
export function Choices<T extends string | number>({
  label,
  choices,
  value,
  onChange,
  shape = 'pill',
  testID,
}: Props<T>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap justify-between gap-1.5"
    >
      {choices.map((choice) => {
        const selected = choice.value === value;
        return (
          <Pressable
            key={choice.value}
            role="radio"
            aria-checked={selected}
            aria-label={choice.spokenLabel ?? choice.label}
            testID={`${testID}-${choice.value}`}
            className={chipStyle({ shape, selected })}
            onPress={() => {
              void selectionAsync();
              onChange(choice.value);
            }}
          >
            {choice.icon && (
              <Icon
                name={choice.icon}
                size={shape === 'tile' ? 26 : 16}
                color={selected ? 'inverse' : 'soft'}
              />
            )}
            <Text
              variant="detail"
              scale="control"
              className={`font-semibold ${selected ? 'text-inverse' : 'text-ink'}`}
            >
              {choice.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
