import type { teams as english } from '../en/teams';

export const teams: typeof english = {
  title: 'Équipes',
  format: 'Formation',
  formats: { singles: 'Tête-à-tête', doubles: 'Doublette', triples: 'Triplette' },
  attendance: {
    title: 'Qui joue ?',
    count: '{{present}} sur {{total}}',
    hint: 'Décochez les absents.',
    edit: 'Modifier les présents',
    absent: 'Pas là',
  },
  tooFewPlayers: {
    singles:
      'Il faut {{required}} joueurs en tête-à-tête, vous en avez {{present}}. Ajoutez un invité depuis la partie.',
    doubles:
      'Il faut {{required}} joueurs en doublette, vous en avez {{present}}. Jouez en tête-à-tête ou ajoutez un invité.',
    triples:
      'Il faut {{required}} joueurs en triplette, vous en avez {{present}}. Changez de formation ou ajoutez un invité.',
  },
  drawTeams: 'Tirer les équipes',
  redraw: 'Mélanger',
  noOtherDraw: 'Aucun autre tirage n’est aussi équilibré. Échangez des joueurs pour varier.',
  start_one: 'Commencer',
  start_other: 'Lancer {{count}} matchs',
  levelTotal: 'Niveau total {{total}}',
  balanced: 'Équilibré · {{first}} contre {{second}}',
  unbalanced: 'Déséquilibré · {{first}} contre {{second}}',
  waitingTeam: 'Équipe en attente',
  waitingNotice: 'Cette équipe est sans adversaire. Elle sera prioritaire au prochain tirage.',
  substitutes_one: 'Remplaçant',
  substitutes_other: 'Remplaçants',
  substituteWarning_one: 'Le compte ne tombe pas juste : {{names}} reste sur le banc cette fois.',
  substituteWarning_other: 'Le compte ne tombe pas juste : {{names}} restent sur le banc cette fois.',
  nameSeparator: ' et ',
  rosterChanged: 'Les joueurs ont changé depuis ce tirage.',
  drawAgain: 'Refaire le tirage',
  swap: {
    hint: 'Glissez un joueur sur un autre pour les échanger, ou touchez l’un puis l’autre.',
    selected: 'Touchez le joueur à échanger avec {{name}}.',
    done: '{{first}} et {{second}} ont échangé leur place.',
  },
  replace: {
    title_one: 'Abandonner le match en cours ?',
    title_other: 'Abandonner les {{count}} matchs en cours ?',
    message: 'Commencer avec ces équipes efface les scores en cours. Les matchs terminés sont conservés.',
    confirm: 'Abandonner et commencer',
  },
  cancelled: { title: 'Pas d’équipes à tirer', message: 'Cette partie a été annulée.' },
  organizerOnly: {
    title: 'L’organisateur tire les équipes',
    message: 'Elles s’afficheront sur la page de la partie dès le début d’un match.',
  },
};
