import { createServer } from 'node:net';
import { listenOn } from '@smart-gas-meter/sandbox/loopback';

const HEADER_BYTES = 16;
const SUBMIT_SM = 4;
const BIND_TRANSCEIVER = 9;
const RESPONSE = 0x8000_0000;
const UCS2 = 8;
const HAS_HEADER = 0x40;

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
  const [to, mode, coding, length] = [6, 7, 14, 16].map(place => fields[place]);
  // A part of a longer text begins 05 00 03, its text's number, the count of parts and its own place.
  const header = body.subarray(at, mode & HAS_HEADER ? at + 6 : at);
  const message = Buffer.from(body.subarray(at + header.length, at + length));
  const tags = {};
  for (at += length; at < body.length;) {
    const end = at + 4 + body.readUInt16BE(at + 2);
    tags[body.readUInt16BE(at)] = body.toString('latin1', at + 4, end);
    at = end;
  }
  const [, , , number = 0, count = 1, place = 1] = header;
  return {
    to,
    tags,
    number,
    count,
    place,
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
  const unjoined = new Map();
  /** As a phone does, it shows nothing of a text until it has every part. */
  function joinPart(part) {
    const key = `${part.to} ${part.number} ${part.count}`;
    const parts = [...(unjoined.get(key) ?? []), part];
    unjoined.set(key, parts);
    if (parts.length < part.count) return;
    unjoined.delete(key);
    parts.sort((a, b) => a.place - b.place);
    texts.push({
      to: part.to,
      parts,
      text: parts.map(({ text }) => text).join(''),
    });
  }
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
          joinPart(readSubmission(packet.subarray(HEADER_BYTES)));
        socket.write(responseTo(packet));
      }
    });
  });
  return { texts, port: await listenOn(server), close: () => server.close() };
}
