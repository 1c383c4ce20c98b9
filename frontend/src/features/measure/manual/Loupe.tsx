import type { ReactElement } from 'react';
import { View } from 'react-native';

import { colors } from '@/constants/theme';

import type { Circle, PhotoSize } from '../geometry/types';
import { addOutline, type Mark } from '../overlay/buildMarks';
import { MarkLayer } from '../overlay/MarkLayer';
import { PhotoImage } from '../overlay/PhotoImage';

/** The circle's share of the loupe's diameter. The rest shows what lies outside its edge. */
const CIRCLE_RATIO = 0.64;
const CROSS_ARM_PT = 4;

interface LoupeProps {
  photoUri: string;
  photoSize: PhotoSize;
  circle: Circle;
  diameterPt: number;
}

function buildLoupeMarks(center: number): Mark[] {
  const stroke = { strokeColor: colors.primary, strokeWidth: 1.5 };
  const [start, end] = [center - CROSS_ARM_PT, center + CROSS_ARM_PT];
  const marks: Mark[] = [
    { kind: 'circle', x: center, y: center, r: center * CIRCLE_RATIO + 2, ...stroke },
    { kind: 'circle', x: center, y: center, r: center - 2.5, strokeColor: colors.surface, strokeWidth: 3 },
  ];
  const cross: Mark[] = [
    { kind: 'line', from: { x: start, y: center }, to: { x: end, y: center }, ...stroke },
    { kind: 'line', from: { x: center, y: start }, to: { x: center, y: end }, ...stroke },
  ];
  return [...marks.flatMap(addOutline), ...cross];
}

/** A magnified view of one circle and of the photo under it. */
export function Loupe({ photoUri, photoSize, circle, diameterPt }: LoupeProps): ReactElement {
  const center = diameterPt / 2;
  const scale = (center * CIRCLE_RATIO) / circle.r;
  const view = { scale, offsetX: center - circle.x * scale, offsetY: center - circle.y * scale };
  const size = { width: diameterPt, height: diameterPt };
  return (
    <View
      testID="loupe"
      aria-hidden
      className="overflow-hidden rounded-full bg-camera-background"
      style={size}
    >
      <PhotoImage uri={photoUri} photoSize={photoSize} view={view} />
      <MarkLayer marks={buildLoupeMarks(center)} size={size} />
    </View>
  );
}
