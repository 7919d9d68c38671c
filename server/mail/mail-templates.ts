import type {Language} from '../../models/language';
import {RESET_CODE_LIFETIME_MINUTES} from '../../models/limits';

interface MailContent {
  subject: string;
  paragraphs: string[];
}

/**
 * Mails are plain text and quote nothing that a user typed: addresses are not
 * verified, so quoted text could be sent to a stranger.
 */
interface MailTemplates {
  createResetMail(code: string): MailContent;
  request_approved: MailContent;
  request_rejected: MailContent;
}

const ENGLISH_TEMPLATES: MailTemplates = {
  createResetMail: code => ({
    subject: 'Your Honulog password reset code',
    paragraphs: [
      'Enter this code in Honulog to choose a new password:',
      code,
      `It works once, for ${RESET_CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, ignore this message: your password stays the same.`,
    ],
  }),
  request_approved: {
    subject: 'Your Honulog scientist request was approved',
    paragraphs: [
      'Your request for a scientist account was approved.',
      'Open Honulog while you are online, and you can record nest excavations.',
    ],
  },
  request_rejected: {
    subject: 'Your Honulog scientist request was declined',
    paragraphs: [
      'Your request for a scientist account was declined.',
      'You can keep logging observations, and you can send a new request with more detail from Settings.',
    ],
  },
};

const FRENCH_TEMPLATES: MailTemplates = {
  createResetMail: code => ({
    subject: 'Votre code de réinitialisation Honulog',
    paragraphs: [
      'Saisissez ce code dans Honulog pour choisir un nouveau mot de passe\u00a0:',
      code,
      `Il est valable une seule fois, pendant ${RESET_CODE_LIFETIME_MINUTES} minutes. Si vous ne l’avez pas demandé, ignorez ce message\u00a0: votre mot de passe reste inchangé.`,
    ],
  }),
  request_approved: {
    subject: 'Votre demande de compte scientifique Honulog a été approuvée',
    paragraphs: [
      'Votre demande de compte scientifique a été approuvée.',
      'Ouvrez Honulog avec une connexion pour pouvoir saisir des excavations de nids.',
    ],
  },
  request_rejected: {
    subject: 'Votre demande de compte scientifique Honulog a été refusée',
    paragraphs: [
      'Votre demande de compte scientifique a été refusée.',
      'Vous pouvez continuer à enregistrer des observations et envoyer une nouvelle demande, plus détaillée, depuis les réglages.',
    ],
  },
};

const SPANISH_TEMPLATES: MailTemplates = {
  createResetMail: code => ({
    subject: 'Tu código para restablecer la contraseña de Honulog',
    paragraphs: [
      'Introduce este código en Honulog para elegir una contraseña nueva:',
      code,
      `Sirve una sola vez, durante ${RESET_CODE_LIFETIME_MINUTES} minutos. Si no lo has pedido, ignora este mensaje: tu contraseña no cambia.`,
    ],
  }),
  request_approved: {
    subject: 'Tu solicitud de cuenta científica de Honulog ha sido aprobada',
    paragraphs: [
      'Tu solicitud de cuenta científica ha sido aprobada.',
      'Abre Honulog con conexión y podrás registrar excavaciones de nidos.',
    ],
  },
  request_rejected: {
    subject: 'Tu solicitud de cuenta científica de Honulog ha sido rechazada',
    paragraphs: [
      'Tu solicitud de cuenta científica ha sido rechazada.',
      'Puedes seguir registrando observaciones y enviar una solicitud nueva, con más detalles, desde los ajustes.',
    ],
  },
};

export const MAIL_TEMPLATES: Record<Language, MailTemplates> = {
  en: ENGLISH_TEMPLATES,
  fr: FRENCH_TEMPLATES,
  es: SPANISH_TEMPLATES,
  ty: ENGLISH_TEMPLATES,
};
