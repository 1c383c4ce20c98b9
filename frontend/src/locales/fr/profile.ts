import type { profile as english } from '../en/profile';

export const profile: typeof english = {
  signedOutTitle: 'Venez jouer',
  signedOutMessage:
    'Avec un compte, rejoignez des parties, organisez les vôtres et trouvez des partenaires. C’est gratuit.',
  edit: 'Modifier',
  editTitle: 'Modifier mon profil',
  saved: 'Profil enregistré.',
  style: 'Style de jeu',
  styleHint: 'Par exemple : « {{example}} »',
  styleExample: 'Pointeur appliqué, jamais contre une revanche',
  myGames: 'Mes parties',
  friends: 'Amis',
  findPlayers: 'Trouver des joueurs',
  inbox: 'Invitations et nouvelles',
  discoverable: 'Être visible des joueurs',
  discoverableHint: 'On vous situe à 1 km près.',
  positionNeeded: 'Il faut votre position pour vous trouver.',
  positionUnavailable: 'Activez la localisation du téléphone pour qu’on puisse vous trouver.',
  allow: 'Autoriser',
  settings: 'Réglages',
  notifications: 'Notifications',
  alertsOff: 'Alertes coupées sur ce téléphone.',
  toggles: {
    reminders: 'Rappels',
    invitations: 'Invitations',
    feedback: 'Parties que j’organise',
  },
  toggleHints: {
    reminders: 'Avant chacune de vos parties.',
    invitations: 'À une partie, ou à devenir amis.',
    feedback: 'Inscriptions, désistements et bilan.',
  },
  leadTime: 'Combien de temps avant',
  referral: {
    title: 'Amenez vos amis',
    hint: 'Plus on est de joueurs, plus on joue.',
    code: 'Votre code',
    share: 'Partager mon lien',
    message: 'On joue à la pétanque ensemble sur Pitchoun ? Mon code est {{code}}. {{url}}',
  },
  about: 'À propos',
  account: 'Compte',
  staySignedIn: 'Garder ma session',
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter ?',
    message: 'Ce téléphone ne vous rappellera plus vos parties. Vos mesures enregistrées y restent.',
  },
  signOutUnsent: {
    action: 'Se déconnecter quand même',
    title: 'Des scores restent à envoyer',
    message:
      'Ils partiront dès que vous aurez du réseau. Si vous vous déconnectez maintenant, ils seront perdus.',
  },
  delete: {
    action: 'Supprimer mon compte',
    title: 'Supprimer votre compte ?',
    message:
      'Votre profil, vos amis, vos terrains favoris, vos réservations et vos photos de parties seront effacés pour de bon. Les parties que vous organisez seront annulées et leurs joueurs prévenus. Vos mesures restent sur ce téléphone.',
    confirm: 'Supprimer pour de bon',
    cancel: 'Garder mon compte',
    done: 'Votre compte a été supprimé.',
  },
  privacy: {
    title: 'Confidentialité',
    intro: 'Ni publicité ni pistage. Pitchoun ne garde que ce qu’il faut pour vous faire jouer.',
    topics: {
      measuring: {
        title: 'Les mesures',
        text: 'La mesure se fait sur votre téléphone, sans compte. Pitchoun n’envoie ces photos nulle part, sauf si vous en partagez une. La sauvegarde de votre téléphone peut les inclure.',
      },
      account: {
        title: 'Votre compte',
        text: 'Nous conservons votre e-mail, votre profil, vos amis, vos terrains favoris, vos parties et leurs photos. Tout circule chiffré, et votre mot de passe est conservé sous une forme illisible.',
      },
      position: {
        title: 'Votre position',
        text: 'Elle est envoyée pour chercher des parties, des terrains et des joueurs autour de vous. Votre profil ne la garde que si vous êtes visible des joueurs, arrondie à 1 km environ. Un terrain placé là où vous êtes garde sa position exacte.',
      },
      others: {
        title: 'Ce que voient les autres',
        text: 'Les joueurs connectés qui voient une partie voient le profil de ses joueurs et ses photos. Un lien d’invitation montre le nom de l’organisateur. Personne ne voit votre e-mail.',
      },
      emails: {
        title: 'Les e-mails',
        text: 'Nous vous écrivons seulement pour un code de mot de passe, une invitation ou un changement dans l’une de vos parties.',
      },
      deletion: {
        title: 'Partir',
        text: '« Supprimer mon compte », dans Profil, efface vos données aussitôt. Les anciens résultats restent sans votre nom, comme les terrains des parties publiques.',
      },
    },
  },
  credits: {
    title: 'Crédits',
    intro: 'Pitchoun s’appuie sur le travail que d’autres partagent librement. Merci à eux !',
    data: 'Carte et lieux',
    design: 'Polices et icônes',
    sources: {
      openStreetMap: {
        title: '© les contributeurs d’OpenStreetMap',
        text: 'Terrains de pétanque. Licence ODbL.',
      },
      geoNames: {
        title: 'GeoNames',
        text: 'Villes et villages. CC BY 4.0.',
      },
      insee: {
        title: 'INSEE et Etalab',
        text: 'Communes françaises. Licence Ouverte.',
      },
      frenchZipCode: {
        title: 'French-zip-code, de Stanislas Poisson',
        text: 'Position des petites communes françaises.',
      },
      gshhg: {
        title: 'GSHHG, de Wessel et Smith',
        text: 'Côtes, lacs et rivières. LGPL.',
      },
      naturalEarth: {
        title: 'Natural Earth',
        text: 'Routes, voies ferrées et frontières. Domaine public.',
      },
      nasa: {
        title: 'NASA MODIS, de Friedl et Sulla-Menashe',
        text: 'Forêts et prairies. Données ouvertes.',
      },
      fonts: {
        title: 'Fredoka et Nunito',
        text: 'Licence SIL Open Font.',
      },
      icons: {
        title: 'Lucide',
        text: 'Licence ISC.',
      },
    },
  },
};
