const MESSAGES = {
  cancelled: 'The passkey prompt closed before it finished.',
  missing: 'This device has no Stezhka passkey yet. Create an account to make one.',
  exists: 'This device already has a passkey for your account.',
  unsupported: 'This device cannot use passkeys. It needs a screen lock and a password manager.',
  failed: 'The passkey could not be used.',
};

export type PasskeyProblem = keyof typeof MESSAGES;

export class PasskeyError extends Error {
  constructor(
    readonly kind: PasskeyProblem,
    cause?: unknown,
  ) {
    super(MESSAGES[kind], { cause });
  }
}
