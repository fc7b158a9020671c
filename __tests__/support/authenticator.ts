import { isoCBOR } from '@simplewebauthn/server/helpers';
import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

const FLAGS = { present: 0x01, verified: 0x04, attested: 0x40 };

const sha256 = data => createHash('sha256').update(data).digest();
const encode = bytes => Buffer.from(bytes).toString('base64url');

/** Named as a browser names it, with the code of react-native-passkey in `error`. */
const refusal = (name, error) => Object.assign(new Error(error), { name, error });

function coseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  const bytes = text => Uint8Array.from(Buffer.from(text, 'base64url'));
  return isoCBOR.encode(
    new Map([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, bytes(x)],
      [-3, bytes(y)],
    ]),
  );
}

/**
 * A software WebAuthn authenticator that keeps discoverable ES256 passkeys and signs in with the
 * newest. Give two of them the same `credentials` array for a passkey that syncs between devices.
 */
export function createAuthenticator(origin, { credentials = [], verifiesUser = true } = {}) {
  const flags = FLAGS.present | (verifiesUser ? FLAGS.verified : 0);
  const clientData = (type, challenge) => Buffer.from(JSON.stringify({ type, challenge, origin }));
  const header = (rpId, extraFlags = 0) =>
    Buffer.concat([sha256(rpId), Buffer.of(flags | extraFlags), Buffer.alloc(4)]);
  const credential = (id, response) => ({
    id,
    rawId: id,
    type: 'public-key',
    authenticatorAttachment: 'platform',
    clientExtensionResults: {},
    response,
  });

  return {
    credentials,

    async create({ rp, user, challenge, excludeCredentials = [] }) {
      if (credentials.some(({ id }) => excludeCredentials.some(known => known.id === id))) {
        throw refusal('InvalidStateError', 'CredentialAlreadyExists');
      }
      const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
      const id = randomBytes(16);
      credentials.push({ id: encode(id), rpId: rp.id, userHandle: user.id, privateKey });
      const authData = Buffer.concat([
        header(rp.id, FLAGS.attested),
        Buffer.alloc(16),
        Buffer.of(0, id.length),
        id,
        coseKey(publicKey),
      ]);
      const attestation = new Map([
        ['fmt', 'none'],
        ['attStmt', new Map()],
        ['authData', Uint8Array.from(authData)],
      ]);
      return credential(encode(id), {
        clientDataJSON: encode(clientData('webauthn.create', challenge)),
        attestationObject: encode(isoCBOR.encode(attestation)),
        transports: ['internal'],
      });
    },

    async get({ rpId, challenge }) {
      const passkey = credentials.findLast(each => each.rpId === rpId);
      if (!passkey) throw refusal('NotAllowedError', 'NoCredentials');
      const data = clientData('webauthn.get', challenge);
      const signed = Buffer.concat([header(rpId), sha256(data)]);
      return credential(passkey.id, {
        clientDataJSON: encode(data),
        authenticatorData: encode(header(rpId)),
        signature: encode(sign('sha256', signed, passkey.privateKey)),
        userHandle: passkey.userHandle,
      });
    },
  };
}
