import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ObservationType} from '../models/fields';
import type {KnownSpeciesCode} from '../models/species-codes';

export type TabParamList = {
  Home: undefined;
  Observations: undefined;
  Species: undefined;
  Settings: undefined;
};

export type ObservationFormParams =
  /** `sourceObservationId` is the nest or track that the new record follows up. */
  | {mode: 'create'; type: ObservationType; sourceObservationId?: string}
  | {mode: 'edit'; observationId: string}
  /** Reopens the stored unfinished form. */
  | {mode: 'restore'};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  SignIn: undefined;
  ScientistRequest: undefined;
  AdminRequests: undefined;
  Sync: undefined;
  Privacy: undefined;
  About: undefined;
  ObservationType: undefined;
  ObservationForm: ObservationFormParams;
  /** `observationIds` is the list to swipe through. */
  ObservationDetail: {
    observationId: string;
    observationIds?: readonly string[];
  };
  Statistics: undefined;
  ObservationMap: undefined;
  FindNest: {nestId: string};
  SpeciesProfile: {speciesCode: KnownSpeciesCode};
};

export type ScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
