import type { photos as english } from '../en/photos';

export const photos: typeof english = {
  title: 'Photos',
  add: 'Ajouter des photos',
  photoTitle: 'Photo {{number}} sur {{total}}',
  sending: 'Envoi en cours…',
  notSent: 'Photo non envoyée',
  retry: 'Renvoyer la photo',
  discard: 'Ne pas envoyer cette photo',
  delete: 'Supprimer cette photo',
  deleteTitle: 'Supprimer cette photo ?',
  deleteMessage: 'Elle disparaîtra de cette partie pour tout le monde.',
};
