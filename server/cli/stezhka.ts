#!/usr/bin/env node
import { join } from 'node:path';

import { readConfig } from '../config';
import { fail } from './fail';
import { move } from './move';
import { serve } from './serve';

const USAGE = `Usage: stezhka                    serves the Ukrainian course and its web app
       stezhka move-to-postgres   copies the SQLite database in DATA_DIR to DATABASE_URL

Settings come from the environment:

  PORT        the port (3000)
  HOST        the interface (127.0.0.1)
  DATA_DIR    where accounts and progress are kept (./data)

docs/deploying.md, in this package, lists the rest.`;

// The installed command. `scripts/buildPackage.ts` bundles it, and puts these two folders beside it.
const { WEB_DIR, CONTENT_DIR } = process.env;
const folders = {
  WEB_DIR: WEB_DIR || join(__dirname, 'web'),
  CONTENT_DIR: CONTENT_DIR || join(__dirname, 'content'),
};

const argument = process.argv.slice(2).join(' ');
if (argument === '') serve('Stezhka', () => readConfig({ ...process.env, ...folders }));
else if (argument === 'move-to-postgres') move(process.env).catch(fail);
else if (argument === '--help' || argument === '-h') console.log(USAGE);
else {
  console.error(USAGE);
  process.exitCode = 2;
}
