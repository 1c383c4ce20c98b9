import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { useAddGuest, useUpdateGuest } from '@/api/gameMutations';
import type { Schemas } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { LevelPicker } from '@/components/LevelPicker';
import { RolePicker } from '@/components/RolePicker';
import { Sheet } from '@/components/Sheet';
import { TextField } from '@/components/TextField';
import { LEVELS, MAX_PLAYER_NAME_LENGTH, ROLES } from '@/constants/players';
import { useToast } from '@/context/ToastContext';

const guestSchema = z.object({
  name: z.string().trim().min(1).max(MAX_PLAYER_NAME_LENGTH),
  role: z.enum(ROLES),
  level: z.enum(LEVELS),
});

interface GuestSheetProps {
  game: Schemas['GameDetail'];
  /** The guest to edit. Without it, the sheet adds one. */
  guest?: Schemas['Participant'];
  onRemove: (guest: Schemas['Participant']) => void;
  onClose: () => void;
}

export function GuestSheet({ game, guest, onRemove, onClose }: GuestSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const addGuest = useAddGuest();
  const updateGuest = useUpdateGuest();
  const mutation = guest ? updateGuest : addGuest;
  const [guestId] = useState(() => guest?.id ?? randomUUID());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(guestSchema),
    defaultValues: {
      name: guest?.name ?? '',
      role: guest?.role ?? 'both',
      level: guest?.level ?? game.level,
    },
  });

  const saveGuest = handleSubmit((values) =>
    mutation.mutate(
      { gameId: game.id, guest: { id: guestId, ...values } },
      {
        onSuccess: () => {
          showToast({
            message: guest ? t('organize.saved') : t('games.guest.addSuccess', { name: values.name }),
          });
          onClose();
        },
      },
    ),
  );

  return (
    <Sheet isOpen title={t(guest ? 'games.guest.editTitle' : 'games.guest.add')} onClose={onClose}>
      <Controller
        control={control}
        name="name"
        render={({ field, fieldState: { error } }) => (
          <TextField
            ref={field.ref}
            label={t('games.guest.name')}
            error={
              error && t(error.type === 'too_big' ? 'games.guest.nameTooLong' : 'games.guest.nameRequired')
            }
            value={field.value}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
            onChangeText={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="level"
        render={({ field }) => <LevelPicker value={field.value} onChange={field.onChange} />}
      />
      {mutation.isError && <Banner tone="danger" message={getErrorMessage(mutation.error)} />}
      <View className="gap-1">
        <Button
          label={t(guest ? 'common.save' : 'games.guest.addConfirm')}
          isLoading={mutation.isPending}
          onPress={() => void saveGuest()}
        />
        {guest && (
          <Button variant="quietDanger" label={t('games.guest.remove')} onPress={() => onRemove(guest)} />
        )}
      </View>
    </Sheet>
  );
}
