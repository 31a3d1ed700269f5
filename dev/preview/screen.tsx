import PhoneApp from './PhoneApp';
import { renderRoot } from './renderRoot';

renderRoot(<PhoneApp device={window.parent.previewDevice} />);
