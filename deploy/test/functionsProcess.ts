// Serves the functions on the Firestore project that the argument names, until a signal ends it mid-request.
import { startTestBackend } from '@waxwing/dev/testing/testBackend';

void startTestBackend({ persistentProjectId: process.argv[2] }).then(({ functionsUrl }) =>
  console.log(`Serving at ${functionsUrl}.`),
);
