import { startDevice } from './device/startDevice';
import { Preview } from './Preview';
import { renderRoot } from './renderRoot';

window.previewDevice = await startDevice();
renderRoot(<Preview device={window.previewDevice} />);
