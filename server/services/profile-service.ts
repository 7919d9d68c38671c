import type {Preferences, Profile, User} from '../../models/account';
import type {ServerContext} from '../context';
import {findLatestRequest} from '../repositories/scientist-request-repository';
import {updatePreferences} from '../repositories/user-repository';
import {commitAsUser, type Session} from './session-service';

export function getProfile({database}: ServerContext, user: User): Profile {
  return {user, scientistRequest: findLatestRequest(database, user.id) ?? null};
}

export function updateProfile(
  context: ServerContext,
  session: Session,
  preferences: Preferences,
): Promise<Profile> {
  return commitAsUser(context, session, currentUser => {
    const user = {...currentUser, ...preferences};
    updatePreferences(context.database, user);
    return getProfile(context, user);
  });
}
