import { useNavigation } from '@react-navigation/native';
import compact from 'lodash/compact';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';

import type { StoredEntry } from '../storage/storedEntries';
import { describeEntry } from './describeEntry';
import { Thumbnail } from './Thumbnail';

interface SavedRowProps {
  entry: StoredEntry;
  dateFormat: Intl.DateTimeFormat;
  onDelete: (id: string) => void;
}

export const SavedRow = memo(function SavedRow({ entry, dateFormat, onDelete }: SavedRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { title, color, summary, date, thumbnailPath } = describeEntry(t, dateFormat, entry);
  return (
    <View className="pb-2">
      <Card testID="saved-measurement" className="flex-row items-center">
        <Pressable
          role="button"
          aria-label={compact([title, summary, date]).join(', ')}
          onPress={() => navigation.navigate('MeasureResult', { measurementId: entry.id })}
          className="flex-1 flex-row items-center gap-3 py-2 pl-2 active:opacity-60"
        >
          <Thumbnail path={thumbnailPath} />
          <View className="flex-1">
            <Text variant="label" color={color}>
              {title}
            </Text>
            <Text variant="captionStrong">{summary}</Text>
            {date ? (
              <Text variant="caption" color="textMuted">
                {date}
              </Text>
            ) : null}
          </View>
        </Pressable>
        <IconButton
          variant="plain"
          icon="trash-2"
          accessibilityLabel={t('measure.saved.deleteLabel', { name: date ?? title })}
          onPress={() => onDelete(entry.id)}
        />
      </Card>
    </View>
  );
});
