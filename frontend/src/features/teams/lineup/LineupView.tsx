import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Text } from '@/components/Text';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import type { Lineup } from '../draw/lineup';
import { FormatPicker } from '../FormatPicker';
import type { Player } from '../PlayerSummary';
import type { TeamDraw } from '../useTeamDraw';
import { LineupBoard } from './LineupBoard';
import { usePlayerSwap } from './usePlayerSwap';

interface LineupViewProps {
  teamDraw: TeamDraw;
  lineup: Lineup<Player>;
  onStart: () => void;
}

/** The Teams screen after a draw. */
export function LineupView({ teamDraw, lineup, onStart }: LineupViewProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowFrame();
  const boardRef = useRef<View>(null);
  const swap = usePlayerSwap(boardRef, teamDraw.swap);
  const { pairings, substitutes } = lineup;

  function handleRedraw(): void {
    swap.clearSelection();
    teamDraw.draw();
  }

  const header = (
    <ScreenHeader title={t('teams.title')}>
      <Chip
        icon="users"
        label={`${teamDraw.presentPlayers.length}/${teamDraw.players.length}`}
        accessibilityLabel={t('teams.attendance.edit')}
        onPress={teamDraw.clearLineup}
      />
    </ScreenHeader>
  );
  const footer = swap.selectedPlayer ? (
    <Banner
      tone="primary"
      icon="arrow-up-down"
      message={t('teams.swap.selected', { name: swap.selectedPlayer.name })}
      action={{ label: t('common.cancel'), onPress: swap.clearSelection }}
    />
  ) : (
    <View className="flex-row flex-wrap items-center gap-2">
      {isNarrow ? (
        <IconButton icon="shuffle" accessibilityLabel={t('teams.redraw')} onPress={handleRedraw} />
      ) : (
        <Button
          variant="secondary"
          icon="shuffle"
          label={t('teams.redraw')}
          onPress={handleRedraw}
          className="grow"
        />
      )}
      <Button label={t('teams.start', { count: pairings.length })} onPress={onStart} className="grow-[3]" />
    </View>
  );

  return (
    <Screen header={header} footer={footer}>
      <View className="gap-2">
        <FormatPicker
          value={teamDraw.format}
          onChange={(format) => {
            swap.clearSelection();
            teamDraw.selectFormat(format);
          }}
        />
        {teamDraw.isLineupOutdated && (
          <Banner
            icon="users"
            message={t('teams.rosterChanged')}
            action={{ label: t('teams.drawAgain'), onPress: handleRedraw }}
          />
        )}
        {substitutes.length > 0 && (
          <Banner
            message={t('teams.substituteWarning', {
              count: substitutes.length,
              names: substitutes.map(({ name }) => name).join(t('teams.nameSeparator')),
            })}
          />
        )}
      </View>
      <LineupBoard ref={boardRef} lineup={lineup} swap={swap} />
      <Text variant="caption" color="textMuted" className="px-4 text-center">
        {t('teams.swap.hint')}
      </Text>
    </Screen>
  );
}
