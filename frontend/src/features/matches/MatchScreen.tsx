import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/SkeletonList';

type MatchScreenProps = StaticScreenProps<{
  gameId: string;
  matchId: string;
  measuredEnd?: { team: 'A' | 'B'; points: number; measurementId: string };
}>;

export function MatchScreen(_props: MatchScreenProps): ReactElement {
  return (
    <Screen>
      <SkeletonList />
    </Screen>
  );
}
