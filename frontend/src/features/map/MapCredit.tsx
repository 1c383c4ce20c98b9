import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/Text';

export const CREDIT_HEIGHT_PT = 18;
const TEXT_STYLE = { fontSize: 10, lineHeight: 14 };

export function MapCredit({ bottomInsetPt }: { bottomInsetPt: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      className="pointer-events-none absolute right-4 mb-1 rounded-full bg-background/80 px-1.5"
      style={{ bottom: bottomInsetPt }}
    >
      <Text color="textMuted" allowFontScaling={false} style={TEXT_STYLE}>
        {t('map.credit')}
      </Text>
    </View>
  );
}
