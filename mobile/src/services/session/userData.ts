import { Outbox } from '../outbox/Outbox';
import { PhotoFiles } from '../photos/PhotoFiles';
import type { ServiceContext } from '../ServiceContext';
import type { JsonStorage } from '../storage/JsonStorage';

/** What the phone keeps for one user. It outlives sign-out and the user's token. */
export interface UserData {
  userId: string;
  storage: JsonStorage;
  /** Unsubmitted input. */
  drafts: JsonStorage;
  /** Downloaded data, which sign-out removes. */
  cache: JsonStorage;
  photos: PhotoFiles;
  outbox: Outbox;
}

export async function loadUserData(context: ServiceContext, userId: string): Promise<UserData> {
  const storage = context.storage.createNamespace(`users/${userId}`);
  const photos = new PhotoFiles(context.adapters.imageFiles, userId);
  const outbox = new Outbox(storage, photos);
  await outbox.loadItems();
  const drafts = storage.createNamespace('drafts');
  const cache = storage.createNamespace('cache');
  return { userId, storage, drafts, cache, photos, outbox };
}
