import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/Button';
import { useIsNarrowFrame } from '@/hooks/useIsNarrowFrame';

import { TIEBREAKER_TARGET_SCORE } from '../rules/scoring';
import type { MatchActions } from '../useMatchActions';

interface NextMatchButtonsProps {
  /** Makes the tiebreaker the main button. */
  isSeriesTied: boolean;
  actions: MatchActions;
}

export function NextMatchButtons({ isSeriesTied, actions }: NextMatchButtonsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowFrame();
  const rematch: ButtonProps = {
    icon: 'repeat',
    label: t('matches.winner.rematch'),
    onPress: () => actions.replay('rematch'),
  };
  const tiebreaker: ButtonProps = {
    icon: 'swords',
    label: t('matches.winner.tiebreaker', { target: TIEBREAKER_TARGET_SCORE }),
    onPress: () => actions.replay('tiebreaker'),
  };
  return (
    <>
      <Button {...(isSeriesTied ? tiebreaker : rematch)} size={isNarrow ? 'small' : 'large'} />
      <View className="flex-row gap-2">
        <Button
          {...(isSeriesTied ? rematch : tiebreaker)}
          icon={undefined}
          variant="secondary"
          size="small"
          className="grow"
        />
        <Button
          variant="secondary"
          size="small"
          label={t('matches.winner.newDraw')}
          onPress={actions.openNewDraw}
          className="shrink grow"
        />
      </View>
    </>
  );
}
