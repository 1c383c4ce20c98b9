import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api/matches';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Sheet } from '@/components/Sheet';
import { Stepper } from '@/components/Stepper';
import { Text } from '@/components/Text';

import { DEFAULT_TARGET_SCORE } from '../rules/scoring';

interface TargetScoreFormProps {
  match: Match;
  onSave: (targetScore: number) => void;
}

export function TargetScoreSheet({
  isOpen,
  onClose,
  ...formProps
}: TargetScoreFormProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet isOpen={isOpen} title={t('matches.target.title')} onClose={onClose}>
      <TargetScoreForm {...formProps} />
    </Sheet>
  );
}

function TargetScoreForm({ match, onSave }: TargetScoreFormProps): ReactElement {
  const { t } = useTranslation();
  const [targetScore, setTargetScore] = useState(match.targetScore);
  return (
    <View className="gap-4">
      <Card className="items-center gap-3 p-4">
        <Text color="textMuted" className="text-center">
          {t('matches.target.message')}
        </Text>
        <Stepper
          accessibilityLabel={t('matches.target.title')}
          value={targetScore}
          min={Math.max(...match.teams.map((team) => team.score)) + 1}
          max={DEFAULT_TARGET_SCORE}
          onChange={setTargetScore}
        />
      </Card>
      <Button label={t('common.save')} onPress={() => onSave(targetScore)} />
    </View>
  );
}
