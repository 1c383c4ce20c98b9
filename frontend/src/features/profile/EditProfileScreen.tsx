import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useEffect, type ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useUpdateProfile } from '@/api/profile';
import type { Schemas } from '@/api/types';
import { ControlledTextField } from '@/components/ControlledTextField';
import { DiscardGuard } from '@/components/DiscardGuard';
import { LevelPicker } from '@/components/LevelPicker';
import { RolePicker } from '@/components/RolePicker';
import { Screen } from '@/components/Screen';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { SignedOutScreen } from '@/components/SignedOutScreen';
import { SubmitFooter } from '@/components/SubmitFooter';
import { LEVELS, ROLES } from '@/constants/players';
import { useSession } from '@/context/SessionContext';
import { useToast } from '@/context/ToastContext';
import { createDisplayNameSchema, type FormSchema } from '@/features/auth/formSchemas';
import { NAME_INPUT_PROPS } from '@/features/auth/inputProps';
import { useServerErrors } from '@/features/auth/useServerErrors';

const MAX_STYLE_LENGTH = 140;

type ProfileValues = Pick<Schemas['Profile'], 'displayName' | 'level' | 'role' | 'style'>;

function createProfileSchema(t: TFunction): FormSchema<ProfileValues> {
  return z.object({
    displayName: createDisplayNameSchema(t),
    level: z.enum(LEVELS),
    role: z.enum(ROLES),
    style: z.string().trim().max(MAX_STYLE_LENGTH, t('auth.invalid.style')),
  });
}

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  if (profile) return <ProfileForm profile={profile} />;
  return (
    <SignedOutScreen
      title={t('profile.signedOutTitle')}
      message={t('profile.signedOutMessage')}
      leading={<BackButton />}
    />
  );
}

function ProfileForm({
  profile: { displayName, level, role, style },
}: {
  profile: ProfileValues;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { mutateAsync: updateProfile, isSuccess: isSaved } = useUpdateProfile();
  const form = useForm<ProfileValues>({
    resolver: zodResolver(createProfileSchema(t)),
    defaultValues: { displayName, level, role, style },
  });
  const showServerError = useServerErrors(form);
  const { control } = form;
  const { errors, isSubmitting, isDirty } = form.formState;
  const styleLength = useWatch({ control, name: 'style' }).length;
  const submitForm = form.handleSubmit((values) =>
    updateProfile(values).then(() => showToast({ message: t('profile.saved') }), showServerError),
  );

  // The screen closes from an effect, after the render that disables DiscardGuard.
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<ScreenHeader title={t('profile.editTitle')} />}
      footer={
        <SubmitFooter
          label={t('common.save')}
          error={errors.root?.message}
          isLoading={isSubmitting}
          onSubmit={submitForm}
        />
      }
    >
      <ControlledTextField
        control={control}
        name="displayName"
        label={t('auth.displayName')}
        hint={t('auth.displayNameHint')}
        {...NAME_INPUT_PROPS}
      />
      <Controller
        control={control}
        name="level"
        render={({ field }) => <LevelPicker value={field.value} onChange={field.onChange} />}
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => <RolePicker value={field.value} onChange={field.onChange} />}
      />
      <ControlledTextField
        control={control}
        name="style"
        label={t('profile.style')}
        hint={
          styleLength > 0
            ? `${styleLength} / ${MAX_STYLE_LENGTH}`
            : t('profile.styleHint', { example: t('profile.styleExample') })
        }
        maxLength={MAX_STYLE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
      <DiscardGuard hasChanges={isDirty && !isSaved} />
    </Screen>
  );
}
