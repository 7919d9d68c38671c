export const account = {
  signIn: 'Sign in',
  signUp: 'Create account',
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{min}} characters.',
  showPassword: 'Show what I type',
  hidePassword: 'Hide what I type',
  forgotPassword: 'Forgot your password?',
  haveAccount: 'I already have an account',
  signedIn: 'Signed in as {{email}}',
  reset: {
    title: 'Reset your password',
    intro: 'We will e-mail you a code to choose a new password.',
    sendCode: 'Send code',
    codeSent:
      'If {{email}} has an account, a code is on its way. It works for {{minuteCount}} minutes.',
    code: 'Code from the e-mail',
    confirm: 'Set password and sign in',
    resend: 'Ask for a new code',
    backToSignIn: 'Back to sign-in',
  },
  scientist: {
    checkbox: 'I am a scientist',
    title: 'Scientist access',
    intro:
      'Validated scientists can also log nest excavations. An admin reads your request and answers by e-mail.',
    institution: 'Institution',
    justification: 'Your work with sea turtles',
    justificationHint: 'From {{min}} to {{max}} characters.',
    send: 'Send request',
    sent: 'Request sent. You will get the answer by e-mail.',
    accountCreated:
      'Your account is ready, but your request has not been sent yet.',
  },
  validation: {
    required: 'Fill in this field.',
    email: 'Enter an address like name@example.org.',
    code: 'The code has {{length}} digits.',
    tooShort: 'Use at least {{min}} characters.',
    tooLong: 'Use at most {{max}} characters.',
  },
};
