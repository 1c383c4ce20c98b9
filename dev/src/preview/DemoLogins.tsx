import type { ReactElement } from 'react';

import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';

// dev/server/demo_data.py creates these accounts.
const DEMO_PASSWORD = 'petanque13';
const DEMO_LOGINS = [
  { email: 'lea@example.org', description: 'organizer, with friends and an invitation' },
  { email: 'karim@example.org', description: 'player in Marseille' },
  { email: 'camille@example.org', description: 'player in Paris' },
  { email: 'wout@example.org', description: 'player in Brussels' },
];

export function DemoLogins(): ReactElement {
  return (
    <FormField label="Demo logins">
      {DEMO_LOGINS.map(({ email, description }) => (
        <Text key={email} variant="caption" color="textMuted">
          <Text variant="captionStrong" selectable>
            {email}
          </Text>{' '}
          {description}
        </Text>
      ))}
      <Text variant="caption" color="textMuted">
        Password:{' '}
        <Text variant="captionStrong" selectable>
          {DEMO_PASSWORD}
        </Text>
      </Text>
    </FormField>
  );
}
