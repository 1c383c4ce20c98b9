import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Match } from '@/api/matches';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Mascot } from '@/components/illustrations/Mascot';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { EndHistory } from './EndHistory';

interface EndsSectionProps {
  match: Match;
  /** Omitted when the viewer cannot undo. */
  onUndo?: () => void;
}

export function EndsSection({ match, onUndo }: EndsSectionProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowFrame();
  if (match.ends.length === 0) {
    return (
      <Card className="flex-row items-center gap-3.5 p-4">
        {!isNarrow && <Mascot size={64} />}
        <View className="flex-1 gap-0.5">
          <Text variant="subtitle">{t('matches.ends.emptyTitle')}</Text>
          <Text color="textMuted">
            {t(onUndo ? 'matches.ends.emptyScorer' : 'matches.ends.emptyWatcher')}
          </Text>
        </View>
      </Card>
    );
  }
  const undoButton = onUndo && (
    <Button
      variant="secondary"
      size="small"
      icon={isNarrow ? undefined : 'undo-2'}
      label={t('matches.ends.undo')}
      onPress={onUndo}
    />
  );
  return (
    <Section title={t('matches.ends.title')} trailing={undoButton}>
      <EndHistory match={match} />
    </Section>
  );
}
