import isEqual from 'lodash/isEqual';
import { useState } from 'react';

import { useServices } from '@/context/ServicesContext';

import type { Scene } from '../scene/types';
import { renderThumbnail } from '../share/renderThumbnail';
import { createRecord } from '../storage/measurementRecord';
import { insertMeasurement, writeRecord } from '../storage/measurementStore';
import { useDetector } from '../useDetector';
import type { MeasurementSource } from './loadSource';

export interface MeasurementSaver {
  /** The scene on screen is the stored one. */
  isSaved: boolean;
  /** The user changed the scene since it was detected or last saved. */
  hasUnsavedEdits: boolean;
  isSaving: boolean;
  /** Resolves to false when the measurement could not be stored. */
  saveMeasurement(): Promise<boolean>;
}

export function useSaveMeasurement(source: MeasurementSource, scene: Scene): MeasurementSaver {
  const { files, imageRenderer } = useServices();
  const detector = useDetector();
  const [storedScene, setStoredScene] = useState(source.isSaved ? source.scene : null);
  const [isSaving, setIsSaving] = useState(false);

  async function storeScene(): Promise<void> {
    const { photoUri, photoSize } = source;
    const record = createRecord(source, scene);
    if (storedScene || !photoUri) return writeRecord(record);
    const thumbnailBytes = await renderThumbnail({ detector, imageRenderer }, { photoUri, photoSize, scene });
    return insertMeasurement(files, record, { photoUri, thumbnailBytes });
  }

  async function saveMeasurement(): Promise<boolean> {
    setIsSaving(true);
    try {
      await storeScene();
      setStoredScene(scene);
      return true;
    } catch (error) {
      console.warn(`Failed to save measurement id=${source.id}`, error);
      return false;
    } finally {
      setIsSaving(false);
    }
  }

  const hasUnsavedEdits = !isEqual(scene, storedScene ?? source.scene);
  return { isSaved: storedScene !== null && !hasUnsavedEdits, hasUnsavedEdits, isSaving, saveMeasurement };
}
