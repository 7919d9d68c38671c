import type {StoreApi} from 'zustand/vanilla';
import type {
  Credentials,
  PendingRequest,
  Profile,
  ResetConfirmation,
  ScientistRequestBody,
} from '../models/account';
import type {AppErrorCode} from '../models/app-error';
import type {Language} from '../models/language';
import type {
  LocalObservation,
  LoggedObservation,
  ObservationInput,
} from '../models/local-observation';
import type {SyncProgress} from '../models/sync-progress';
import type {PhotoSize} from '../services/photo-file-service';

export interface Settings {
  language: Language;
  /** The fixed cell of a named region, never the user's own cell. */
  homeRegion: string | null;
  hasCompletedOnboarding: boolean;
  isNightMode: boolean;
}

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
}

export interface Account extends Profile {
  email: string;
}

export interface SessionState {
  /** Null for a guest. */
  account: Account | null;
  /** The address of an account that a 401 signed out, until the next sign-in. */
  expiredEmail: string | null;
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Succeeds offline too. */
  signOut(): Promise<void>;
  requestPasswordReset(email: string): Promise<void>;
  /** Sets the password, then signs in with it. */
  confirmPasswordReset(confirmation: ResetConfirmation): Promise<void>;
  requestScientistRole(body: ScientistRequestBody): Promise<void>;
  /** Deletes the account on the server, then its records on the device. */
  deleteAccount(): Promise<void>;
  listPendingRequests(): Promise<PendingRequest[]>;
  decideRequest(
    requestId: string,
    decision: 'approve' | 'reject',
  ): Promise<void>;
}

export interface ObservationsState {
  /**
   * The current user's records that are not deleted. A live view with a new
   * identity after each change, not a snapshot.
   */
  observationsById: ReadonlyMap<string, LocalObservation>;
  /**
   * The same records, latest `observedAt` first. The array keeps its identity
   * when only sync state changes.
   */
  observationList: readonly LoggedObservation[];
  /** True while older records are being read from storage. */
  isLoading: boolean;
  /** Drafts, and records or deletions that the server has not confirmed. */
  pendingCount: number;
  /** Stored records that failed to parse. They are kept unchanged. */
  unreadableCount: number;
  /** Records of accounts that are signed out, and how many of them are unsent. */
  hiddenCount: number;
  hiddenUnsentCount: number;
  /** A new object after each successful `saveObservation`. */
  lastSave: {observationId: string; isNew: boolean} | null;
  /**
   * Creates or updates the record with `input.id`; resolves once it is durable.
   * `initialInput` is the record as the form opened it: only differences from
   * it are applied, so changes that synced while the form was open are kept.
   */
  saveObservation(
    input: ObservationInput,
    initialInput?: ObservationInput,
  ): Promise<void>;
  deleteObservation(observationId: string): Promise<void>;
  eraseHiddenObservations(): Promise<void>;
  /**
   * Resolves with a URI for `Image`, downloading the photo if it is only on the
   * server. Also serves the photos of an unsaved form.
   */
  loadPhotoUri(
    observationId: string,
    photoId: string,
    size: PhotoSize,
  ): Promise<string>;
}

export interface UnfinishedForm {
  /** The id under which the form saves. It ties the form to its owner. */
  observationId: string;
  /** JSON that the form validates when it restores it. */
  values: unknown;
  photoIds: string[];
}

export interface UnfinishedFormState {
  /** The current user's latest unsaved form. It survives a restart and never uploads. */
  unfinishedForm: UnfinishedForm | null;
  /** The current user's form for `observationId`, even if it is not the latest. */
  findForm(observationId: string): UnfinishedForm | null;
  /** Call when a form opens: it stays with the current account if the session then ends. */
  registerForm(observationId: string): void;
  persistForm(form: UnfinishedForm): Promise<void>;
  /**
   * Removes the form with `observationId`, by default `unfinishedForm`, and the
   * files of its photos that no record lists.
   */
  clearForm(observationId?: string): Promise<void>;
}

export interface SyncStatusState {
  isOnline: boolean;
  /** Null while no sync runs. */
  progress: SyncProgress | null;
  /** Why the latest sync was incomplete; null if it was complete. */
  errorCode: AppErrorCode | null;
  lastSyncedAtMs: number | null;
  /** The user's command: retries everything at once, refused records too. Never rejects. */
  syncNow(): Promise<void>;
  /** For a return to the foreground: as `syncNow`, but leaves refused records alone. */
  resumeSync(): Promise<void>;
}

/** Every action that returns a promise rejects with an `AppError`. */
export interface AppStores {
  settings: StoreApi<SettingsState>;
  session: StoreApi<SessionState>;
  observations: StoreApi<ObservationsState>;
  unfinishedForm: StoreApi<UnfinishedFormState>;
  sync: StoreApi<SyncStatusState>;
  /** Cancels timers and subscriptions. */
  dispose(): void;
}
