import { number, object, string, type InferType } from 'yup';

/** The proxy answers GET and PUT on this path itself, with the current `Faults` as JSON. */
export const FAULTS_PATH = '/__faults';

/** A request with this header is forwarded without faults. */
export const BYPASS_HEADER = 'x-bypass-faults';

const FAULT_MODES = [
  /** Forwards the request. */
  'none',
  /** Closes the connection without forwarding the request. */
  'disconnection',
  /** Answers 503 without forwarding the request. */
  'outage',
  /** Answers 422 to every write outside /auth/, and forwards other requests. */
  'refusal',
  /** Forwards the request, then closes the connection in place of the response. */
  'droppedResponse',
  /** Answers 200 with an HTML page without forwarding the request. */
  'captivePortal',
] as const;

export const faultsSchema = object({
  mode: string().oneOf(FAULT_MODES).default('none'),
  delayMs: number().min(0).default(0),
}).exact();

export type Faults = InferType<typeof faultsSchema>;
export type FaultMode = Faults['mode'];

export const NO_FAULTS: Faults = { mode: 'none', delayMs: 0 };
