import type { ReactElement } from 'react';

import { SaveKey } from '../../components/account/SaveKey';
import { signUpWithKey } from '../../store/account/signIn';
import { useAppDispatch } from '../../store/hooks';
import { ApiError } from '../../utils/api/ApiError';
import type { ProfileChange } from '../../utils/contract/account';

interface Props {
  recoveryKey: string;
  goals: ProfileChange;
  renewKey: () => Promise<void>;
  onBack: () => void;
}

/** The account is made only once the learner has saved its key. */
export function SignUpWithKey({ recoveryKey, goals, renewKey, onBack }: Props): ReactElement {
  const dispatch = useAppDispatch();

  async function signUp() {
    try {
      await dispatch(signUpWithKey(recoveryKey, goals));
    } catch (error) {
      if (!(error instanceof ApiError && error.kind === 'unauthorized')) throw error;
      await renewKey();
      throw new Error('That key had expired unused. Save this new one instead.', { cause: error });
    }
  }

  return (
    <SaveKey
      recoveryKey={recoveryKey}
      message="This key is the only way into your account, until you add a passkey in Settings."
      onSaved={signUp}
      onBack={onBack}
    />
  );
}
