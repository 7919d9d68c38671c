import type {account as english} from '../en/account';

export const account: typeof english = {
  signIn: 'Iniciar sesión',
  signUp: 'Crear cuenta',
  email: 'Correo electrónico',
  password: 'Contraseña',
  newPassword: 'Nueva contraseña',
  passwordHint: 'Al menos {{min}} caracteres.',
  showPassword: 'Mostrar lo que escribo',
  hidePassword: 'Ocultar lo que escribo',
  forgotPassword: '¿Olvidaste tu contraseña?',
  haveAccount: 'Ya tengo una cuenta',
  signedIn: 'Sesión iniciada como {{email}}',
  reset: {
    title: 'Restablecer la contraseña',
    intro:
      'Te enviaremos un código por correo para elegir una contraseña nueva.',
    sendCode: 'Enviar código',
    codeSent:
      'Si {{email}} tiene una cuenta, el código va en camino. Sirve durante {{minuteCount}} minutos.',
    code: 'Código del correo',
    confirm: 'Guardar e iniciar sesión',
    resend: 'Pedir un código nuevo',
    backToSignIn: 'Volver al inicio de sesión',
  },
  scientist: {
    checkbox: 'Me dedico a la ciencia',
    title: 'Acceso científico',
    intro:
      'El personal científico validado también puede registrar excavaciones de nidos. La administración lee tu solicitud y responde por correo.',
    institution: 'Institución',
    justification: 'Tu trabajo con tortugas marinas',
    justificationHint: 'De {{min}} a {{max}} caracteres.',
    send: 'Enviar solicitud',
    sent: 'Solicitud enviada. Recibirás la respuesta por correo.',
    unsent: 'Tu solicitud no se ha enviado.',
    accountCreated:
      'Tu cuenta está lista, pero tu solicitud aún no se ha enviado.',
  },
  validation: {
    required: 'Completa este campo.',
    email: 'Escribe una dirección como nombre@ejemplo.org.',
    code: 'El código tiene {{length}} dígitos.',
    tooShort: 'Usa al menos {{min}} caracteres.',
    tooLong: 'Usa como máximo {{max}} caracteres.',
  },
};
