import { PYTHON_PATH } from '@beatline/dev/environment';

import {
  CREATE_DATABASE_ARGUMENTS,
  runCommand,
  startApiServer,
  type Teardown,
} from '../support/apiServer';

export default function startTestApi(): Promise<Teardown> {
  return startApiServer([() => runCommand(PYTHON_PATH, CREATE_DATABASE_ARGUMENTS)]);
}
