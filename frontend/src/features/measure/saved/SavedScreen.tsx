import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen, useBottomPaddingPt } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { GUTTER_PT } from '@/constants/theme';
import { useToast } from '@/context/ToastContext';

import { DeleteSheet } from './DeleteSheet';
import { createDateFormat } from './describeEntry';
import { SavedRow } from './SavedRow';
import { useSavedMeasurements } from './useSavedMeasurements';

/** Screens of rows that stay mounted, each with its thumbnail. */
const RENDER_WINDOW_SCREEN_COUNT = 7;

export function SavedScreen(): ReactElement {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const bottomPaddingPt = useBottomPaddingPt();
  const { state, reloadList } = useSavedMeasurements();
  const [idToDelete, setIdToDelete] = useState<string | null>(null);
  const dateFormat = useMemo(() => createDateFormat(i18n.language), [i18n.language]);

  function handleDeleted(): void {
    setIdToDelete(null);
    reloadList();
    showToast({ message: t('measure.saved.deleted') });
  }

  function renderEmptyList(): ReactElement {
    if (state.status === 'loading') return <SkeletonList />;
    if (state.status === 'error') {
      return (
        <EmptyState
          mood="sad"
          title={t('measure.saved.errorTitle')}
          message={t('measure.saved.errorMessage')}
        >
          <Button label={t('common.retry')} onPress={reloadList} />
        </EmptyState>
      );
    }
    return (
      <EmptyState title={t('measure.saved.emptyTitle')} message={t('measure.saved.emptyMessage')}>
        <Button label={t('measure.saved.emptyAction')} icon="camera" onPress={() => navigation.goBack()} />
      </EmptyState>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('measure.saved.title')} />} isScrollable={false}>
      <FlatList
        data={state.status === 'ready' ? state.entries : []}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SavedRow entry={item} dateFormat={dateFormat} onDelete={setIdToDelete} />}
        ListEmptyComponent={renderEmptyList()}
        windowSize={RENDER_WINDOW_SCREEN_COUNT}
        contentContainerStyle={{
          flexGrow: 1,
          paddingHorizontal: GUTTER_PT,
          paddingTop: 4,
          paddingBottom: bottomPaddingPt,
        }}
      />
      {idToDelete !== null && (
        <DeleteSheet
          measurementId={idToDelete}
          onDeleted={handleDeleted}
          onClose={() => setIdToDelete(null)}
        />
      )}
    </Screen>
  );
}
