import {
  codePointLength,
  feelingSchema,
  MAX_NOTE_LENGTH,
  type ReflectionForm,
  type reflectionFormSchema,
} from '@forelook/contract';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import { Choices } from '@/components/ui/choices';
import { ErrorLine } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { limitEdit } from '@/lib/format/limit-edit';
import { feelingLook } from '@/lib/theme/meanings';

interface Props {
  control: Control<z.input<typeof reflectionFormSchema>, unknown, ReflectionForm>;
}

export function FeelingField({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'feeling' });
  return (
    <View className="gap-2">
      <Choices
        testID="reflection-feeling"
        shape="tile"
        label={t('reflection.feeling')}
        choices={feelingSchema.options.map((value) => ({
          value,
          label: t(`feeling.${value}`),
          icon: feelingLook[value].icon,
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <ErrorLine message={fieldState.error?.message} />
    </View>
  );
}

export function RatingField({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'rating' });
  return (
    <View className="gap-2">
      <Text variant="detail" className="font-semibold">
        {t('reflection.rating')}
      </Text>
      <Choices
        testID="reflection-rating"
        shape="circle"
        label={t('reflection.rating')}
        choices={[1, 2, 3, 4, 5].map((rating) => ({
          value: rating,
          label: String(rating),
          spokenLabel: t('reflection.ratingSpoken', { rating }),
        }))}
        value={field.value}
        onChange={field.onChange}
      />
      <View className="flex-row justify-between">
        <Text variant="caption" scale="control">
          {t('reflection.low')}
        </Text>
        <Text variant="caption" scale="control">
          {t('reflection.high')}
        </Text>
      </View>
      <ErrorLine message={fieldState.error?.message} />
    </View>
  );
}

export function NoteField({ control }: Props) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'note' });
  const note = field.value ?? '';
  const length = codePointLength(note);
  const full = length >= MAX_NOTE_LENGTH;
  return (
    <View className="gap-1.5">
      <TextField
        testID="reflection-note"
        label={t('reflection.note')}
        placeholder={t('reflection.noteHint')}
        value={note}
        onChangeText={(text) => field.onChange(limitEdit(note, text, MAX_NOTE_LENGTH))}
        error={fieldState.error?.message}
        multiline
        textAlignVertical="top"
        className="h-24"
      />
      <View className="flex-row gap-3">
        <Text aria-live="polite" variant="caption" className="flex-1 text-fair">
          {full && t('reflection.full', { max: MAX_NOTE_LENGTH })}
        </Text>
        <Text
          testID="reflection-counter"
          variant="caption"
          className={full ? 'font-semibold text-fair' : ''}
        >
          {t('reflection.counter', { length, max: MAX_NOTE_LENGTH })}
        </Text>
      </View>
    </View>
  );
}
