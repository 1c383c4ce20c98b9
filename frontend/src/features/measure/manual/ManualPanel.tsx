import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useToast } from '@/context/ToastContext';

import { MAX_BOULE_COUNT } from '../geometry/constants';
import type { TeamId } from '../geometry/types';
import { Panel } from '../result/Panel';
import { TeamToggle } from '../result/TeamToggle';
import { describeCircle, describeVerdict } from '../scene/describeResult';
import { findMeasuredBoule, type SceneResult } from '../scene/measureScene';
import { NudgeButtons } from './NudgeButtons';
import { ToolButton } from './ToolButton';
import type { ManualMode } from './useManualMode';

interface ManualPanelProps {
  manualMode: ManualMode;
  result: SceneResult | null;
  onAssignTeam: (bouleIndex: number, team: TeamId | null) => void;
  onDone: () => void;
}

/** Its height must not depend on the selection: a resized stage would move the circle under the finger. */
export function ManualPanel({ manualMode, result, onAssignTeam, onDone }: ManualPanelProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { selectedId, tool } = manualMode;
  const boule = findMeasuredBoule(result, selectedId);
  const headline = result ? describeVerdict(t, result).headline : t('measure.manual.incomplete');

  function handleAddBoule(): void {
    if (manualMode.canAddBoule) manualMode.toggleTool('boule');
    else showToast({ tone: 'error', message: t('measure.manual.tooManyBoules', { max: MAX_BOULE_COUNT }) });
  }

  return (
    <Panel>
      <View className="gap-2 px-4 pt-3">
        <View className="flex-row items-center gap-2">
          <View className="flex-1">
            <Text variant="subtitle" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {selectedId === null ? headline : describeCircle(t, result, selectedId)}
            </Text>
            <Text color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {selectedId === null ? t('measure.manual.hint') : headline}
            </Text>
          </View>
          {boule && <TeamToggle boule={boule} onChange={(team) => onAssignTeam(boule.index, team)} />}
        </View>
        <NudgeButtons isDisabled={selectedId === null} onNudge={manualMode.nudgeSelection} />
        <View className="flex-row gap-2">
          <ToolButton
            label={t('measure.manual.addBoule')}
            icon="circle-plus"
            isActive={tool === 'boule'}
            onPress={handleAddBoule}
          />
          <ToolButton
            label={t('measure.manual.markJack')}
            icon="locate-fixed"
            isActive={tool === 'jack'}
            onPress={() => manualMode.toggleTool('jack')}
          />
          <ToolButton
            label={t('measure.manual.remove')}
            icon="trash-2"
            isDisabled={selectedId === null}
            onPress={manualMode.removeSelection}
          />
        </View>
        <Button label={t('common.done')} isDisabled={!result} onPress={onDone} />
      </View>
    </Panel>
  );
}
