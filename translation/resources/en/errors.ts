export const errors = {
  malformed_request:
    'The server could not read what the app sent. Update the app, then try again.',
  unauthenticated: 'You have been signed out. Sign in again to continue.',
  invalid_credentials: 'The e-mail address or the password is wrong.',
  scientist_required:
    'Only validated scientists can send excavations. This one stays on your phone and will be sent if you get scientist access again.',
  admin_required: 'Only the project’s admins can do this.',
  not_found: 'The server could not find this. Sync, then try again.',
  request_timeout:
    'The connection is too slow. Try again where the signal is better.',
  email_taken:
    'This e-mail address already has an account. Sign in, or reset your password.',
  revision_conflict:
    'This observation was changed on another phone. Sync again to combine the changes.',
  request_exists: 'You have already asked for scientist access.',
  request_decided: 'Another admin has already answered this request.',
  observation_deleted: 'This observation was deleted on another phone.',
  body_too_large:
    'This is too long for the server. Shorten the text and try again.',
  photo_too_large:
    'A photo is too large for the server. Remove it to finish sending.',
  quota_exceeded:
    'Your account’s storage is full. Remove some photos, or contact the project.',
  unsupported_media_type:
    'The server does not accept this format. Update the app, then try again.',
  validation_failed:
    'The server refused one of the values. Check them, then try again.',
  plaintext_coordinates:
    'The text contains coordinates, which would not be encrypted. Edit it to remove them.',
  observed_in_future:
    'The date is in the future. Check your phone’s clock, then correct the date.',
  invalid_photo:
    'The server could not read a photo. Remove it to finish sending.',
  photo_not_listed: 'A photo was removed on another phone. Sync again.',
  invalid_reset_code:
    'This code is wrong or has expired. Check it, or ask for a new one.',
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  internal_error: 'The server has a problem. Try again later.',
  unavailable: 'The server is unavailable for now. Try again later.',
  network_unreachable:
    'The server could not be reached. Check your connection, then try again.',
  unexpected_response:
    'The answer did not come from Honulog’s server. On public Wi-Fi, open your browser and sign in to the network first.',
  storage_failed:
    'This could not be stored on your phone. Free some space, then try again.',
  photo_missing:
    'A photo is no longer on this phone. Remove it to finish sending.',
  too_many_photos:
    'With those added on your other phone, there are too many photos. Edit the observation and remove some.',
  unexpected_error: 'Something went wrong. Try again.',
};
