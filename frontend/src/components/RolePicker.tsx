import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ROLES, type Role } from '@/constants/players';

import { FormField } from './FormField';
import { SegmentedControl } from './SegmentedControl';

interface RolePickerProps {
  value: Role | null;
  onChange: (role: Role) => void;
}

export function RolePicker({ value, onChange }: RolePickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormField label={t('common.role')}>
      <SegmentedControl
        accessibilityLabel={t('common.role')}
        options={ROLES.map((role) => ({ value: role, label: t(`common.shortRoles.${role}`) }))}
        value={value}
        onChange={onChange}
      />
    </FormField>
  );
}
