import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Text } from '@/components/Text';

import { getLevelTotal, MAX_BALANCED_GAP, type Lineup } from '../draw/lineup';
import type { Player } from '../PlayerSummary';
import { LiftedRow } from './LiftedRow';
import { TeamCard } from './TeamCard';
import type { PlayerSwap } from './usePlayerSwap';

interface LineupBoardProps {
  ref: Ref<View>;
  lineup: Lineup<Player>;
  swap: PlayerSwap;
}

export function LineupBoard({ ref, lineup, swap }: LineupBoardProps): ReactElement {
  const { t } = useTranslation();
  const { pairings, waitingTeam, substitutes } = lineup;
  return (
    <View ref={ref} collapsable={false} className="gap-5">
      {pairings.map(([teamA, teamB], index) => (
        <View key={index} className="gap-2">
          {pairings.length > 1 && (
            <Text variant="subtitle" role="heading">
              {t('matches.numbered', { number: index + 1 })}
            </Text>
          )}
          <TeamCard side="A" title={t('matches.team', { side: 'A' })} players={teamA} swap={swap} />
          <BalanceBadge first={getLevelTotal(teamA)} second={getLevelTotal(teamB)} />
          <TeamCard side="B" title={t('matches.team', { side: 'B' })} players={teamB} swap={swap} />
        </View>
      ))}
      {waitingTeam.length > 0 && (
        <View className="gap-2">
          <TeamCard title={t('teams.waitingTeam')} players={waitingTeam} swap={swap} />
          <Text variant="caption" color="textMuted" className="px-1">
            {t('teams.waitingNotice')}
          </Text>
        </View>
      )}
      {substitutes.length > 0 && (
        <TeamCard
          title={t('teams.substitutes', { count: substitutes.length })}
          players={substitutes}
          isTotalHidden
          swap={swap}
        />
      )}
      <LiftedRow swap={swap} />
    </View>
  );
}

function BalanceBadge(totals: { first: number; second: number }): ReactElement {
  const { t } = useTranslation();
  const isBalanced = Math.abs(totals.first - totals.second) <= MAX_BALANCED_GAP;
  return (
    <View aria-live="polite" className="items-center">
      <Badge
        icon={isBalanced ? 'scale' : 'triangle-alert'}
        tone={isBalanced ? 'success' : 'warning'}
        label={t(isBalanced ? 'teams.balanced' : 'teams.unbalanced', totals)}
      />
    </View>
  );
}
