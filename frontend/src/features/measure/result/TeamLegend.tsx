import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import type { MatchContext } from '../routeParams';
import { TEAM_IDS, TEAM_STYLES } from '../scene/teamStyles';
import { Disc } from './Disc';

export function TeamLegend({ teamNames }: Pick<MatchContext, 'teamNames'>): ReactElement {
  const isNarrow = useIsNarrowFrame();
  return (
    <View className="flex-row gap-2">
      {TEAM_IDS.map((team) => (
        <View
          key={team}
          accessible
          className="flex-1 flex-row items-center gap-1.5 rounded-control bg-surface-muted p-1"
        >
          <Disc label={team} color={TEAM_STYLES[team].color} />
          <Text variant="captionStrong" numberOfLines={isNarrow ? 1 : 2} className="flex-1">
            {teamNames[team]}
          </Text>
        </View>
      ))}
    </View>
  );
}
