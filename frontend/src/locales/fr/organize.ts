import type { organize as english } from '../en/organize';

export const organize: typeof english = {
  title: 'Nouvelle partie',
  editTitle: 'Modifier la partie',
  repeatTitle: 'La semaine prochaine',
  when: 'Quand',
  date: 'Date',
  otherDate: 'Choisir une autre date',
  time: 'Heure de début',
  timeValue: 'Heure de début : {{time}}',
  where: 'Où',
  chooseField: 'Choisir un terrain',
  chooseFieldHint: 'Un favori, un terrain proche ou une adresse',
  fieldValue: 'Terrain : {{field}}',
  players: 'Joueurs',
  playersHint: {
    singles: 'Vous compris. Idéal en tête-à-tête.',
    doubles: 'Vous compris. Idéal en doublettes.',
    triples: 'Vous compris. Idéal en triplettes.',
    uneven: 'Vous compris. On jouera à tour de rôle.',
  },
  guests: 'Invités',
  removeGuest: 'Retirer {{name}}',
  visibility: 'Qui peut la voir',
  visibilityHint: {
    public: 'Tout le monde peut voir la partie et son adresse.',
    friends: 'Seulement vos amis, vos invités et ceux qui ont le lien.',
  },
  publish: 'Publier la partie',
  published: 'Votre partie est en ligne !',
  offline: 'Pas de connexion. Vos choix sont gardés en attendant.',
  save: 'Enregistrer',
  saved: 'Modifications enregistrées.',
  errors: {
    fieldRequired: 'Choisissez où vous jouerez.',
    startInPast: 'Cette heure est passée. Choisissez plus tard.',
  },
};
