import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SkeletonList } from '@/components/SkeletonList';
import { MAX_PHOTO_MEGAPIXELS } from '@/services/imageDecoder/ImageDecoder';

import type { MeasureResultParams } from '../routeParams';
import { AnalysingView } from './AnalysingView';
import { MeasurementEditor } from './MeasurementEditor';
import { useMeasurementSource } from './useMeasurementSource';

function ResultContent({ params }: { params: MeasureResultParams }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const state = useMeasurementSource(params);
  const isCapture = 'capture' in params;

  if (state.status === 'ready') {
    return (
      <MeasurementEditor source={state.source} matchContext={isCapture ? params.matchContext : undefined} />
    );
  }
  if (state.status === 'loading' && isCapture) return <AnalysingView photoUri={params.capture.photoUri} />;
  return (
    <Screen header={<ScreenHeader title={t('measure.title')} />}>
      {state.status === 'loading' ? (
        <SkeletonList />
      ) : (
        <EmptyState
          mood="sad"
          title={t(`measure.errors.${state.code}.title`)}
          message={t(`measure.errors.${state.code}.message`, { megapixels: MAX_PHOTO_MEGAPIXELS })}
        >
          <Button
            label={t(isCapture ? 'measure.retake' : 'common.close')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

export function ResultScreen({ route: { params } }: StaticScreenProps<MeasureResultParams>): ReactElement {
  // Navigating to the focused route replaces its params, and the edits belong to one photo.
  const key = 'capture' in params ? params.capture.photoUri : params.measurementId;
  return <ResultContent key={key} params={params} />;
}
