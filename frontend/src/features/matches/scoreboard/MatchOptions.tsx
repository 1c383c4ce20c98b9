import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Match } from '@/api/matches';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';

import type { MatchActions } from '../useMatchActions';
import { TargetScoreSheet } from './TargetScoreSheet';

export type MatchOptionsSheet = 'menu' | 'target' | 'abandon';

interface MatchOptionsProps {
  match: Match;
  actions: MatchActions;
  sheet: MatchOptionsSheet | null;
  onSheetChange: (sheet: MatchOptionsSheet | null) => void;
}

export function MatchOptions({ match, actions, sheet, onSheetChange }: MatchOptionsProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = (): void => onSheetChange(null);
  return (
    <>
      <Sheet isOpen={sheet === 'menu'} title={t('matches.options.title')} onClose={closeSheet}>
        <ListCard>
          <ListRow
            icon="shuffle"
            title={t('matches.winner.newDraw')}
            subtitle={t('matches.options.newDrawHint')}
            onPress={actions.openNewDraw}
          />
          <ListRow
            icon="flag-off"
            title={t('matches.options.abandon')}
            titleColor="danger"
            onPress={() => onSheetChange('abandon')}
          />
        </ListCard>
      </Sheet>
      <TargetScoreSheet
        isOpen={sheet === 'target'}
        match={match}
        onSave={(targetScore) => {
          closeSheet();
          actions.setTargetScore(targetScore);
        }}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isOpen={sheet === 'abandon'}
        isDestructive
        title={t('matches.abandon.title')}
        message={t('matches.abandon.message')}
        confirmLabel={t('matches.abandon.confirm')}
        cancelLabel={t('matches.abandon.cancel')}
        onConfirm={actions.abandon}
        onClose={closeSheet}
      />
    </>
  );
}
