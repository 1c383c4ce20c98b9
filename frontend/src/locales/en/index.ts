import { auth } from './auth';
import { camera } from './camera';
import { common } from './common';
import { courts } from './courts';
import { errors } from './errors';
import { games } from './games';
import { map } from './map';
import { matches } from './matches';
import { measure } from './measure';
import { notifications } from './notifications';
import { organize } from './organize';
import { photos } from './photos';
import { players } from './players';
import { profile } from './profile';
import { spiritLevel } from './spiritLevel';
import { teams } from './teams';

export const en = {
  auth,
  camera,
  common,
  courts,
  errors,
  games,
  map,
  matches,
  measure,
  notifications,
  organize,
  photos,
  players,
  profile,
  spiritLevel,
  teams,
};
