import { getLoopbackUrl, getSetting, loadSettings } from '../environment';
import { startFaultProxy } from './startFaultProxy';

loadSettings();
const targetUrl = getLoopbackUrl('API_PORT');
const proxy = await startFaultProxy({ targetUrl, port: Number(getSetting('FAULT_PROXY_PORT')) });
console.log(`Forwarding ${proxy.url} to ${targetUrl}`);
