import clsx from 'clsx';
import noop from 'lodash/noop';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Icon } from '@/components/Icon';

import { PlayerSummary, usePlayerLabel, type Player } from '../PlayerSummary';
import type { PlayerSwap } from './usePlayerSwap';

const LONG_PRESS_MS = 220;

/** A player's row. Its grip drags at once; the rest drags after a long press, so that the list still scrolls. */
export function SwappableRow({ player, swap }: { player: Player; swap: PlayerSwap }): ReactElement {
  const { t } = useTranslation();
  const label = usePlayerLabel(player);
  const isSelected = swap.selectedPlayer === player;
  const isHighlighted = isSelected || swap.hoveredPlayerId === player.id;
  return (
    <View
      ref={(view) => swap.registerRow(player, view)}
      collapsable={false}
      className={clsx(
        'flex-row',
        isHighlighted && 'bg-primary-muted',
        swap.draggedRow?.player === player && 'opacity-0',
      )}
    >
      <GestureDetector
        gesture={swap.createDragGesture(player).activateAfterLongPress(LONG_PRESS_MS)}
        touchAction="pan-y"
      >
        <View collapsable={false} className="flex-1">
          <Pressable
            role="checkbox"
            aria-label={label}
            aria-checked={isSelected}
            accessibilityHint={t('teams.swap.hint')}
            onPress={() => swap.togglePlayer(player)}
            // A long press starts the drag; handling it keeps onPress from firing on release.
            delayLongPress={LONG_PRESS_MS}
            onLongPress={noop}
            className="flex-row pl-3 active:opacity-60"
          >
            <PlayerSummary player={player} />
          </Pressable>
        </View>
      </GestureDetector>
      <GestureDetector gesture={swap.createDragGesture(player).minDistance(0)}>
        <View collapsable={false} testID={`grip-${player.name}`} className="w-11 items-center justify-center">
          <Icon name={isHighlighted ? 'arrow-up-down' : 'grip-vertical'} color="textMuted" />
        </View>
      </GestureDetector>
    </View>
  );
}
