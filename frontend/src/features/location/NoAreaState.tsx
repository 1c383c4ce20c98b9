import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

import { TownSheet } from './TownSheet';
import { useSearchArea } from './useSearchArea';

/** Replaces a list that has no search area yet. It offers the location prompt and the town search. */
export function NoAreaState({ title }: { title?: string }): ReactElement {
  const { t } = useTranslation();
  const { status, selectDevicePosition } = useSearchArea();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isUndetermined = status === 'undetermined';
  const failureMessage = t(
    status === 'unavailable' ? 'games.area.unavailableMessage' : 'games.area.deniedMessage',
  );

  const locationButton = (
    <Button
      label={t(status === 'blocked' ? 'common.openSettings' : 'games.area.useLocation')}
      icon={status === 'blocked' ? 'settings' : 'navigation'}
      variant={isUndetermined ? 'primary' : 'secondary'}
      onPress={selectDevicePosition}
    />
  );

  return (
    <>
      <EmptyState
        title={title ?? t('games.area.askTitle')}
        message={isUndetermined ? t('games.area.askMessage') : failureMessage}
      >
        {isUndetermined && locationButton}
        <Button
          label={t('games.area.chooseTown')}
          icon="search"
          variant={isUndetermined ? 'secondary' : 'primary'}
          onPress={() => setIsSheetOpen(true)}
        />
        {!isUndetermined && locationButton}
      </EmptyState>
      <TownSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
