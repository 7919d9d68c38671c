import type {errors as english} from '../en/errors';

export const errors: typeof english = {
  malformed_request:
    'Le serveur n’a pas pu lire l’envoi. Mettez l’application à jour, puis réessayez.',
  unauthenticated:
    'Votre session est terminée. Reconnectez-vous pour continuer.',
  invalid_credentials: 'L’adresse e-mail ou le mot de passe est incorrect.',
  scientist_required:
    'Seuls les scientifiques validés peuvent envoyer des excavations. Celle-ci reste sur votre téléphone et partira si vous retrouvez cet accès.',
  admin_required: 'Seuls les administrateurs du projet peuvent le faire.',
  not_found:
    'Le serveur n’a pas trouvé cet élément. Synchronisez, puis réessayez.',
  request_timeout:
    'La connexion est trop lente. Réessayez avec un meilleur réseau.',
  email_taken:
    'Un compte existe déjà avec cette adresse e-mail. Connectez-vous ou réinitialisez votre mot de passe.',
  revision_conflict:
    'Cette observation a été modifiée sur un autre téléphone. Synchronisez de nouveau pour réunir les modifications.',
  request_exists: 'Vous avez déjà demandé l’accès scientifique.',
  request_decided: 'Un autre administrateur a déjà répondu à cette demande.',
  observation_deleted:
    'Cette observation a été supprimée sur un autre téléphone.',
  body_too_large:
    'C’est trop long pour le serveur. Raccourcissez le texte et réessayez.',
  photo_too_large:
    'Une photo est trop lourde pour le serveur. Retirez-la pour terminer l’envoi.',
  quota_exceeded:
    'L’espace de votre compte est plein. Retirez des photos ou contactez le projet.',
  unsupported_media_type:
    'Le serveur n’accepte pas ce format. Mettez l’application à jour, puis réessayez.',
  validation_failed:
    'Le serveur a refusé une des valeurs. Vérifiez-les, puis réessayez.',
  plaintext_coordinates:
    'Le texte contient des coordonnées, qui ne seraient pas chiffrées. Modifiez-le pour les retirer.',
  observed_in_future:
    'La date est dans le futur. Vérifiez l’horloge du téléphone, puis corrigez la date.',
  invalid_photo:
    'Le serveur n’a pas pu lire une photo. Retirez-la pour terminer l’envoi.',
  photo_not_listed:
    'Une photo a été retirée sur un autre téléphone. Synchronisez de nouveau.',
  invalid_reset_code:
    'Ce code est incorrect ou a expiré. Vérifiez-le ou demandez-en un autre.',
  rate_limited: 'Trop de tentatives. Patientez un moment, puis réessayez.',
  internal_error: 'Le serveur rencontre un problème. Réessayez plus tard.',
  unavailable:
    'Le serveur est indisponible pour le moment. Réessayez plus tard.',
  network_unreachable:
    'Le serveur est injoignable. Vérifiez votre connexion, puis réessayez.',
  unexpected_response:
    'La réponse ne vient pas du serveur Honulog. Sur un Wi-Fi public, ouvrez d’abord votre navigateur pour vous connecter au réseau.',
  storage_failed:
    'L’enregistrement sur le téléphone a échoué. Libérez de l’espace, puis réessayez.',
  photo_missing:
    'Une photo n’est plus sur ce téléphone. Retirez-la pour terminer l’envoi.',
  too_many_photos:
    'Avec celles de votre autre téléphone, il y a trop de photos. Modifiez l’observation pour en retirer.',
  unexpected_error: 'Un problème est survenu. Réessayez.',
};
