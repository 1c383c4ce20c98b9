import type { map as english } from '../en/map';

export const map: typeof english = {
  zoomIn: 'Zoomer',
  zoomOut: 'Dézoomer',
  recenter: 'Recentrer la carte',
  userPosition: 'Vous êtes ici',
  cluster: '{{label}}, et {{count}} de plus à côté',
  closeChooser: 'Fermer la liste',
  loadError: 'La carte n’a pas pu s’afficher.',
  credit: '© GeoNames, INSEE, GSHHG, Natural Earth, NASA',
};
