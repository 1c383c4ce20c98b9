import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';

import type { MeasureResultParams } from '../routeParams';

export function ResultScreen(_props: StaticScreenProps<MeasureResultParams>): ReactElement {
  return <Screen />;
}
