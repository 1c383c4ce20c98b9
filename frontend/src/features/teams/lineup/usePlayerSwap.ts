import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { useRef, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, withSpring, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LIFT_SCALE, SPRING_CONFIG } from '@/constants/theme';

import type { Player } from '../PlayerSummary';

/** The vertical extent of a player's row, relative to the board. */
interface RowFrame {
  player: Player;
  topPt: number;
  heightPt: number;
}

export interface PlayerSwap {
  selectedPlayer: Player | null;
  /** The row that is lifted, until it has settled. */
  draggedRow: RowFrame | null;
  hoveredPlayerId: string | null;
  translationPt: SharedValue<number>;
  scale: SharedValue<number>;
  registerRow: (player: Player, view: View | null) => void;
  createDragGesture: (player: Player) => PanGesture;
  togglePlayer: (player: Player) => void;
  clearSelection: () => void;
}

/** Tracks both ways to swap two rows of the board `boardRef`: drag and drop, or one tap on each. */
export function usePlayerSwap(
  boardRef: RefObject<View | null>,
  onSwap: (first: Player, second: Player) => void,
): PlayerSwap {
  const [selectedPlayer, setSelectedPlayer] = useState<Player | null>(null);
  const [draggedRow, setDraggedRow] = useState<RowFrame | null>(null);
  const [hoveredPlayerId, setHoveredPlayerId] = useState<string | null>(null);
  const translationPt = useSharedValue(0);
  const scale = useSharedValue(1);
  const viewsRef = useRef(new Map<Player, View>());
  const framesRef = useRef<RowFrame[]>([]);
  const isDraggingRef = useRef(false);

  function registerRow(player: Player, view: View | null): void {
    if (view) viewsRef.current.set(player, view);
    else viewsRef.current.delete(player);
  }

  function commitSwap(first: Player, second: Player): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    onSwap(first, second);
  }

  function togglePlayer(player: Player): void {
    if (selectedPlayer && selectedPlayer !== player) commitSwap(selectedPlayer, player);
    setSelectedPlayer(selectedPlayer ? null : player);
  }

  function liftRow(draggedPlayer: Player): void {
    const board = boardRef.current;
    if (!board) return;
    void selectionAsync();
    framesRef.current = [];
    isDraggingRef.current = true;
    for (const [player, view] of viewsRef.current) {
      view.measureLayout(board, (_leftPt, topPt, _widthPt, heightPt) => {
        const frame = { player, topPt, heightPt };
        framesRef.current.push(frame);
        // The measurement can arrive after a very short drag has ended.
        if (player === draggedPlayer && isDraggingRef.current) setDraggedRow(frame);
      });
    }
    setSelectedPlayer(null);
    translationPt.set(0);
    scale.set(withSpring(LIFT_SCALE, SPRING_CONFIG));
  }

  /** Finds the row under the centre of the dragged row, with the offset that aligns the two. */
  function findDropTarget(player: Player, offsetPt: number): { player: Player; offsetPt: number } | null {
    const source = framesRef.current.find((frame) => frame.player === player);
    if (!source) return null;
    const centerPt = source.topPt + source.heightPt / 2 + offsetPt;
    const target = framesRef.current.find(
      ({ topPt, heightPt }) => centerPt >= topPt && centerPt < topPt + heightPt,
    );
    return target && target !== source
      ? { player: target.player, offsetPt: target.topPt - source.topPt }
      : null;
  }

  function moveRow(player: Player, offsetPt: number): void {
    translationPt.set(offsetPt);
    setHoveredPlayerId(findDropTarget(player, offsetPt)?.player.id ?? null);
  }

  function dropRow(player: Player, offsetPt: number): void {
    const target = findDropTarget(player, offsetPt);
    isDraggingRef.current = false;
    if (target) commitSwap(player, target.player);
    setHoveredPlayerId(null);
    scale.set(withSpring(1, SPRING_CONFIG));
    translationPt.set(
      withSpring(target?.offsetPt ?? 0, SPRING_CONFIG, (isFinished) => {
        if (isFinished) scheduleOnRN(setDraggedRow, null);
      }),
    );
  }

  function createDragGesture(player: Player): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .onStart(() => liftRow(player))
      .onUpdate(({ translationY }) => moveRow(player, translationY))
      .onEnd(({ translationY }, isSuccess) => dropRow(player, isSuccess ? translationY : 0));
  }

  return {
    selectedPlayer,
    draggedRow,
    hoveredPlayerId,
    translationPt,
    scale,
    registerRow,
    createDragGesture,
    togglePlayer,
    clearSelection: () => setSelectedPlayer(null),
  };
}
