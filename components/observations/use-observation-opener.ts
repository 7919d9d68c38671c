import {StackActions, useNavigation} from '@react-navigation/native';

/** Returns a function that opens a record above the current one, so that Back returns to it. */
export function useObservationOpener(): (observationId: string) => void {
  const navigation = useNavigation();
  return observationId =>
    navigation.dispatch(
      StackActions.push('ObservationDetail', {observationId}),
    );
}
