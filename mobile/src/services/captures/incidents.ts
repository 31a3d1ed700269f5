import type { IncidentCreate } from '@beatline/api-client';
import { v4 as createUuid } from 'uuid';

import type {
  IncidentDraft,
  IncidentFields,
  IncidentLocation,
} from '../../stores/incidentDraftStore';
import type { Outbox } from '../outbox/Outbox';

interface CompletedDraft extends IncidentDraft {
  fields: IncidentFields;
  location: IncidentLocation;
}

interface IssueReference {
  id: string;
  title: string;
}

export function recordIncident(
  outbox: Outbox,
  { id, fields, location, photos }: CompletedDraft,
): Promise<void> {
  const payload: IncidentCreate = {
    ...fields,
    id,
    lat: location.lat,
    lng: location.lng,
    mocked: location.source === 'gps' ? location.mocked : null,
    photoUrls: photos.map(photo => photo.url),
    createdAt: new Date().toISOString(),
  };
  return outbox.enqueueCapture({ kind: 'incident', payload }, { photos });
}

export function recordComment(outbox: Outbox, issue: IssueReference, text: string): Promise<void> {
  return outbox.enqueueCapture({
    kind: 'comment',
    payload: { id: createUuid(), incidentId: issue.id, text, at: new Date().toISOString() },
    issueTitle: issue.title,
  });
}

export function recordIssueResolution(outbox: Outbox, issue: IssueReference): Promise<void> {
  return outbox.enqueueCapture({
    kind: 'issueResolution',
    payload: { id: createUuid(), at: new Date().toISOString() },
    issueId: issue.id,
    issueTitle: issue.title,
  });
}
