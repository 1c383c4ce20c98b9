import type { ReactElement } from 'react';
import Svg, { Circle, Line } from 'react-native-svg';

import { DASH_GAP_RATIO } from '@/services/imageRenderer/ImageRenderer';
import type { Size } from '@/utils/geometry';

import type { Mark } from './buildMarks';

function MarkShape({ mark }: { mark: Mark }): ReactElement {
  const stroke = { stroke: mark.strokeColor, strokeWidth: mark.strokeWidth, strokeLinecap: 'round' } as const;
  if (mark.kind === 'line') {
    return <Line x1={mark.from.x} y1={mark.from.y} x2={mark.to.x} y2={mark.to.y} {...stroke} />;
  }
  const dashArray = mark.dashLength ? [mark.dashLength, DASH_GAP_RATIO * mark.dashLength] : undefined;
  return (
    <Circle
      cx={mark.x}
      cy={mark.y}
      r={mark.r}
      fill={mark.fillColor ?? 'none'}
      strokeDasharray={dashArray}
      {...stroke}
    />
  );
}

export function MarkLayer({ marks, size }: { marks: readonly Mark[]; size: Size }): ReactElement {
  return (
    <Svg width={size.width} height={size.height} style={{ position: 'absolute' }}>
      {marks.map((mark, index) => (
        <MarkShape key={index} mark={mark} />
      ))}
    </Svg>
  );
}
