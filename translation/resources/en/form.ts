export const form = {
  typeTitle: 'What did you see?',
  typeDescriptions: {
    live: 'At sea or on land',
    track: 'Marks in the sand',
    nest: 'Where eggs were laid',
    excavation: 'Egg and shell counts',
    emergence: 'Hatchlings coming out',
    predator: 'A threat to a nest',
  },
  fromPhoto: 'from photo',
  required: 'Required',
  increase: '{{label}}: add one',
  decrease: '{{label}}: subtract one',
  discard: 'Discard',
  restored: 'Here is what you had entered. It is not saved yet.',
  saveAsNew: 'Save as a new observation',
  saved: {
    online: 'Observation saved',
    offline: 'Observation saved. It will be sent once you have signal.',
    guest: 'Observation saved on this phone. Sign in to send it.',
  },
  photos: {
    sources: {camera: 'Camera', library: 'Library'},
    importing: 'Adding a photo',
    removeLabel: 'Remove photo {{number}}',
    removeTitle: 'Remove this photo?',
    remove: 'Remove',
    noLocation_one: 'This photo has no location.',
    noLocation_other: 'These photos have no location.',
    unreadable_one:
      'A photo could not be read and was not added. It may be damaged, or stored only in the cloud.',
    unreadable_other:
      '{{count}} photos could not be read and were not added. They may be damaged, or stored only in the cloud.',
    storage_failed_one:
      'A photo could not be stored. Free some space on your phone, then add it again.',
    storage_failed_other:
      '{{count}} photos could not be stored. Free some space on your phone, then add them again.',
    over_limit_one:
      'A photo was not added: an observation holds {{max}} at most.',
    over_limit_other:
      '{{count}} photos were not added: an observation holds {{max}} at most.',
    permission_denied: {
      camera:
        'Honulog has no access to the camera. Allow it in the phone’s settings, or save without a photo.',
      library:
        'Honulog has no access to your photos. Allow it in the phone’s settings, or save without a photo.',
    },
    unavailable: {
      camera:
        'The camera could not be opened. Try again, or choose a photo from the library.',
      library:
        'The photo could not be opened. If it is stored only in the cloud, add it when you have signal.',
    },
  },
  date: {
    parts: {date: 'Date', time: 'Time'},
    unknown: 'Not known',
    other: 'Another day',
    reject: 'Ignore',
    old: {
      title: 'This photo is over a year old',
      message: 'It is dated {{date}}. Is that when you saw this?',
      accept: 'Use this date',
    },
    future: {
      title: 'This photo’s date is in the future',
      message:
        'It is dated {{date}}. The camera’s clock or your phone’s may be wrong.',
      accept: 'Correct the date',
    },
  },
  location: {
    privacy: 'Kept private',
    accuracy: '{{source}} · accurate to {{distance}}',
    inputLabel: 'Latitude and longitude',
    placeholder: 'e.g. 17.5388 S, 149.8295 W',
    fixPending:
      'The GPS has no location yet. Wait a moment, choose on the map, or type coordinates.',
    lateFix:
      'This is where you are now, but the observation was earlier. If it was somewhere else, place it on the map.',
    actions: {gps: 'GPS', map: 'Map', text: 'Type in'},
    actionLabels: {
      gps: 'Use my GPS location',
      map: 'Choose on the map',
      text: 'Type coordinates',
    },
    sources: {
      gps: 'GPS',
      photo: 'Photo’s GPS',
      map: 'Map pin',
      typed: 'Typed coordinates',
      nest: 'From the nest',
      track: 'From the track',
      saved: 'As saved',
    },
    missing: {
      searching: {
        title: 'Looking for your location…',
        hint: 'GPS works without signal.',
      },
      encrypted: {
        title: 'Logged on another phone',
        hint: 'Its encrypted location is kept unless you set a new one.',
      },
      typing: {
        title: 'No location yet',
        hint: 'Type the latitude, then the longitude.',
      },
      none: {title: 'No location yet', hint: 'Use GPS or the map, or type it.'},
    },
  },
  nest: {
    nearby: '{{distance}} away. Same nest?',
    link: 'Link',
    dismiss: 'Not this nest',
    linked: 'Linked to',
    unlink: 'Remove the link to this nest',
  },
  logNest: {
    title: 'Track saved. Log its nest too?',
    message:
      'The species, the location and the lay date are filled in for you, and Home will show when it is due to hatch.',
    accept: 'Log the nest',
    decline: 'Not now',
  },
  countConflict: {
    title: 'More hatchlings than hatched shells',
    message:
      'Check these three counts. You can save them as they are, but emergence success cannot be worked out.',
  },
  advice: {
    stranded: {
      title: 'This turtle needs help',
      do: 'Call the local turtle rescue or wildlife service now. Stay nearby, give it shade, and keep people and dogs away.',
      doNot: 'Do not push it back into the sea, turn it over or feed it.',
    },
    dead: {
      title: 'Report this turtle',
      do: 'Tell the local wildlife service. Photograph the shell, the head and any tags. A cold or exhausted turtle can look dead.',
      doNot: 'Do not touch, move or bury it, and take no part of it.',
    },
    injured: {
      title: 'If the turtle is in trouble',
      do: 'Call the local turtle rescue or wildlife service. Photograph the injury from a distance.',
      doNot: 'Do not chase or lift it, and never pull on a line or a hook.',
    },
  },
  leave: {
    title: 'Leave without saving?',
    message: 'You can finish later from Home. Nothing is sent until you save.',
    stay: 'Keep editing',
    keep: 'Finish later',
  },
  unfinished: {
    title: 'Unfinished observation',
    resume: 'Continue',
    discardTitle: 'Discard what you entered?',
    discardMessage:
      'Everything that you have not saved will be lost, photos too.',
  },
  unavailable: {
    title: 'This form cannot be opened',
    missing: 'The observation is no longer on this phone.',
    unreadable:
      'This version of the app cannot read what was entered. Update the app, or discard it on Home.',
    forbidden: 'Only validated scientists can enter or edit excavations.',
  },
  fixes: {
    useValue: 'Use {{value}}',
    moveCoordinates: 'Use as the location',
    removeCoordinates: 'Remove from text',
    coordinatesMoved: 'Location set to {{coordinates}}',
  },
  errors: {
    choice_required: 'Choose one of these.',
    number_required: 'Enter a number, or 0 if there are none.',
    location_required:
      'A location is needed. Use the GPS, choose on the map, or type coordinates.',
    out_of_range: '{{label}} must be between {{min}} and {{max}}.',
    not_a_number: 'This is not a number. Use digits only.',
    not_an_integer: 'Enter a whole number.',
    multiple_numbers: 'Enter a single number: your best estimate.',
    ambiguous_separator: 'The separator could mean decimals or thousands.',
    other_unit: 'Enter this in {{unit}}.',
    too_long: 'This is too long. Shorten it to {{max}} characters.',
    too_many_photos:
      'An observation holds {{max}} photos at most. Remove the others.',
    future_date:
      'This is in the future. Choose an earlier date or time, or check your phone’s clock.',
    unconfirmed_date: 'Answer the question about the photo’s date first.',
    after_observation: 'This cannot be after the date of the observation.',
    coordinates_in_text:
      'This text contains coordinates. Text is not encrypted, so it could lead poachers there.',
  },
  coordinateErrors: {
    unrecognized:
      'These are not coordinates. Type them like this: 17.5388 S, 149.8295 W',
    incomplete: 'One value is missing. Type the latitude, then the longitude.',
    ambiguous:
      'This can be read in several ways. Add N or S after the latitude, and E or W after the longitude.',
    swapped: 'The latitude and the longitude seem to be swapped.',
    packed_degrees: 'The degrees and the minutes seem to be run together.',
    out_of_range:
      'Latitude must be between −90 and 90, and longitude between −180 and 180.',
    invalid_minutes: 'Minutes and seconds must be less than 60.',
    conflicting_hemispheres:
      'The directions conflict. Give one N or S and one E or W, with no minus sign.',
    unsupported_grid:
      'UTM, MGRS and plus codes cannot be used. Type the latitude and the longitude.',
    link_without_position:
      'This link has no exact location. Open it, then copy the coordinates.',
    zero_position:
      '0, 0 is what a GPS shows when it has no location. Type the real coordinates.',
  },
};
