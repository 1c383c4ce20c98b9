import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';

import { AttendanceList } from './AttendanceList';
import { getMinPlayerCount } from './draw/lineup';
import { FormatPicker } from './FormatPicker';
import type { TeamDraw } from './useTeamDraw';

/** The Teams screen before a draw. */
export function AttendanceView({ teamDraw }: { teamDraw: TeamDraw }): ReactElement {
  const { t } = useTranslation();
  const { players, presentPlayers, format, canDraw } = teamDraw;
  const counts = { required: getMinPlayerCount(format), present: presentPlayers.length };
  const footer = (
    <>
      {!canDraw && <Banner icon="users" message={t(`teams.tooFewPlayers.${format}`, counts)} />}
      <Button icon="shuffle" label={t('teams.drawTeams')} isDisabled={!canDraw} onPress={teamDraw.draw} />
    </>
  );
  return (
    <Screen header={<ScreenHeader title={t('teams.title')} />} footer={footer}>
      <FormatPicker value={format} onChange={teamDraw.selectFormat} />
      <AttendanceList players={players} presentPlayers={presentPlayers} onToggle={teamDraw.togglePresence} />
    </Screen>
  );
}
