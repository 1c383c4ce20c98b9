import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { SkeletonList } from '@/components/SkeletonList';

export function TeamsScreen(_props: StaticScreenProps<{ gameId: string }>): ReactElement {
  return (
    <Screen>
      <SkeletonList />
    </Screen>
  );
}
