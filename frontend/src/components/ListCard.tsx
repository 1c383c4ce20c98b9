import clsx from 'clsx';
import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';

/** A card that draws a separator between its children. */
export function ListCard({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card className="px-3.5 py-0.5">
      {rows.map((row, index) => (
        <View key={row.key} className={clsx(index > 0 && 'border-t border-border')}>
          {row}
        </View>
      ))}
    </Card>
  );
}
