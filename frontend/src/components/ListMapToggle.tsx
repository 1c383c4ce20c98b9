import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from './SegmentedControl';

export type ViewMode = 'list' | 'map';

interface ListMapToggleProps {
  value: ViewMode;
  onChange: (value: ViewMode) => void;
}

export function ListMapToggle({ value, onChange }: ListMapToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      isIconOnly
      accessibilityLabel={t('common.view.label')}
      options={[
        { value: 'list', label: t('common.view.list'), icon: 'list' },
        { value: 'map', label: t('common.view.map'), icon: 'map' },
      ]}
      value={value}
      onChange={onChange}
    />
  );
}
