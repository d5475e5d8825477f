import type {
  ConnectOptions,
  ServerHandlers,
  Socket,
  SocketAddress,
  Sockets,
  SocketServer,
} from '../../src/platform/Sockets';
import { FakeSocket } from '../../test/fakes/FakeSocket';

/** The server's first packet on a connection's channel is "accept". */
type Packet = Uint8Array | 'accept' | 'close';

function openServerChannel({ host, port }: SocketAddress): BroadcastChannel {
  return new BroadcastChannel(`shopstep-server-${host}:${port}`);
}

/** Connects preview tabs. A server has one BroadcastChannel, and so has each connection. */
export class BroadcastSockets implements Sockets {
  /** `packetDelayMs` is how long each write of this tab takes to arrive. */
  constructor(private readonly packetDelayMs: number) {}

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
    let queueTail = Promise.resolve();
    const sendPacket = (packet: Packet): void => {
      queueTail = queueTail.then(async () => {
        if (this.packetDelayMs > 0) {
          await new Promise((resolve) => setTimeout(resolve, this.packetDelayMs));
        }
        channel.postMessage(packet);
      });
    };
    const socket = new FakeSocket({ sendData: sendPacket, sendClose: () => sendPacket('close') });
    channel.onmessage = ({ data: packet }: MessageEvent<Packet>) =>
      packet instanceof Uint8Array ? socket.receiveData(packet) : socket.receiveClose();
    return socket;
  }
}
