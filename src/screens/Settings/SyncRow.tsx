import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';

import { useTask } from '../../components/useTask';
import { selectOnline } from '../../store/device';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sendReports } from '../../store/reports/send';
import { selectWaitingReports } from '../../store/reports/slice';
import { selectPendingCount } from '../../store/sync/slice';
import { syncNow } from '../../store/sync/sync';
import { countOf } from '../../utils/text/count';
import { TaskRow } from './TaskRow';

export function SyncRow(): ReactElement {
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectOnline);
  const pending = useAppSelector(selectPendingCount);
  const refused = useAppSelector(state => state.progress.refused);
  const refusal = useAppSelector(state => state.progress.refusal);
  const problem = useAppSelector(state => state.sync.problem);
  const isInDoubt = useAppSelector(state => state.account.deletionInDoubt);
  const reports = useAppSelector(selectWaitingReports);
  const syncing = useTask(() => Promise.all([dispatch(syncNow()), dispatch(sendReports())]));

  const report = [
    isInDoubt && 'Your account may have been deleted. The next sync will tell.',
    isOnline ? problem : 'You are offline.',
    pending > 0 && `${countOf(pending, 'change')} waiting to sync.`,
    reports > 0 && `${countOf(reports, 'report')} waiting to be sent.`,
    refused > 0 && `${countOf(refused, 'change')} refused by the server, and kept on this device.`,
    refused > 0 && refusal && `${refusal}.`,
  ].filter(Boolean);
  const onlineIcon =
    problem || isInDoubt || refused > 0
      ? CloudAlert
      : pending + reports > 0
        ? CloudUpload
        : CloudCheck;

  return (
    <TaskRow
      icon={isOnline ? onlineIcon : CloudOff}
      title="Sync now"
      detail={report.join(' ') || 'Everything is saved to your account.'}
      task={syncing}
    />
  );
}
