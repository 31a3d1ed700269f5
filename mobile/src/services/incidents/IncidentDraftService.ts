import type { DeviceFix } from '../../device/location';
import {
  createEmptyDraft,
  createIncidentDraftStore,
  type IncidentDraft,
  type IncidentFields,
  type IncidentLocation,
} from '../../stores/incidentDraftStore';
import { recordIncident } from '../captures/incidents';
import type { Outbox } from '../outbox/Outbox';
import type { PhotoFiles, StoredPhoto } from '../photos/PhotoFiles';
import { coalesceCalls } from '../scheduling/coalesceCalls';
import { ignoreFailure } from '../scheduling/ignoreFailure';
import type { JsonStorage } from '../storage/JsonStorage';
import { countFreePhotoSlots, hasUserInput, shouldAdoptFix } from './draftRules';

const STORAGE_KEY = 'incident';

/** One user's unsubmitted incident report. Every change is written to storage. */
export class IncidentDraftService {
  readonly store = createIncidentDraftStore();
  /** Writes never overlap, so an earlier one cannot restore a submitted draft. */
  private readonly saveDraft = coalesceCalls(() => this.writeDraft());

  constructor(
    private readonly storage: JsonStorage,
    private readonly photos: PhotoFiles,
    private readonly outbox: Outbox,
  ) {}

  get draft(): IncidentDraft {
    return this.store.getState().draft;
  }

  /** Must finish before the outbox drops its acknowledged items. */
  async loadDraft(): Promise<void> {
    const draft = await this.storage.readValue<IncidentDraft>(STORAGE_KEY);
    if (this.outbox.items.some(item => item.id === draft?.id)) {
      // The process ended between the submission and the removal of its draft.
      await this.saveDraft();
    } else if (draft) {
      const fileUris = await Promise.all(draft.photos.map(({ id }) => this.photos.findFileUri(id)));
      const photos = draft.photos.filter((_, index) => fileUris[index] !== null);
      this.store.setState({ draft: { ...draft, photos } });
    }
    const referencedPhotos = [this.draft, ...this.outbox.items].flatMap(({ photos }) => photos);
    await ignoreFailure(this.photos.deleteOrphanedPhotos('incidentPhoto', referencedPhotos));
  }

  /** Never rejects. The store's `saveError` holds the failure. */
  updateDraft(changes: Partial<Omit<IncidentDraft, 'id'>>): Promise<void> {
    this.store.setState({ draft: { ...this.draft, ...changes } });
    return this.saveDraft();
  }

  /** `fix` is the current fix, or null when there is none. */
  applyFix(fix: DeviceFix | null): void {
    if (fix && shouldAdoptFix(this.draft, fix)) {
      void this.updateDraft({ location: { ...fix, source: 'gps' } });
    } else if (!hasUserInput(this.draft)) {
      void this.updateDraft({ location: null });
    }
  }

  /** Compresses and stores the temporary files at `sourceUris`, up to the photo limit. */
  async addPhotos(sourceUris: string[]): Promise<void> {
    const acceptedUris = sourceUris.slice(0, countFreePhotoSlots(this.store.getState()));
    const errors: unknown[] = [];
    this.changePendingPhotoCount(acceptedUris.length);
    // One at a time, because each decoded image takes tens of megabytes.
    for (const sourceUri of acceptedUris) {
      try {
        const photo = await this.photos
          .saveIncidentPhoto(sourceUri)
          .finally(() => this.changePendingPhotoCount(-1));
        await this.updateDraft({ photos: [...this.draft.photos, photo] });
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length > 0) {
      throw errors[0];
    }
  }

  async removePhoto(photo: StoredPhoto): Promise<void> {
    await this.updateDraft({ photos: this.draft.photos.filter(({ id }) => id !== photo.id) });
    await this.photos.deletePhotos([photo]);
  }

  /** Hands the photo files over to the outbox. Keeps the draft if that fails. */
  async submitDraft(fields: IncidentFields, location: IncidentLocation): Promise<void> {
    await recordIncident(this.outbox, { ...this.draft, fields, location });
    await this.resetDraft();
  }

  async discardDraft(): Promise<void> {
    const { photos } = this.draft;
    await this.resetDraft();
    await this.photos.deletePhotos(photos);
  }

  private resetDraft(): Promise<void> {
    this.store.setState({ draft: createEmptyDraft() });
    return this.saveDraft();
  }

  private changePendingPhotoCount(difference: number): void {
    this.store.setState(state => ({ pendingPhotoCount: state.pendingPhotoCount + difference }));
  }

  private async writeDraft(): Promise<void> {
    try {
      await (hasUserInput(this.draft)
        ? this.storage.writeValue(STORAGE_KEY, this.draft)
        : this.storage.removeValues([STORAGE_KEY]));
      this.store.setState({ saveError: null });
    } catch (saveError) {
      this.store.setState({ saveError });
    }
  }
}
