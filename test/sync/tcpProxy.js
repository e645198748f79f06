import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

/** A loopback proxy to `target` (`{ host, port }`). While `setAvailable(false)` holds, it drops every connection. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isAvailable = true;

  const server = createServer((socket) => {
    if (!isAvailable) {
      socket.destroy();
      return;
    }
    sockets.add(socket);
    pipeline(socket, connect(target), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function setAvailable(value) {
    isAvailable = value;
    if (!isAvailable) sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: server.address().port,
    setAvailable,
    stop() {
      setAvailable(false);
      return once(server.close(), 'close');
    },
  };
}
