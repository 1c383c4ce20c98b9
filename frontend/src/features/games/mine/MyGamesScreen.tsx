import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useMyGames } from '@/api/games';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { OfflineBanner } from '@/components/OfflineBanner';
import { Screen } from '@/components/Screen';
import { BackButton, ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SignedOutScreen } from '@/components/SignedOutScreen';
import { useSession } from '@/context/SessionContext';

import { PagedList } from '../PagedList';
import { MyGameCard } from './MyGameCard';

const PERIODS = ['upcoming', 'past'] as const;

export function MyGamesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const [period, setPeriod] = useState<Schemas['GamePeriod']>('upcoming');
  const query = useMyGames(period);

  if (!isSignedIn) {
    return (
      <SignedOutScreen
        title={t('games.mine.title')}
        message={t('games.mine.emptyMessage.upcoming')}
        leading={<BackButton />}
      />
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('games.mine.title')} />} isScrollable={false}>
      <View className="gap-3 px-4 pb-3 pt-1">
        <SegmentedControl
          accessibilityLabel={t('games.mine.period')}
          options={PERIODS.map((value) => ({ value, label: t(`games.mine.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {query.data && <OfflineBanner />}
      </View>
      <PagedList
        key={period}
        query={query}
        items={query.data}
        renderItem={(game) => <MyGameCard game={game} />}
        emptyState={
          <EmptyState
            title={t(`games.mine.emptyTitle.${period}`)}
            message={t(`games.mine.emptyMessage.${period}`)}
          >
            <Button
              label={t('games.mine.find')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Games' }, { pop: true })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
}
