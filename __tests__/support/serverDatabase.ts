import { randomUUID } from 'node:crypto';
import { Client } from 'pg';

export const POSTGRES_URL = process.env.TEST_DATABASE_URL;

/** What the server's tests run on: PostgreSQL too when TEST_DATABASE_URL is set. */
export const ENGINES = POSTGRES_URL ? ['sqlite', 'postgres'] : ['sqlite'];

export async function administer(statement) {
  const client = new Client(POSTGRES_URL);
  await client.connect();
  return client.query(statement).finally(() => client.end());
}

/** The settings that give a server an empty database of its own. */
export async function createDatabase(engine) {
  if (engine === 'sqlite') return { env: {}, drop: async () => undefined };
  const name = `stezhka_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    name,
    env: { DATABASE_URL: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}
