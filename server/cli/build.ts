import { buildStale } from '../buildStale';
import { readConfig } from '../config';
import { fail } from './fail';

async function build(): Promise<void> {
  const config = readConfig(process.env);
  await buildStale(config);
  console.log(`WEB_DIR=${config.webDir}\nCONTENT_DIR=${config.contentDir}`);
}

build().catch(fail);
