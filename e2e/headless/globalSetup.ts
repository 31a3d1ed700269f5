import { createTestDatabase, startApiServer, type Teardown } from '../support/apiServer';

export default function startTestApi(): Promise<Teardown> {
  return startApiServer([createTestDatabase]);
}
