/** Takes WebAuthn options and gives a credential, both in their JSON form. */
export interface Authenticator {
  create(options: never): unknown;
  get(options: never): unknown;
}

let authenticator: Authenticator | undefined;
let nextFailure: string | undefined;

const nativeError = (code: string) => Object.assign(new Error(code), { code });

const ceremony = (kind: keyof Authenticator, without: string) => async (request: string) => {
  const failure = nextFailure;
  nextFailure = undefined;
  if (failure || !authenticator) throw nativeError(failure ?? without);
  try {
    return JSON.stringify(await authenticator[kind](JSON.parse(request) as never));
  } catch (refusal) {
    throw nativeError((refusal as Error).message);
  }
};

/** The native half of react-native-passkey. Its JavaScript half runs as it is. */
export const nativePasskey = {
  create: ceremony('create', 'NoCreateOption'),
  get: ceremony('get', 'NoCredentials'),
};

export const passkeys = {
  use: (next: Authenticator | undefined) => void (authenticator = next),
  /** Fails the next prompt with one of the library's codes, such as "UserCancelled". */
  failNext: (code: string) => void (nextFailure = code),
  reset() {
    authenticator = undefined;
    nextFailure = undefined;
  },
};
