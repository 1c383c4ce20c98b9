import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import type { Player } from '@/api/types';
import { OfflineBanner } from '@/components/OfflineBanner';
import { QueryErrorState } from '@/components/QueryErrorState';
import { useBottomPaddingPt } from '@/components/Screen';
import { SkeletonList } from '@/components/SkeletonList';

import { PlayerCard } from './PlayerCard';

interface PlayerListProps {
  query: UseQueryResult<Player[]>;
  emptyState: ReactElement;
  renderAction?: (player: Player) => ReactNode;
}

export function PlayerList({ query, emptyState, renderAction }: PlayerListProps): ReactElement {
  const bottomPaddingPt = useBottomPaddingPt();
  const pendingState = query.isError ? <QueryErrorState query={query} /> : <SkeletonList rowCount={4} />;
  return (
    <>
      {query.data && (
        <View className="px-4">
          <OfflineBanner />
        </View>
      )}
      <FlatList
        data={query.data}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <PlayerCard player={item} action={renderAction?.(item)} />}
        ListEmptyComponent={query.data ? emptyState : pendingState}
        contentContainerStyle={{
          flexGrow: 1,
          gap: 8,
          paddingHorizontal: 16,
          paddingTop: 8,
          paddingBottom: bottomPaddingPt,
        }}
      />
    </>
  );
}
