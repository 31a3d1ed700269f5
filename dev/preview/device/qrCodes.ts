import { listCheckpoints, logIn } from '@beatline/api-client';
import { createClient, type Client } from '@beatline/api-client/client';
import { isAxiosError } from 'axios';
import { latLng } from 'leaflet';

import type { QrCode } from '../../adapters/browser/FakeBrowserCameraAdapter';
import { demo } from '../../demo';
import { BYPASS_HEADER } from '../../fault-proxy/faults';
import { getFaultProxyUrl } from './network';
import { updatePanel, usePanelStore, type PanelCheckpoint, type PanelState } from './panelStore';

const MAX_VISIBLE_DISTANCE_M = 30;

function findNearestCheckpoint({ checkpoints, position }: PanelState): PanelCheckpoint | undefined {
  const origin = latLng(position);
  return checkpoints
    .filter(checkpoint => origin.distanceTo(checkpoint) <= MAX_VISIBLE_DISTANCE_M)
    .sort((first, second) => origin.distanceTo(first) - origin.distanceTo(second))[0];
}

export function getQrCodeInView(state: PanelState): QrCode | null {
  if (state.qrSelection === 'text') {
    const content = state.qrText;
    const label = state.checkpoints.find(({ qrToken }) => qrToken === content)?.name ?? content;
    return content === '' ? null : { content, label };
  }
  const checkpoint =
    state.qrSelection === 'nearest'
      ? findNearestCheckpoint(state)
      : state.checkpoints.find(({ id }) => id === state.qrSelection);
  return checkpoint ? { content: checkpoint.qrToken, label: checkpoint.name } : null;
}

async function signInAsDemoAdmin(client: Client): Promise<string> {
  const { code, admin } = demo.company;
  const body = { companyCode: code, employeeId: admin.employeeId, password: demo.password };
  const { data } = await logIn({ client, body });
  updatePanel({ adminToken: data.token });
  return data.token;
}

/** Reads the checkpoints as an admin, because staff never receive QR tokens. */
export async function loadCheckpoints(): Promise<void> {
  const client = createClient({
    baseURL: getFaultProxyUrl(),
    headers: { [BYPASS_HEADER]: 'true' },
    throwOnError: true,
  });
  const storedToken = usePanelStore.getState().adminToken;
  const headers = { Authorization: `Bearer ${storedToken ?? (await signInAsDemoAdmin(client))}` };
  try {
    const { data } = await listCheckpoints({ client, headers, query: { limit: 200 } });
    updatePanel({ checkpoints: data.items });
  } catch (error) {
    if (storedToken === null || !isAxiosError(error) || error.status !== 401) {
      throw error;
    }
    updatePanel({ adminToken: null });
    await loadCheckpoints();
  }
}
