import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { Schemas } from '@/api/types';
import { useErrorMessage } from '@/api/useErrorMessage';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { colors } from '@/constants/theme';
import { MapView } from '@/features/map/MapView';
import { useDescribeStart } from '@/features/schedule/useDescribeStart';
import type { Position } from '@/services/location/LocationService';

import { EmptyResultsActions, useEmptyResultsText, type FilterControls } from './EmptyResults';
import type { GameResults } from './useGameResults';

/** The map loads the soonest games up to this many pages. */
const MAX_PAGE_COUNT = 10;

interface GameMapProps extends FilterControls {
  center: Position;
  userPosition: Position | null;
  results: GameResults;
  selectedGameId: string | null;
  onSelectGame: (gameId: string | null) => void;
  renderGame: (game: Schemas['GameSummary']) => ReactElement;
}

export function GameMap({
  center,
  userPosition,
  results: { games, query },
  selectedGameId,
  onSelectGame,
  renderGame,
  ...controls
}: GameMapProps): ReactElement {
  const { t } = useTranslation();
  const describeStart = useDescribeStart();
  const getErrorMessage = useErrorMessage();
  const emptyText = useEmptyResultsText(controls.filters);
  const [overlayHeightPt, setOverlayHeightPt] = useState(0);

  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pageCount = data?.pages.length ?? 0;
  useEffect(() => {
    if (hasNextPage && !isFetching && !isError && pageCount < MAX_PAGE_COUNT) void fetchNextPage();
  }, [hasNextPage, isFetching, isError, pageCount, fetchNextPage]);

  const pins = useMemo(
    () =>
      games?.map((game) => {
        const start = describeStart(game);
        const { name, lat, lng } = game.field;
        return {
          id: game.id,
          lat,
          lng,
          label: start.pin,
          accessibilityLabel: `${name}, ${start.full}`,
          isDimmed: game.spotsLeft === 0,
        };
      }),
    [games, describeStart],
  );

  function renderOverlay(): ReactElement | null {
    if (!games && isError) {
      return (
        <Card className="gap-2 p-3">
          <Text variant="bodyStrong">{getErrorMessage(query.error)}</Text>
          <Button size="small" label={t('common.retry')} onPress={() => void query.refetch()} />
        </Card>
      );
    }
    if (!games) {
      return (
        <Card className="self-center p-3">
          <ActivityIndicator aria-label={t('common.loading')} color={colors.textMuted} />
        </Card>
      );
    }
    if (games.length === 0) {
      return (
        <Card className="gap-2 p-3">
          <Text variant="subtitle" role="heading" className="text-center">
            {emptyText.title}
          </Text>
          <EmptyResultsActions size="small" {...controls} />
        </Card>
      );
    }
    const selectedGame = games.find(({ id }) => id === selectedGameId);
    return selectedGame ? renderGame(selectedGame) : null;
  }

  const overlay = renderOverlay();
  return (
    <View className="flex-1 border-t-2 border-border">
      <MapView
        center={center}
        radiusKm={controls.filters.radiusKm}
        userPosition={userPosition}
        pins={pins}
        selectedPinId={selectedGameId}
        onSelectPin={onSelectGame}
        onClearSelection={() => onSelectGame(null)}
        bottomInsetPt={overlay ? overlayHeightPt : 0}
      />
      {overlay && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 bottom-0 px-4 pb-3"
          onLayout={({ nativeEvent }) => setOverlayHeightPt(nativeEvent.layout.height)}
        >
          {overlay}
        </View>
      )}
    </View>
  );
}
