export const detail = {
  previous: 'Previous observation',
  next: 'Next observation',
  position: '{{position}} of {{total}}',
  missing: {
    title: 'This observation is no longer here',
    message: 'It was deleted, or it belongs to an account that is signed out.',
  },
  deletion: {
    title: 'Delete this observation?',
    message:
      'It will be removed from this phone and from the project, with its photos. This cannot be undone.',
    draftMessage:
      'It will be removed from this phone, with its photos. This cannot be undone.',
    linked_one: 'The observation linked to this nest is kept.',
    linked_other: 'The {{count}} observations linked to this nest are kept.',
    done: 'Observation deleted',
  },
  sync: {
    draft:
      'This draft is only on your phone. Sign in to send it to the project.',
    recordFailed: 'This observation was not sent',
    photoFailed: 'Photo {{position}} was not sent',
    automaticRetry:
      'It is safe on this phone, and the app will try again by itself.',
    correct: 'Correct it',
    omitPhoto: 'Send without the photo',
    omitPhotoMessage:
      'Photo {{position}} will be removed from this observation. This cannot be undone.',
    omitPhotoConfirm: 'Remove and send',
  },
  photos: {
    label: 'Photo {{position}} of {{total}}',
    previous: 'Previous photo',
    next: 'Next photo',
  },
  location: {
    title: 'Approximate location',
    accuracy: 'Accuracy',
    privacy:
      'Only this phone shows the pin. The project receives the location encrypted.',
    noPin:
      'There is no pin because the location was set on another phone. It is stored encrypted, and only the project’s key can read it.',
  },
  excavation: {
    clutch: 'Clutch',
    conflict:
      'More hatchlings were counted in the nest ({{hatchlingCount}}) than hatched shells ({{shellCount}}), so emergence success cannot be worked out. Check the counts.',
  },
  drawing: {
    emerged: 'Left the nest',
    hatched: 'Hatched',
    unhatched: 'Not hatched',
    remaining: 'Still in the nest',
    toSea: 'Reached the sea',
    disoriented: 'Disoriented',
  },
};
