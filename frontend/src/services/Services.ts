import type { MapTiles } from './mapTiles/MapTiles';
import type { Network } from './network/Network';

/** Everything that the app takes from its environment. The entry point supplies the implementations. */
export interface Services {
  /** Base URL of the server, without a trailing slash. */
  apiUrl: string;
  network: Network;
  mapTiles: MapTiles;
}
