import { fireEvent, render, screen } from '@testing-library/react-native';

import { HintedScrollView } from './HintedScrollView';
import { Text } from './Text';

it.each([
  { contentHeightPt: 200, offsetPt: 0, expectedHintCount: 0 },
  { contentHeightPt: 500, offsetPt: 0, expectedHintCount: 1 },
  { contentHeightPt: 500, offsetPt: 300, expectedHintCount: 0 },
])(
  'shows $expectedHintCount hint for contentHeightPt=$contentHeightPt and offsetPt=$offsetPt',
  ({ contentHeightPt, offsetPt, expectedHintCount }) => {
    render(
      <HintedScrollView contentContainerClassName="px-4">
        <Text>Row</Text>
      </HintedScrollView>,
    );
    const row = screen.getByText('Row');

    fireEvent(row, 'layout', { nativeEvent: { layout: { height: 200 } } });
    fireEvent(row, 'contentSizeChange', 320, contentHeightPt);
    fireEvent.scroll(row, { nativeEvent: { contentOffset: { y: offsetPt } } });

    expect(screen.queryAllByTestId('scroll-hint', { includeHiddenElements: true })).toHaveLength(
      expectedHintCount,
    );
  },
);
