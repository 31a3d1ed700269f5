import { getSnapshot, type Snapshot } from '@beatline/api-client';
import type { Client } from '@beatline/api-client/client';
import { replaceEqualDeep } from '@tanstack/react-query';

import { createSnapshotStore } from '../../stores/snapshotStore';
import { UnexpectedResponseError } from '../api/errors';
import { computeClockSkewMs } from '../rules/clockSkew';
import { readChunkedValue, writeChunkedValue } from '../storage/chunkedValues';
import type { JsonStorage } from '../storage/JsonStorage';

const CONTENT_KEY = 'snapshot';
/** A separate key, so that a 304 response does not rewrite the whole snapshot. */
const REVALIDATION_KEY = 'snapshotRevalidation';

interface VersionedSnapshot {
  etag: string;
  snapshot: Snapshot;
}

interface Revalidation {
  etag: string;
  snapshotAt: string;
}

/** Downloads and persists everything that the phone needs offline. */
export class SnapshotService {
  readonly store = createSnapshotStore();
  private etag: string | null = null;
  private persistedEtag: string | null = null;
  private isStopped = false;

  constructor(
    private readonly client: Client,
    private readonly cache: JsonStorage,
  ) {}

  get current(): Snapshot | null {
    return this.store.getState().snapshot;
  }

  async loadSnapshot(): Promise<void> {
    const stored = await readChunkedValue<VersionedSnapshot>(this.cache, CONTENT_KEY);
    if (stored === null) {
      return;
    }
    const revalidation = await this.cache.readValue<Revalidation>(REVALIDATION_KEY);
    const { snapshotAt } = revalidation?.etag === stored.etag ? revalidation : stored.snapshot;
    this.etag = stored.etag;
    this.persistedEtag = stored.etag;
    this.store.setState({ snapshot: { ...stored.snapshot, snapshotAt } });
  }

  /** Resolves once a current snapshot is durable. Calls must not overlap. */
  async refreshSnapshot(): Promise<void> {
    const requestedAtMs = Date.now();
    const { etag, snapshot } = await this.fetchSnapshot().catch((error: unknown) => {
      this.store.setState({ error, clockSkewMs: 0 });
      throw error;
    });
    if (this.isStopped) {
      throw new Error('The session ended during the snapshot request');
    }
    this.etag = etag;
    this.store.setState({
      snapshot: replaceEqualDeep(this.current, snapshot),
      error: null,
      clockSkewMs: computeClockSkewMs(Date.parse(snapshot.snapshotAt), requestedAtMs, Date.now()),
    });
    if (etag !== this.persistedEtag) {
      await writeChunkedValue(this.cache, CONTENT_KEY, { etag, snapshot });
      this.persistedEtag = etag;
    }
    await this.cache.writeValue(REVALIDATION_KEY, { etag, snapshotAt: snapshot.snapshotAt });
  }

  stop(): void {
    this.isStopped = true;
  }

  private async fetchSnapshot(): Promise<VersionedSnapshot> {
    const response = await getSnapshot({
      client: this.client,
      headers: { 'If-None-Match': this.etag },
      validateStatus: status => status === 200 || status === 304,
    });
    const { etag, 'x-snapshot-at': snapshotAt } = response.headers;
    const content = response.status === 304 ? this.current : response.data;
    if (content === null || typeof etag !== 'string' || typeof snapshotAt !== 'string') {
      throw new UnexpectedResponseError('a snapshot with the headers ETag and X-Snapshot-At');
    }
    return { etag, snapshot: { ...content, snapshotAt } };
  }
}
