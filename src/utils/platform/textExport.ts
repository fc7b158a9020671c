import { Share } from 'react-native';

import type { TextExport } from './types';

/** The share sheet offers Copy, beside the learner's password manager and notes. */
export const textExport: TextExport = {
  label: 'Copy or save',
  async send(message) {
    await Share.share({ message });
    return undefined;
  },
};
