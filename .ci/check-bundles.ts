// Reads the source maps named as arguments, and fails if a bundle holds code that must never ship.
import { readFileSync } from 'node:fs';
import * as z from 'zod';

const sourceMapSchema = z.object({ sources: z.array(z.string()).min(1) });

const OUR_TOOLING = /^(\.{0,2}\/)*(dev|test|bench)\//;
const STAND_IN_LIBRARIES = /node_modules\/(@wayfellow\/dev|react-native-web|smtp-server|sql\.js)\//;

for (const path of process.argv.slice(2)) {
  const { sources } = sourceMapSchema.parse(JSON.parse(readFileSync(path, 'utf8')));
  const strays = sources.filter((file) => OUR_TOOLING.test(file) || STAND_IN_LIBRARIES.test(file));

  console.log(`${path}: ${sources.length} sources, ${strays.length} that must not ship`);
  for (const stray of strays) console.error(`  ${stray}`);
  if (strays.length > 0) process.exitCode = 1;
}
