import type { ReactElement } from 'react';

import { useIsOffline } from '@/api/useIsOffline';
import { ListRow } from '@/components/ListRow';
import { Switch } from '@/components/Switch';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A setting that the server stores, so it cannot change offline. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps): ReactElement {
  const isOffline = useIsOffline();
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch accessibilityLabel={title} value={value} isDisabled={isOffline} onChange={onChange} />
      }
    />
  );
}
