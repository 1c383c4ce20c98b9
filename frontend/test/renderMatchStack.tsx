import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import { navigationRef } from '@/context/navigationRef';
import { useSession } from '@/context/SessionContext';
import { GameMatchesSection } from '@/features/matches/game/GameMatchesSection';
import { GameResultSummary } from '@/features/matches/game/GameResultSummary';
import { OpenMatchButton } from '@/features/matches/game/OpenMatchButton';
import { MatchScreen } from '@/features/matches/MatchScreen';
import { TeamsScreen } from '@/features/teams/TeamsScreen';

import { createProfile } from './factories';
import { createFakeServer, renderWithProviders, type RenderOptions } from './renderWithProviders';

const Stack = createNativeStackNavigator();

/** Renders Teams and Match above a stand-in for Game Detail. Every write hangs until a test handles it. */
export async function renderMatchStack(
  game: Schemas['GameDetail'],
  route?: { name: 'Teams' | 'Match'; params?: object },
  { profile = createProfile() }: Pick<RenderOptions, 'profile'> = {},
) {
  const server = createFakeServer({ games: [game] });
  const createPendingResponse = () => new Promise<never>(() => undefined);
  server.handle('post', '/matches', createPendingResponse);
  server.handle('post', '/matches/{matchId}/ends', createPendingResponse);
  server.handle('post', '/matches/{matchId}/abandon', createPendingResponse);
  server.handle('delete', '/matches/{matchId}/ends/{endId}', createPendingResponse);
  const onSession = jest.fn();

  function GameDetailStub() {
    onSession(useSession());
    return (
      <>
        <OpenMatchButton game={game} />
        <GameMatchesSection game={game} />
        <GameResultSummary game={game} />
      </>
    );
  }

  const view = renderWithProviders(
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="GameDetail" component={GameDetailStub} />
      <Stack.Screen name="Teams" component={TeamsScreen} />
      <Stack.Screen name="Match" component={MatchScreen} />
    </Stack.Navigator>,
    {},
    { profile, server },
  );
  await act(async () => route && navigationRef.navigate(route.name, { gameId: game.id, ...route.params }));
  return { ...view, profile, getSession: () => onSession.mock.lastCall[0] };
}
