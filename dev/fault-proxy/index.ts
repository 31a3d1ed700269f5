export type { FaultMode, Faults } from './faults';
export { startFaultProxy, type FaultProxy } from './startFaultProxy';
