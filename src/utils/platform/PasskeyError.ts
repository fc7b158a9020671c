const MESSAGES = {
  cancelled: 'The passkey prompt closed before it finished.',
  missing: 'This device has no Stezhka passkey. Use your recovery key, or create an account.',
  exists: 'This device already has a passkey for your account.',
  unsupported:
    'This device cannot keep a passkey. That takes a screen lock and a password manager, or a security key with a PIN.',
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
