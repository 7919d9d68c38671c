import {z} from 'zod';
import type {KeyValueStorage} from './dependencies';
import {
  readDocuments,
  removeDocuments,
  writeDocuments,
} from './document-storage-service';
import {createTaskQueue} from './task-queue';

const KEY_PREFIX = 'form:';

const storedFormSchema = z.object({
  /** Null for a guest's form. */
  ownerEmail: z.string().nullable(),
  /** Highest for the form that was changed last. */
  sequenceNumber: z.int(),
  form: z.object({
    observationId: z.string(),
    values: z.unknown(),
    photoIds: z.array(z.string()),
  }),
});

export type StoredForm = z.infer<typeof storedFormSchema>;

function formatKey({form}: StoredForm): string {
  return KEY_PREFIX + form.observationId;
}

/**
 * The unfinished forms of every account, one key each. A change reaches memory
 * before storage, so a form keeps its owner and photos even if the write fails.
 */
export class FormStorage {
  hasUnreadableForms = false;
  private readonly storage: KeyValueStorage;
  private readonly listeners: (() => void)[] = [];
  private readonly enqueueTask = createTaskQueue();
  /** Latest first. */
  private forms: StoredForm[] = [];

  constructor(storage: KeyValueStorage) {
    this.storage = storage;
  }

  async loadForms(storedKeys: string[]): Promise<void> {
    const {documents, unreadableKeys} = await readDocuments(
      this.storage,
      storedKeys.filter(key => key.startsWith(KEY_PREFIX)),
      storedFormSchema,
    );
    this.hasUnreadableForms = unreadableKeys.length > 0;
    this.setForms(documents);
  }

  addListener(listener: () => void): void {
    this.listeners.push(listener);
  }

  /** Returns the latest form that matches. */
  findForm(isMatch: (stored: StoredForm) => boolean): StoredForm | null {
    return this.forms.find(isMatch) ?? null;
  }

  saveForm(form: StoredForm['form'], ownerEmail: string | null): Promise<void> {
    const sequenceNumber = (this.forms[0]?.sequenceNumber ?? 0) + 1;
    return this.writeForms([{ownerEmail, sequenceNumber, form}]);
  }

  assignGuestForms(ownerEmail: string): Promise<void> {
    return this.writeForms(
      this.forms
        .filter(stored => stored.ownerEmail === null)
        .map(stored => ({...stored, ownerEmail})),
    );
  }

  /** Resolves with the photo ids of the removed forms. */
  async removeForms(
    isMatch: (stored: StoredForm) => boolean,
  ): Promise<string[]> {
    const removedForms = this.forms.filter(isMatch);
    if (removedForms.length > 0) {
      this.setForms(this.forms.filter(stored => !isMatch(stored)));
      await this.enqueueTask(() =>
        removeDocuments(this.storage, removedForms.map(formatKey)),
      );
    }
    return removedForms.flatMap(stored => stored.form.photoIds);
  }

  private async writeForms(forms: StoredForm[]): Promise<void> {
    if (forms.length === 0) {
      return;
    }
    const formsByKey = Object.fromEntries(
      forms.map(stored => [formatKey(stored), stored]),
    );
    this.setForms([
      ...forms,
      ...this.forms.filter(stored => !(formatKey(stored) in formsByKey)),
    ]);
    await this.enqueueTask(() => writeDocuments(this.storage, formsByKey));
  }

  private setForms(forms: StoredForm[]): void {
    this.forms = forms.sort(
      (first, second) => second.sequenceNumber - first.sequenceNumber,
    );
    this.listeners.forEach(listener => listener());
  }
}
