import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useField } from '@/api/fields';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import { useAccountData } from '@/context/accountData';

import { GameForm } from './GameForm';
import { PublishFooter } from './PublishFooter';
import { useDefaultDraft } from './useDefaultDraft';
import { useGameForm } from './useGameForm';
import { useScrollToError } from './useScrollToError';

type OrganizeParams = { fieldId?: string } | undefined;

export function OrganizeScreen({ route }: StaticScreenProps<OrganizeParams>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const form = useGameForm(useDefaultDraft());
  const scrollRef = useScrollToError(form.errors);
  const { updateDraft, resetDraft } = form;

  // The draft may hold a private field, which the next account must not see.
  useAccountData(useMemo(() => ({ clear: resetDraft }), [resetDraft]));

  // The parameter is consumed once, so the user can then choose another field.
  const { setParams } = useNavigation<NavigationProp<{ Organize: OrganizeParams }, 'Organize'>>();
  const requestedField = useField(route.params?.fieldId).data;
  useEffect(() => {
    if (!requestedField) return;
    updateDraft({ field: requestedField });
    setParams({ fieldId: undefined });
  }, [requestedField, updateDraft, setParams]);

  function handlePublished(gameId: string): void {
    resetDraft();
    if (navigation.isFocused()) navigation.navigate('GameDetail', { gameId });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      header={<TabHeader title={t('organize.title')} />}
      footer={<PublishFooter form={form} onPublished={handlePublished} />}
    >
      <GameForm form={form} />
    </Screen>
  );
}
