import type { PushGateway } from '../../notifications';

/** Empty by design: Beatline uses no push vendor. A deployment that adds one implements this. */
export const pushGateway: PushGateway = {
  register: () => Promise.resolve(),
  onMessage: () => () => {},
};
