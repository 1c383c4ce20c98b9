import type { Files } from './files/Files';
import type { DatePicker } from './datePicker/DatePicker';
import type { LocationService } from './location/LocationService';
import type { MapTiles } from './mapTiles/MapTiles';
import type { Network } from './network/Network';
import type { Share } from './share/Share';

/** Everything that the app takes from its environment. The entry point supplies the implementations. */
export interface Services {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  network: Network;
  location: LocationService;
  DatePicker: DatePicker;
  mapTiles: MapTiles;
  files: Files;
  share: Share;
}
