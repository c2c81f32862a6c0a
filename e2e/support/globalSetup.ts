import { resolveServerBinary } from '../../dev/backend/serverBinary';
import { deleteRunData } from './testRun';
import { updateWebExport } from './webExport';

/** Builds the server and the app once for all workers, and returns the global teardown. */
export default function setUpRun(): () => Promise<void> {
  process.env.SERVER_BINARY = resolveServerBinary();
  updateWebExport();
  return deleteRunData;
}
