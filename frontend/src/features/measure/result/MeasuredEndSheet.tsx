import clsx from 'clsx';
import range from 'lodash/range';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { FormField } from '@/components/FormField';
import { Icon } from '@/components/Icon';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { MAX_END_POINTS } from '@/constants/rules';

import type { TeamPoints } from '../geometry/computeVerdict';
import type { TeamId } from '../geometry/types';
import type { MatchContext } from '../routeParams';
import { TEAM_IDS, TEAM_STYLES } from '../scene/teamStyles';
import { Disc } from './Disc';
import type { MeasurementSaver } from './useSaveMeasurement';

const POINT_OPTIONS = range(1, MAX_END_POINTS + 1).map((value) => ({ value, label: String(value) }));

export interface EndScore {
  team: TeamId;
  points: number;
}

interface MeasuredEndSheetProps {
  teamNames: MatchContext['teamNames'];
  measuredPoints: TeamPoints | null;
  saver: MeasurementSaver;
  onSubmit: (score: EndScore) => void;
  onClose: () => void;
}

export function MeasuredEndSheet({
  teamNames,
  measuredPoints,
  saver,
  onSubmit,
  onClose,
}: MeasuredEndSheetProps): ReactElement {
  const { t } = useTranslation();
  const [team, setTeam] = useState(measuredPoints?.team ?? null);
  const [points, setPoints] = useState(Math.min(measuredPoints?.count ?? 1, MAX_END_POINTS));
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function submitEnd(): Promise<void> {
    if (!team) return;
    // A full disk must not stop the match: the second press adds the end even if the save fails again.
    if ((await saver.saveMeasurement()) || hasSaveFailed) onSubmit({ team, points });
    else setHasSaveFailed(true);
  }

  return (
    <Sheet isOpen title={t('measure.end.title')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('measure.end.title')} className="gap-2">
        {TEAM_IDS.map((teamId) => (
          <Pressable
            key={teamId}
            role="radio"
            aria-label={t('measure.end.team', { team: teamId, names: teamNames[teamId] })}
            aria-checked={teamId === team}
            onPress={() => setTeam(teamId)}
            className={clsx(
              'min-h-14 flex-row items-center gap-3 rounded-control border-2 px-3 py-1.5 active:opacity-60',
              teamId === team ? 'border-primary-border bg-primary-muted' : 'border-border bg-surface',
            )}
          >
            <Disc label={teamId} color={TEAM_STYLES[teamId].color} />
            <Text variant="largeStrong" className="flex-1">
              {teamNames[teamId]}
            </Text>
            {teamId === team && <Icon name="check" />}
          </Pressable>
        ))}
      </View>
      <FormField label={t('measure.end.points')}>
        <SegmentedControl
          accessibilityLabel={t('measure.end.points')}
          options={POINT_OPTIONS}
          value={points}
          onChange={setPoints}
        />
      </FormField>
      {hasSaveFailed && <Banner message={t('measure.end.saveFailed')} />}
      <Button
        label={team ? t('measure.end.confirm', { count: points, team }) : t('measure.end.chooseTeam')}
        isDisabled={!team}
        isLoading={saver.isSaving}
        onPress={submitEnd}
      />
    </Sheet>
  );
}
