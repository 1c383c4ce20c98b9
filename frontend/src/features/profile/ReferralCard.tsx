import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Mascot } from '@/components/illustrations/Mascot';
import { Text } from '@/components/Text';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';

export function ReferralCard({ profile }: { profile: Schemas['Profile'] }): ReactElement {
  const { t } = useTranslation();
  const { share } = useServices();
  const showToast = useToast();
  const { referralUrl: url, referralCode: code } = profile;

  function shareReferralLink(): void {
    share
      .shareLink({ message: t('profile.referral.message', { url, code }) })
      .catch(() => showToast({ tone: 'error', message: t('errors.codes.unknown') }));
  }

  return (
    <Card variant="muted" className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <Mascot mood="delighted" size={56} />
        <View className="flex-1">
          <Text variant="subtitle" role="heading">
            {t('profile.referral.title')}
          </Text>
          <Text color="textMuted">{t('profile.referral.hint')}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 rounded-control border-2 border-dashed border-primary-border bg-surface px-3.5 py-2.5">
        <Text color="textMuted">{t('profile.referral.code')}</Text>
        <Text variant="largeStrong" selectable className="tracking-widest">
          {code}
        </Text>
      </View>
      <Button icon="share-2" label={t('profile.referral.share')} onPress={shareReferralLink} />
    </Card>
  );
}
