import type {
  ConnectOptions,
  ServerHandlers,
  Socket,
  SocketAddress,
  Sockets,
  SocketServer,
} from '../../src/platform/Sockets';
import { FakeSocket, type SocketLink } from '../../test/fakes/FakeSocket';

/** The server's first packet on a connection's channel is "accept". */
type Packet = Uint8Array | 'accept' | 'close';

function openServerChannel({ host, port }: SocketAddress): BroadcastChannel {
  return new BroadcastChannel(`shopstep-server-${host}:${port}`);
}

/** Connects preview tabs. A server has one BroadcastChannel, and so has each connection. */
export class BroadcastSockets implements Sockets {
  constructor(private readonly interceptLink: (link: SocketLink) => SocketLink = (link) => link) {}

  async listen(address: SocketAddress, { onConnection }: ServerHandlers): Promise<SocketServer> {
    const serverChannel = openServerChannel(address);
    serverChannel.onmessage = ({ data: channelName }: MessageEvent<string>) => {
      const channel = new BroadcastChannel(channelName);
      onConnection(this.createSocket(channel));
      channel.postMessage('accept' satisfies Packet);
    };
    return { port: address.port, close: () => serverChannel.close() };
  }

  connect(options: ConnectOptions): Promise<Socket> {
    const channel = new BroadcastChannel(`shopstep-connection-${crypto.randomUUID()}`);
    const serverChannel = openServerChannel(options);
    serverChannel.postMessage(channel.name);
    serverChannel.close();

    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        channel.close();
        reject(new Error(`no tab accepted within timeoutMs (${options.timeoutMs})`));
      }, options.timeoutMs);
      channel.onmessage = () => {
        clearTimeout(timer);
        resolve(this.createSocket(channel));
      };
    });
  }

  private createSocket(channel: BroadcastChannel): Socket {
    const link: SocketLink = {
      sendData: (bytes) => channel.postMessage(bytes),
      sendClose: () => channel.postMessage('close' satisfies Packet),
    };
    const socket = new FakeSocket(this.interceptLink(link));
    channel.onmessage = ({ data: packet }: MessageEvent<Packet>) =>
      packet instanceof Uint8Array ? socket.receiveData(packet) : socket.receiveClose();
    return socket;
  }
}
