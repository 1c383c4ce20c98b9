export const photos = {
  title: 'Photos',
  add: 'Add photos',
  photoTitle: 'Photo {{number}} of {{total}}',
  sending: 'Sending…',
  notSent: 'Photo not sent',
  retry: 'Send the photo again',
  discard: 'Don’t send this photo',
  delete: 'Delete this photo',
  deleteTitle: 'Delete this photo?',
  deleteMessage: 'It will disappear from this game for everyone.',
};
