const OK = [0x90, 0x00];
const WRONG_LENGTH = [0x67, 0x00];
const NOT_ALLOWED = [0x69, 0x86];
const NOT_FOUND = [0x6a, 0x82];
const UNKNOWN_INSTRUCTION = [0x6d, 0x00];

export const hex = (bytes) => Buffer.from(bytes).toString('hex').toUpperCase();

/** One short, well-known Text record in UTF-8, as the NFC Forum's NDEF and Text RTD define it. */
function readTextRecord([flags, typeLength, payloadLength, type, ...payload]) {
  const [firstAndLast, short, wellKnown] = [0xc0, 0x10, 0x01];
  if (flags !== (firstAndLast | short | wellKnown)) throw new Error('Not one short record');
  if (typeLength !== 1 || type !== 'T'.charCodeAt(0)) throw new Error('Not a Text record');
  if (payload.length !== payloadLength) throw new Error('Wrong payload length');
  if (payload[0] & 0x80) throw new Error('Not UTF-8');
  return Buffer.from(payload.slice(1 + (payload[0] & 0x3f))).toString('utf8');
}

/** The writing half of an NFC Forum Type 4 tag, over short ISO/IEC 7816-4 commands. */
export function type4Tag({ applicationId = 'F0544150524543', writable = () => true, onText } = {}) {
  const file = Buffer.alloc(1024);
  let selected = 'nothing';

  function selectApplication(id) {
    if (hex(id) !== applicationId) return NOT_FOUND;
    selected = 'application';
    return OK;
  }

  function selectFile(id) {
    if (selected === 'nothing' || hex(id) !== 'E104') return NOT_FOUND;
    selected = 'file';
    return OK;
  }

  function updateBinary(offset, data) {
    if (selected !== 'file' || !writable()) return NOT_ALLOWED;
    file.set(data, offset);
    const length = file.readUInt16BE(0);
    if (length > 0) {
      tag.texts.push(readTextRecord([...file.subarray(2, 2 + length)]));
      onText?.(tag.texts.at(-1));
    }
    return OK;
  }

  const tag = {
    commands: [],
    texts: [],
    answer(command) {
      tag.commands.push(hex(command));
      const [, , p1, p2, dataLength, ...rest] = command;
      // One byte may follow the data: the length of the answer expected.
      if (![dataLength, dataLength + 1].includes(rest.length)) return WRONG_LENGTH;
      const data = rest.slice(0, dataLength);
      const header = hex(command.slice(0, 4));
      if (header === '00A40400') return selectApplication(data);
      if (header === '00A4000C') return selectFile(data);
      if (header.startsWith('00D6')) return updateBinary(p1 * 256 + p2, data);
      return UNKNOWN_INSTRUCTION;
    },
  };
  return tag;
}
