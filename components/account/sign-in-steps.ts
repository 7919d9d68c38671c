export type SignInStep = 'signIn' | 'signUp' | 'requestReset' | 'confirmReset';

export interface SignInStepProps {
  /** The address typed in the previous step. */
  email: string;
  onChangeStep(step: SignInStep, email: string): void;
  onSignedIn(email: string): void;
}
