import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback proxy in front of `targetUrl` that simulates a failing link. */
export async function startTcpProxy(targetUrl) {
  const sockets = new Set();
  let target = new URL(targetUrl);
  let mode = 'open';

  const destroySockets = () => sockets.forEach((socket) => socket.destroy());

  function forwardData(source, destination, isForwarded) {
    sockets.add(source);
    source.on('data', (chunk) => isForwarded() && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (mode !== 'stalled') destination.end();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    if (mode === 'cut') return client.destroy();
    const upstream = connect({
      host: target.hostname,
      port: Number(target.port),
      noDelay: true,
    });
    upstream.on('data', () => mode === 'dropping' && client.destroy());
    forwardData(client, upstream, () => mode !== 'stalled');
    forwardData(upstream, client, () => mode === 'open');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    /** Closes every connection and refuses new ones, like airplane mode. */
    cutLink() {
      mode = 'cut';
      destroySockets();
    },
    /** Discards all traffic without closing a connection. */
    stallLink() {
      mode = 'stalled';
    },
    /** Delivers each request, then closes its connection instead of answering. */
    dropResponses() {
      mode = 'dropping';
    },
    restoreLink() {
      if (mode === 'stalled') destroySockets();
      mode = 'open';
    },
    /** Sends new connections to another server, as a load balancer does. */
    changeTarget(url) {
      target = new URL(url);
    },
    close() {
      destroySockets();
      server.close();
    },
  };
}
