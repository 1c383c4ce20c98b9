import type { camera as english } from '../en/camera';

export const camera: typeof english = {
  shutter: 'Prendre la photo',
  torch: 'Lampe',
  saved: 'Mesures',
  savedMeasurements: 'Mes mesures',
  capturing: 'On ne bouge plus, photo…',
  captureFailed: 'La photo a échoué. Réessayez.',
  allow: 'Activer la caméra',
  settingsFailed: 'Ouvrez les réglages du téléphone, puis Pitchoun, et autorisez la caméra.',
  permission: {
    title: 'Qui a le point ?',
    message:
      'Une photo du jeu vu de dessus, et c’est réglé. Sans compte ni réseau : tout reste sur ce téléphone.',
  },
  denied: {
    title: 'Caméra coupée',
    message: 'Pitchoun en a besoin pour mesurer les boules. Vos photos restent sur ce téléphone.',
  },
  unavailable: {
    title: 'Pas de caméra',
    message: 'La caméra arrière ne répond pas. Fermez les autres applis qui l’utilisent, puis réessayez.',
  },
};
