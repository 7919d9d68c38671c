import {canWriteObservationType} from '../../models/roles';
import {useSession} from '../app-context';

export function useCanExcavate(): boolean {
  return useSession(({account}) =>
    canWriteObservationType(account?.user.role ?? null, 'excavation'),
  );
}
