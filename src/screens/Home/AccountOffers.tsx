import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { AccountCard } from '../../components/account/AccountCard';
import { EarlierProgress } from '../../components/account/EarlierProgress';
import { Button } from '../../components/Button';
import { useTask } from '../../components/useTask';
import { addPasskey, hasRecoveryKey } from '../../store/account/credentials';
import { selectEarlierUsers } from '../../store/account/lockedSlice';
import { offerClosed } from '../../store/account/slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { RootState } from '../../store/types';

const LESSONS_BEFORE_KEY = 2;

const selectIsKeyDue = ({ account, device, progress }: RootState) =>
  account.offer === 'recoveryKey' &&
  device.online &&
  Object.values(progress.digest.lessons).filter(result => result === 'done').length >=
    LESSONS_BEFORE_KEY;

function PasskeyOffer(): ReactElement {
  const dispatch = useAppDispatch();
  const adding = useTask(() => dispatch(addPasskey()));
  return (
    <AccountCard
      title="Sign in faster next time"
      message="With a passkey, your face, fingerprint or screen lock opens your account. Your recovery key keeps working."
      error={adding.error}
    >
      <Button label="Add a passkey" kind="secondary" busy={adding.busy} onPress={adding.run} />
      <Button label="No thanks" kind="quiet" onPress={() => dispatch(offerClosed('passkey'))} />
    </AccountCard>
  );
}

/** Asks the server first, since the learner may have made a key on another device. */
function KeyOffer(): ReactElement | null {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [hasNoKey, setHasNoKey] = useState(false);
  useEffect(() => {
    dispatch(hasRecoveryKey()).then(
      exists => setHasNoKey(!exists),
      () => undefined,
    );
  }, [dispatch]);

  if (!hasNoKey) return null;
  return (
    <AccountCard
      title="Keep your progress safe"
      message="If you ever lose your passkey, a recovery key opens your account."
    >
      <Button
        label="Get a key"
        kind="secondary"
        onPress={() => navigation.navigate('RecoveryKey')}
      />
      <Button label="No thanks" kind="quiet" onPress={() => dispatch(offerClosed('recoveryKey'))} />
    </AccountCard>
  );
}

/** One card at most: a lost account's progress, a passkey, or a recovery key. */
export function AccountOffers(): ReactElement | null {
  const lostUser = useAppSelector(selectEarlierUsers).find(user => user.isLost);
  const offersPasskey = useAppSelector(state => state.account.offer === 'passkey');
  const isKeyDue = useAppSelector(selectIsKeyDue);
  if (lostUser) return <EarlierProgress key={lostUser.userId} {...lostUser} />;
  if (offersPasskey) return <PasskeyOffer />;
  return isKeyDue ? <KeyOffer /> : null;
}
