import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HintedScrollView } from '@/components/HintedScrollView';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';

import type { PhotoSize, TeamId } from '../geometry/types';
import { Loupe } from '../manual/Loupe';
import type { MatchContext } from '../routeParams';
import { describeCaveats, describeVerdict } from '../scene/describeResult';
import { getCircle } from '../scene/editScene';
import type { SceneResult } from '../scene/measureScene';
import type { CircleId, Scene } from '../scene/types';
import { BouleRow } from './BouleRow';
import { Panel } from './Panel';
import { TeamLegend } from './TeamLegend';
import { usePanelHeightPt } from './usePanelHeightPt';
import { VerdictSummary } from './VerdictSummary';

const CHECK_LOUPE_DIAMETER_PT = 96;

interface ResultPanelProps extends PropsWithChildren {
  scene: Scene;
  result: SceneResult;
  photoUri: string | null;
  photoSize: PhotoSize;
  teamNames?: MatchContext['teamNames'];
  focusedId: CircleId | null;
  onToggleFocus: (id: CircleId) => void;
  onAssignTeam: (bouleIndex: number, team: TeamId | null) => void;
}

/** The verdict and the ranked list. `children` are the buttons pinned under them. */
export function ResultPanel(props: ResultPanelProps): ReactElement {
  const { scene, result, photoUri, photoSize, teamNames, focusedId, onToggleFocus, onAssignTeam, children } =
    props;
  const { t } = useTranslation();
  const heightPt = usePanelHeightPt(result.boules.length);
  const caveats = [...(photoUri ? [] : [t('measure.photoLost')]), ...describeCaveats(t, result)].join(' ');
  const circleToCheck = result.circleToCheck === null ? null : getCircle(scene, result.circleToCheck);
  const loupe =
    circleToCheck && photoUri ? (
      <Loupe
        photoUri={photoUri}
        photoSize={photoSize}
        circle={circleToCheck}
        diameterPt={CHECK_LOUPE_DIAMETER_PT}
      />
    ) : undefined;

  return (
    <Panel heightPt={heightPt}>
      <View className="px-4 pb-1 pt-3.5">
        <VerdictSummary {...describeVerdict(t, result)} leading={loupe} />
      </View>
      <HintedScrollView contentContainerClassName="gap-1.5 px-4 pb-1">
        {caveats ? (
          <View className="flex-row items-center gap-2 rounded-small bg-warning-muted px-2.5 py-1">
            <Icon name="info" size={16} color="warning" />
            <Text variant="captionStrong" color="warning" className="flex-1">
              {caveats}
            </Text>
          </View>
        ) : null}
        {teamNames && <TeamLegend teamNames={teamNames} />}
        <View role="list">
          {result.boules.map((boule) => (
            <BouleRow
              key={boule.index}
              boule={boule}
              isFocused={boule.index === focusedId}
              onToggleFocus={() => onToggleFocus(boule.index)}
              onAssignTeam={(team) => onAssignTeam(boule.index, team)}
            />
          ))}
        </View>
      </HintedScrollView>
      <View className="flex-row gap-2 border-t-2 border-border px-4 pt-2.5">{children}</View>
    </Panel>
  );
}
