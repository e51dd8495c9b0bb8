import { createServer } from 'node:net';
import { listenOn } from '@smart-gas-meter/sandbox/loopback';

const HEADER_BYTES = 16;
const SUBMIT_SM = 4;
const BIND_TRANSCEIVER = 9;
const RESPONSE = 0x8000_0000;
const UCS2 = 8;

/** SMPP 3.4's submit_sm: C strings and single bytes, in this order. */
function readSubmission(body) {
  let at = 0;
  const byte = () => body[at++];
  const string = () =>
    body.toString('latin1', at, (at = body.indexOf(0, at) + 1) - 1);
  const fields = [
    string,
    byte,
    byte,
    string,
    byte,
    byte,
    string,
    byte,
    byte,
    byte,
    string,
    string,
    byte,
    byte,
    byte,
    byte,
    byte,
  ].map(read => read());
  const [to, coding, length] = [fields[6], fields[14], fields[16]];
  const message = Buffer.from(body.subarray(at, at + length));
  return {
    to,
    text:
      coding === UCS2
        ? message.swap16().toString('utf16le')
        : message.toString('latin1'),
  };
}

function responseTo(packet) {
  const command = packet.readUInt32BE(4);
  const body = Buffer.from(
    [SUBMIT_SM, BIND_TRANSCEIVER].includes(command) ? 'ok\0' : '',
  );
  const response = Buffer.concat([packet.subarray(0, HEADER_BYTES), body]);
  response.writeUInt32BE(response.length, 0);
  response.writeUInt32BE(RESPONSE + command, 4);
  return response;
}

/** Just enough of a mobile carrier for Kannel to hand texts to. */
export async function startCarrier() {
  const texts = [];
  const server = createServer(socket => {
    let unread = Buffer.alloc(0);
    socket.on('error', () => {});
    socket.on('data', bytes => {
      unread = Buffer.concat([unread, bytes]);
      while (
        unread.length >= HEADER_BYTES &&
        unread.length >= unread.readUInt32BE(0)
      ) {
        const packet = unread.subarray(0, unread.readUInt32BE(0));
        unread = unread.subarray(packet.length);
        if (packet.readUInt32BE(4) === SUBMIT_SM)
          texts.push(readSubmission(packet.subarray(HEADER_BYTES)));
        socket.write(responseTo(packet));
      }
    });
  });
  return { texts, port: await listenOn(server), close: () => server.close() };
}
