#!/usr/bin/env node
import { program } from './program';

// A reader that has seen enough, such as `head`, closes the pipe. That is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code !== 'EPIPE') console.error(`error: Cannot write the output: ${error.message}`);
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

try {
  await program.parseAsync();
} catch (error) {
  // By name, so that start-up need not load the packages that define them.
  const isExpected = error instanceof Error && /^(User|Setting|Dataset)Error$/.test(error.name);
  if (!isExpected) throw error;
  program.error(`error: ${error.message}`);
}
