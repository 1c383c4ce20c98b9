import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/SegmentedControl';

import { FORMATS, type Format } from './draw/lineup';

interface FormatPickerProps {
  value: Format;
  onChange: (format: Format) => void;
}

export function FormatPicker(props: FormatPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      {...props}
      canWrap
      accessibilityLabel={t('teams.format')}
      options={FORMATS.map((format) => ({ value: format, label: t(`teams.formats.${format}`) }))}
    />
  );
}
