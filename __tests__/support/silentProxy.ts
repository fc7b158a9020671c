import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A TCP proxy in front of a database. It can stop passing bytes without closing, as a lost route does. */
export async function startSilentProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const links = [];
  let isSilent = false;
  let trigger: string | undefined;
  const heard: (() => void)[] = [];

  function silence() {
    isSilent = true;
    for (const link of links) link.isDead = true;
  }

  const proxy = createServer({ allowHalfOpen: true }, client => {
    const database = connect(Number(target.port || 5432), target.hostname);
    const link = { client, database, isDead: isSilent };
    links.push(link);
    client.on('data', bytes => {
      if (trigger && bytes.includes(trigger)) silence();
      if (link.isDead) heard.splice(0).forEach(resolve => resolve());
      else database.write(bytes);
    });
    database.on('data', bytes => link.isDead || client.write(bytes));
    client.on('error', () => undefined).on('end', () => link.isDead || database.end());
    database.on('error', () => undefined).on('end', () => link.isDead || client.end());
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${proxy.address().port}` }).href,
    silence,
    /** Goes silent when the server sends this text. */
    silenceAt: (text: string) => void (trigger = text),
    /** Resolves when the server next sends something that goes nowhere. */
    swallowed: () => new Promise<void>(resolve => heard.push(resolve)),
    /** New connections work again. The silent ones stay silent. */
    restore() {
      isSilent = false;
      trigger = undefined;
    },
    close() {
      for (const { client, database } of links) [client, database].forEach(each => each.destroy());
      proxy.close();
    },
  };
}
