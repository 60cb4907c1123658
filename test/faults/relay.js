import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import pg from 'pg';

/** A TCP relay on loopback that can `cut` its connections, `silence` them for good, and `restore` service. */
export const startRelay = async target => {
  const sockets = new Set();
  const keep = socket => {
    sockets.add(socket);
    return socket
      .on('error', () => {})
      .on('close', () => sockets.delete(socket));
  };
  const passOn = caller => {
    const callee = keep(connect({ ...target, noDelay: true }));
    caller.on('close', () => callee.destroy());
    caller.pipe(callee).pipe(caller);
  };
  const drop = socket => socket.destroy();
  const ignore = socket => socket.unpipe().resume();

  let receive = passOn;
  const treatAll = treat => {
    receive = treat;
    sockets.forEach(treat);
  };
  const server = createServer({ noDelay: true }, caller =>
    receive(keep(caller)),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    port: server.address().port,
    cut: () => treatAll(drop),
    silence: () => treatAll(ignore),
    restore: () => (receive = passOn),
    close: () => {
      treatAll(drop);
      server.close();
    },
  };
};

/** A relay to one database, with the `url` that goes through it. */
export const relayDatabase = async databaseUrl => {
  const { host, port } = new pg.Client(databaseUrl);
  const relay = await startRelay(
    host.startsWith('/')
      ? { path: `${host}/.s.PGSQL.${port}` }
      : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', relay.port);
  return { ...relay, url: url.href };
};
