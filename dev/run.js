// Serves the dev entry at http://localhost:8081.
import { runExpo } from '@fole/app/scripts/runExpo.js';

await runExpo(import.meta.dirname, ['start', '--web', '--port', '8081']);
