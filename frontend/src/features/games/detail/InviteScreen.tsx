import { StackActions, useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';

import { storeGame, useGameByInviteToken } from '@/api/games';

import { GameFallback } from './GameFallback';

/** Resolves an invite link, then replaces itself with that game's detail. */
export function InviteScreen({ route }: StaticScreenProps<{ inviteToken: string }>): ReactElement {
  const { inviteToken } = route.params;
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const queryClient = useQueryClient();
  const query = useGameByInviteToken(inviteToken);
  const game = query.data;

  useEffect(() => {
    if (!game || !isFocused) return;
    storeGame(queryClient, game);
    navigation.dispatch(StackActions.replace('GameDetail', { gameId: game.id, inviteToken }));
  }, [game, isFocused, inviteToken, navigation, queryClient]);

  return <GameFallback query={query} />;
}
