import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Column} from '../../stylesheets/layout';
import {PageTitle} from '../../stylesheets/typography';
import {useSession} from '../app-context';
import {useToast} from '../generic/Toast';
import type {ScreenProps} from '../navigation-types';
import {BrandScreen} from '../onboarding/BrandScreen';
import {PulsingLogo} from '../onboarding/PulsingLogo';
import {ResetConfirmationForm} from './ResetConfirmationForm';
import {ResetRequestForm} from './ResetRequestForm';
import type {SignInStep} from './sign-in-steps';
import {SignInForm} from './SignInForm';
import {SignUpForm} from './SignUpForm';

const STEPS = {
  signIn: {titleKey: 'account.signIn', Form: SignInForm},
  signUp: {titleKey: 'account.signUp', Form: SignUpForm},
  requestReset: {titleKey: 'account.reset.title', Form: ResetRequestForm},
  confirmReset: {titleKey: 'account.reset.title', Form: ResetConfirmationForm},
} as const;

/** Sign-in, sign-up and password reset. Each ends on the previous screen. */
export function SignInScreen({
  navigation,
}: ScreenProps<'SignIn'>): ReactElement {
  const {t} = useTranslation();
  const showToast = useToast();
  const expiredEmail = useSession(state => state.expiredEmail);
  const [step, setStep] = useState<SignInStep>('signIn');
  const [email, setEmail] = useState(expiredEmail ?? '');
  const {titleKey, Form} = STEPS[step];
  return (
    <BrandScreen>
      <Column>
        <PulsingLogo size={120} />
        <PageTitle $align="center">{t(titleKey)}</PageTitle>
      </Column>
      <Form
        email={email}
        onChangeStep={(nextStep, typedEmail) => {
          setStep(nextStep);
          setEmail(typedEmail);
        }}
        onSignedIn={accountEmail => {
          showToast(t('account.signedIn', {email: accountEmail}));
          // The user may have left while the request was in flight.
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        }}
      />
    </BrandScreen>
  );
}
