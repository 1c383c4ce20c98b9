import type { Accelerometer } from './accelerometer/Accelerometer';
import type { Camera } from './camera/Camera';
import type { DatePicker } from './datePicker/DatePicker';
import type { Files } from './files/Files';
import type { ImageDecoder } from './imageDecoder/ImageDecoder';
import type { ImageRenderer } from './imageRenderer/ImageRenderer';
import type { LocationService } from './location/LocationService';
import type { MapTiles } from './mapTiles/MapTiles';
import type { ModelRuntime } from './modelRuntime/ModelRuntime';
import type { Network } from './network/Network';
import type { PhotoPicker } from './photoPicker/PhotoPicker';
import type { PushService } from './push/PushService';
import type { Share } from './share/Share';
import type { Transport } from './transport/Transport';

/** Everything that the app takes from its environment. The entry point supplies the implementations. */
export interface Services {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  network: Network;
  push: PushService;
  accelerometer: Accelerometer;
  camera: Camera;
  photoPicker: PhotoPicker;
  transport: Transport;
  imageDecoder: ImageDecoder;
  modelRuntime: ModelRuntime;
  location: LocationService;
  DatePicker: DatePicker;
  mapTiles: MapTiles;
  files: Files;
  imageRenderer: ImageRenderer;
  share: Share;
}
