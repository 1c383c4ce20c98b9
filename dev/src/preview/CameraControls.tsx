import clsx from 'clsx';
import type { ChangeEvent, ReactElement } from 'react';
import { Image, Pressable, View } from 'react-native';

import { FormField } from '@/components/FormField';
import { Text } from '@/components/Text';
import { computeTiltDegrees } from '@/features/spirit-level/reading/vector';

import { usePreviewSettings } from '../previewSettings';
import { SAMPLE_PHOTOS } from '../samplePhotos';
import { SettingChoice } from './SettingChoice';

function selectPhoto(photo: string): void {
  usePreviewSettings.setState({ photo, tilt: null });
}

// A data URI, unlike an object URL, survives the app's deletion of its temporary photo.
function selectPhotoFromDisk({ target }: ChangeEvent<HTMLInputElement>): void {
  const file = target.files?.[0];
  if (!file) return;
  const reader = new FileReader();
  reader.onload = () => selectPhoto(String(reader.result));
  reader.readAsDataURL(file);
}

export function CameraControls(): ReactElement {
  const photo = usePreviewSettings((settings) => settings.photo);
  return (
    <>
      <FormField label="Photo in front of the camera">
        <View role="radiogroup" aria-label="Sample photos" className="flex-row gap-1.5">
          {SAMPLE_PHOTOS.map(({ file, uri, description, gravity }) => (
            <Pressable
              key={file}
              role="radio"
              aria-label={description}
              aria-checked={file === photo}
              onPress={() => selectPhoto(file)}
              className={clsx(
                'flex-1 overflow-hidden rounded-small border-2 active:opacity-60',
                file === photo ? 'border-primary-border bg-primary' : 'border-border',
              )}
            >
              <Image source={{ uri }} style={{ height: 76 }} />
              <Text variant="captionStrong" className="text-center">
                {computeTiltDegrees(gravity).toFixed(0)}°
              </Text>
            </Pressable>
          ))}
        </View>
      </FormField>
      <FormField label="Photo from disk" hint="It has no pose, so its result is approximate.">
        <input type="file" accept="image/*" aria-label="Photo from disk" onChange={selectPhotoFromDisk} />
      </FormField>
      <SettingChoice
        label="Camera permission"
        settingKey="cameraPermission"
        options={{ 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied', Blocked: 'blocked' }}
      />
      <SettingChoice
        label="Camera"
        settingKey="cameraCondition"
        options={{ Working: 'working', None: 'missing', Fails: 'captureFails', Hangs: 'captureHangs' }}
      />
    </>
  );
}
