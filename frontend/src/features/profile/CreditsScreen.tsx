import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { ListCard } from '@/components/ListCard';
import { ListRow } from '@/components/ListRow';
import { MascotNote } from '@/components/MascotNote';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Section } from '@/components/Section';
import { useToast } from '@/context/ToastContext';

const CREDITS = {
  data: [
    { key: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
    { key: 'geoNames', url: 'https://www.geonames.org' },
    { key: 'insee', url: 'https://www.insee.fr' },
    { key: 'frenchZipCode', url: 'https://github.com/Stanislas-Poisson/French-zip-code' },
    { key: 'gshhg', url: 'https://www.soest.hawaii.edu/pwessel/gshhg/' },
    { key: 'naturalEarth', url: 'https://www.naturalearthdata.com' },
    { key: 'nasa', url: 'https://doi.org/10.5067/MODIS/MCD12C1.006' },
  ],
  design: [
    { key: 'fonts', url: 'https://openfontlicense.org' },
    { key: 'icons', url: 'https://lucide.dev/license' },
  ],
} as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();

  function openUrl(url: string): void {
    Linking.openURL(url).catch(() => showToast({ tone: 'error', message: t('errors.codes.unknown') }));
  }

  return (
    <Screen header={<ScreenHeader title={t('profile.credits.title')} />}>
      <MascotNote mood="delighted" message={t('profile.credits.intro')} />
      {(['data', 'design'] as const).map((group) => (
        <Section key={group} title={t(`profile.credits.${group}`)}>
          <ListCard>
            {CREDITS[group].map(({ key, url }) => (
              <ListRow
                key={key}
                title={t(`profile.credits.sources.${key}.title`)}
                subtitle={t(`profile.credits.sources.${key}.text`)}
                onPress={() => openUrl(url)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
    </Screen>
  );
}
