import type {account as english} from '../en/account';

export const account: typeof english = {
  signIn: 'Se connecter',
  signUp: 'Créer un compte',
  email: 'E-mail',
  password: 'Mot de passe',
  newPassword: 'Nouveau mot de passe',
  passwordHint: 'Au moins {{min}} caractères.',
  showPassword: 'Afficher ma saisie',
  hidePassword: 'Masquer ma saisie',
  forgotPassword: 'Mot de passe oublié ?',
  haveAccount: 'J’ai déjà un compte',
  signedIn: 'Connexion réussie : {{email}}',
  reset: {
    title: 'Réinitialiser le mot de passe',
    intro:
      'Nous vous enverrons un code par e-mail pour choisir un nouveau mot de passe.',
    sendCode: 'Envoyer le code',
    codeSent:
      'Si un compte existe pour {{email}}, un code est en route. Il est valable {{minuteCount}} minutes.',
    code: 'Code reçu par e-mail',
    confirm: 'Valider et se connecter',
    resend: 'Demander un nouveau code',
    backToSignIn: 'Retour à la connexion',
  },
  scientist: {
    checkbox: 'Je suis scientifique',
    title: 'Accès scientifique',
    intro:
      'Les scientifiques validés peuvent aussi noter les excavations de nids. Un administrateur lit votre demande et répond par e-mail.',
    institution: 'Organisme',
    justification: 'Votre travail sur les tortues marines',
    justificationHint: 'De {{min}} à {{max}} caractères.',
    send: 'Envoyer la demande',
    sent: 'Demande envoyée. Vous recevrez la réponse par e-mail.',
    unsent: 'Votre demande n’a pas été envoyée.',
    accountCreated:
      'Votre compte est prêt, mais votre demande n’est pas encore envoyée.',
  },
  validation: {
    required: 'Remplissez ce champ.',
    email: 'Saisissez une adresse comme nom@exemple.org.',
    code: 'Le code comporte {{length}} chiffres.',
    tooShort: 'Saisissez au moins {{min}} caractères.',
    tooLong: 'Saisissez au plus {{max}} caractères.',
  },
};
