export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  recenter: 'Recenter the map',
  userPosition: 'You are here',
  cluster: '{{label}}, and {{count}} more nearby',
  closeChooser: 'Close the list',
  loadError: 'The map could not be drawn.',
  credit: '© GeoNames, INSEE, GSHHG, Natural Earth, NASA',
};
