import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Field } from '@/api/types';
import type { IconName } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import type { Position } from '@/services/location/LocationService';

import { describeField } from './describeField';

interface FieldRowProps {
  field: Field;
  origin: Position | null;
  icon?: IconName;
  trailing?: ReactNode;
  onPress: (field: Field) => void;
}

export function FieldRow({
  field,
  origin,
  icon = 'map-pin',
  trailing,
  onPress,
}: FieldRowProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <ListRow
      icon={icon}
      title={field.name}
      subtitle={describeField(field, origin, i18n.language)}
      trailing={trailing}
      onPress={() => onPress(field)}
    />
  );
}
