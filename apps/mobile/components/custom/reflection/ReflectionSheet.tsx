import { reflectionFormSchema } from '@forelook/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ScreenProps } from '@/app/routes';
import { Button } from '@/components/ui/button';
import { ErrorLine } from '@/components/ui/notice';
import { useAnnouncement } from '@/components/ui/notice/use-announcement';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { useCheck } from '@/lib/history/use-check';
import { useCheckActions } from '@/lib/history/use-check-actions';
import { useLeave } from '../shared/use-leave';
import { FeelingField, NoteField, RatingField } from './ReflectionFields';

export function ReflectionSheet({ navigation, route: { params } }: ScreenProps<'Reflection'>) {
  const { t } = useTranslation();
  const leave = useLeave();
  const check = useCheck(params.id);
  const { reflect } = useCheckActions();
  const [heldExit, setHeldExit] = useState<NavigationAction | null>(null);

  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reflectionFormSchema),
    defaultValues: {
      feeling: params.feeling ?? check?.reflection?.feeling,
      rating: check?.reflection?.rating,
      note: check?.reflection?.note ?? '',
    },
  });
  const { isSubmitSuccessful: saved, dirtyFields } = formState;

  usePreventRemove(Boolean(dirtyFields.note) && !saved, ({ data }) => {
    if (navigation.isFocused()) setHeldExit(data.action);
  });
  // A share is checked on top of the note, which is then there to come back to.
  useEffect(() => navigation.addListener('blur', () => setHeldExit(null)), [navigation]);
  useAnnouncement(heldExit && t('reflection.discardQuestion'));
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const save = handleSubmit((form) => {
    if (!check) return;
    reflect(check, form);
    showToast({ message: t('reflection.saved'), durationMs: 2000 });
  });

  const footer = heldExit ? (
    <>
      <Text role="alert" variant="label" className="text-center">
        {t('reflection.discardQuestion')}
      </Text>
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="grow"
          label={t('reflection.keep')}
          onPress={() => setHeldExit(null)}
        />
        <Button
          variant="danger"
          className="grow"
          label={t('reflection.discard')}
          onPress={() => navigation.dispatch(heldExit)}
        />
      </View>
    </>
  ) : (
    <Button
      testID="reflection-save"
      label={t('common.save')}
      disabled={!check}
      onPress={() => save()}
    />
  );

  return (
    <Sheet testID="reflection" title={t('reflection.title')} onClose={leave} footer={footer}>
      {check ? (
        <Text variant="detail" numberOfLines={1} className="text-muted">
          {check.title}
        </Text>
      ) : (
        <ErrorLine message={t('result.gone')} />
      )}
      <FeelingField control={control} />
      <RatingField control={control} />
      <NoteField control={control} />
    </Sheet>
  );
}
