import type { spiritLevel as english } from '../en/spiritLevel';

export const spiritLevel: typeof english = {
  status: {
    level: 'À plat',
    tilted: 'Penché',
    distorted: 'Penché',
    upright: 'Debout',
    screenDown: 'À l’envers',
    moving: 'Ça bouge',
    starting: 'Un instant',
    unavailable: 'Sans niveau',
  },
  hints: {
    level: 'Cochonnet au centre, ne bougez plus',
    upright: 'Tenez-le bien à plat',
    screenDown: 'Retournez le téléphone, écran vers le ciel',
    moving: 'Ne bougez plus',
    starting: 'Tenez-le bien à plat',
    unavailable: 'Mettez-le à plat à l’œil',
  },
  lower: {
    top: 'Baissez le haut',
    topRight: 'Baissez en haut à droite',
    right: 'Baissez le côté droit',
    bottomRight: 'Baissez en bas à droite',
    bottom: 'Baissez le bas',
    bottomLeft: 'Baissez en bas à gauche',
    left: 'Baissez le côté gauche',
    topLeft: 'Baissez en haut à gauche',
  },
  distortionWarning: 'Cela déforme les distances.',
  noSensorWarning: 'Sans capteur, mesure approximative.',
  levelAnnouncement: 'Le téléphone est à plat',
  handsFree: {
    label: 'Mains libres',
    countdown: 'Photo dans {{step}}',
    counting: 'Ne bougez plus, la photo part seule',
    disarmed: 'Penchez puis remettez à plat pour une autre photo',
    armed: 'À plat, la photo partira seule.',
  },
  calibration: {
    open: 'Étalonner le niveau',
    title: 'Étalonnage',
    step: 'Étape {{step}} sur 2',
    intro: {
      title: 'Réglez votre niveau',
      message:
        'Chaque téléphone se trompe un peu. Deux lectures sur une table, même en pente, corrigent cela.',
      action: 'Commencer',
    },
    calibrated: {
      title: 'Votre niveau est réglé',
      message: 'Ce téléphone se trompe de {{offset}}. La bulle et vos distances en tiennent compte.',
      action: 'Étalonner à nouveau',
    },
    first: {
      title: 'Posez-le sur une table',
      message: 'Écran vers le haut, la bosse de la caméra dans le vide pour qu’il repose bien à plat.',
      action: 'Première lecture',
    },
    second: {
      title: 'Tournez-le d’un demi-tour',
      message: 'Toujours écran vers le haut, posez-le au bord opposé de la table, la bosse dans le vide.',
      action: 'Seconde lecture',
    },
    reading: 'N’y touchez plus…',
    reset: 'Réinitialiser',
    resetDone: 'Étalonnage réinitialisé',
    restart: 'Recommencer',
    errors: {
      moved: 'Le téléphone a bougé. Laissez-le sur la table et réessayez.',
      notFlat: 'Il n’est pas à plat, écran vers le haut. Essayez une autre table.',
      notTurned: 'Le téléphone n’a pas bougé. Tournez-le d’abord.',
      implausible: 'Lectures incohérentes. Recommencez, la bosse bien dans le vide.',
      storage: 'Enregistrement impossible. Libérez de la place et réessayez.',
    },
    unavailable: {
      title: 'Pas de capteur',
      message: 'Ce téléphone n’indique pas son inclinaison : rien à régler. Vous pouvez quand même mesurer.',
    },
  },
};
