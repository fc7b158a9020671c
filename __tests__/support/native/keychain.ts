interface Item {
  username: string;
  password: string;
  accessible?: string;
}

type Options = { service: string; accessible?: string };

const items = new Map<string, Item>();

export const keychainModule = {
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  getGenericPassword: async ({ service }: Options) => items.get(service) ?? false,
  async setGenericPassword(username: string, password: string, { service, accessible }: Options) {
    items.set(service, { username, password, accessible });
    return { service };
  },
  resetGenericPassword: async ({ service }: Options) => items.delete(service),
};

export const keychain = {
  /** By service. */
  items,
  reset: () => items.clear(),
};
