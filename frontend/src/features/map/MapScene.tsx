import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { Banner } from '@/components/Banner';
import type { Point, Size } from '@/utils/geometry';

import { BaseMap } from './BaseMap';
import { containsPoint } from './bounds';
import { computeRenderBounds, fitCameraToPoints, zoomCamera } from './camera';
import { ClusterChooser } from './ClusterChooser';
import { computeMarkerFootprint, computePinFootprint } from './footprints';
import { CameraProvider } from './MapAnchor';
import { MapControls } from './MapControls';
import { MapCredit } from './MapCredit';
import { MarkerView } from './MarkerView';
import { PinView } from './PinView';
import { projectCoordinates } from './projection';
import type { MapViewProps } from './types';
import { useCameraFraming } from './useCameraFraming';
import { useClusterLayer } from './useClusterLayer';
import { useMapGestures } from './useMapGestures';
import { UserDot } from './UserDot';
import { useTiles } from './useTiles';

const NO_ITEMS = [] as const;

export function MapScene({
  center,
  radiusKm,
  userPosition,
  pins = NO_ITEMS,
  selectedPinId,
  onSelectPin,
  markers = NO_ITEMS,
  selectedMarkerId,
  onSelectMarker,
  onClearSelection,
  bottomInsetPt = 0,
  viewport,
}: MapViewProps & { viewport: Size }): ReactElement {
  const { t } = useTranslation();
  const selection =
    pins.find((pin) => pin.id === selectedPinId) ?? markers.find((marker) => marker.id === selectedMarkerId);
  const { camera, layoutCamera, moveCamera, recenterCamera } = useCameraFraming({
    center,
    radiusKm,
    selection,
    viewport,
    bottomInsetPt,
  });
  const { zoom } = layoutCamera;
  const cameraContext = useMemo(() => ({ camera, viewport }), [camera, viewport]);
  const bounds = useMemo(() => computeRenderBounds(layoutCamera, viewport), [layoutCamera, viewport]);
  const { tiles, error, retryLoad } = useTiles(bounds, zoom);

  function zoomToPoints(points: Point[]): void {
    moveCamera(fitCameraToPoints(points, camera.get().zoom + 1, viewport, bottomInsetPt));
  }

  function zoomByButton(zoomDelta: number): void {
    const focus = { x: viewport.width / 2, y: (viewport.height - bottomInsetPt) / 2 };
    moveCamera(zoomCamera(camera.get(), zoomDelta, focus, viewport));
  }

  const pinLayer = useClusterLayer({
    items: pins,
    zoom,
    computeFootprint: computePinFootprint,
    selectedId: selectedPinId,
    onSelect: onSelectPin,
    onZoomToPoints: zoomToPoints,
  });
  const markerLayer = useClusterLayer({
    items: markers,
    zoom,
    computeFootprint: computeMarkerFootprint,
    selectedId: selectedMarkerId,
    onSelect: onSelectMarker,
    onZoomToPoints: zoomToPoints,
  });

  function closeChoosers(): void {
    pinLayer.closeChooser();
    markerLayer.closeChooser();
  }

  const { dragGesture, tapGesture } = useMapGestures(camera, viewport, () => {
    closeChoosers();
    onClearSelection?.();
  });

  const userPoint = useMemo(() => userPosition && projectCoordinates(userPosition), [userPosition]);

  return (
    <CameraProvider value={cameraContext}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false} className="flex-1">
          <GestureDetector gesture={tapGesture}>
            <View collapsable={false} aria-hidden className="flex-1">
              <BaseMap
                tiles={tiles}
                bounds={bounds}
                zoom={zoom}
                viewport={viewport}
                bottomInsetPt={bottomInsetPt}
                center={center}
                radiusKm={radiusKm}
                userPoint={userPoint}
                pinClusters={pinLayer.clusters}
                markerClusters={markerLayer.clusters}
              />
            </View>
          </GestureDetector>
          {userPoint && containsPoint(bounds, userPoint) && <UserDot position={userPoint} />}
          {markerLayer.clusters
            .filter((cluster) => containsPoint(bounds, cluster.position))
            .map((cluster) => (
              <MarkerView
                key={cluster.seed.id}
                cluster={cluster}
                isSelected={cluster.seed.id === selectedMarkerId}
                onPress={() => {
                  closeChoosers();
                  markerLayer.pressCluster(cluster);
                }}
              />
            ))}
          {pinLayer.clusters
            .filter((cluster) => containsPoint(bounds, cluster.position))
            .map((cluster) => (
              <PinView
                key={cluster.seed.id}
                cluster={cluster}
                isSelected={cluster.seed.id === selectedPinId}
                onPress={() => {
                  closeChoosers();
                  pinLayer.pressCluster(cluster);
                }}
              />
            ))}
        </View>
      </GestureDetector>
      <MapCredit bottomInsetPt={bottomInsetPt} />
      <MapControls zoom={zoom} onZoom={zoomByButton} onRecenter={recenterCamera} />
      <View pointerEvents="box-none" className="absolute left-3 right-16 top-2 gap-2">
        {pinLayer.chooserItems.length > 1 && (
          <ClusterChooser
            items={pinLayer.chooserItems}
            selectedId={selectedPinId}
            onSelect={onSelectPin}
            onClose={closeChoosers}
          />
        )}
        {markerLayer.chooserItems.length > 1 && (
          <ClusterChooser
            items={markerLayer.chooserItems}
            selectedId={selectedMarkerId}
            onSelect={onSelectMarker}
            onClose={closeChoosers}
          />
        )}
        {error && (
          <Banner message={t('map.loadError')} action={{ label: t('common.retry'), onPress: retryLoad }} />
        )}
      </View>
    </CameraProvider>
  );
}
