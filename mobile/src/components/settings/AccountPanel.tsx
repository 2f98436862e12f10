import { useState } from 'react';
import { toast } from '../../services/toasts';
import { signOut } from '../../store/features/account';
import { exportData } from '../../store/features/settings';
import { useAppDispatch, useAppSelector, useMe } from '../../store/hooks';
import { selectOutbox } from '../../store/outbox/slice';
import { counted } from '../../utils/words';
import { AskSheet, Row, Spinner } from '../ui';
import { DeleteAccountSheet } from './DeleteAccountSheet';
import { Panel } from './Panel';

export function AccountPanel() {
  const dispatch = useAppDispatch();
  const me = useMe();
  const unsent = useAppSelector(selectOutbox).length;
  const [asking, setAsking] = useState<'signOut' | 'delete'>();
  const [exporting, setExporting] = useState(false);
  const close = () => setAsking(undefined);

  async function download() {
    setExporting(true);
    const failure = await dispatch(exportData(me.handle)).catch(() => ({
      message: "Couldn't save the file. Free some space and try again.",
    }));
    if (failure) toast(failure.message, 'danger');
    setExporting(false);
  }

  return (
    <>
      <Panel title="Account">
        <Row
          title="Export your data"
          details={['Everything of yours, as a JSON file']}
          trailing={exporting && <Spinner />}
          onPress={() => exporting || download()}
        />
        <Row title="Sign out" details={[me.email]} onPress={() => setAsking('signOut')} />
        <Row title="Delete account" colour="danger" onPress={() => setAsking('delete')} />
      </Panel>
      <AskSheet
        visible={asking === 'signOut'}
        title="Sign out?"
        message={
          unsent
            ? `You have ${counted(unsent, 'unsent item')}. Signing out now deletes anything unsent.`
            : 'What is saved on this phone for offline use is cleared. Your account keeps everything.'
        }
        confirmTitle="Sign Out"
        destructive={unsent > 0}
        onConfirm={() => dispatch(signOut())}
        onClose={close}
      />
      <DeleteAccountSheet visible={asking === 'delete'} onClose={close} />
    </>
  );
}
