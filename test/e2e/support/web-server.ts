import { runService } from '../../../dev/run-service';
import { startPageServer } from './page-server';

runService(async addCleanup => {
  process.stdout.write(`Listening on ${await startPageServer(addCleanup)}\n`);
});
