/** Your code, the way to scan theirs, and whatever is unfinished between the two. */
import { useEffect, useRef, useState } from 'react';
import { type ScrollView, StyleSheet } from 'react-native';
import { MissedScans } from '../components/connect/MissedScans';
import { MyCode } from '../components/connect/MyCode';
import { Notices } from '../components/connect/Notices';
import { PasteSheet } from '../components/connect/PasteSheet';
import { ScanQueue } from '../components/connect/ScanQueue';
import { TagStatus } from '../components/tag/TagStatus';
import { Button, Inline, Loaded, Screen, Skeleton, Text } from '../components/ui';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useInForeground } from '../hooks/useInForeground';
import { useMyCode } from '../hooks/useMyCode';
import { useNotices } from '../hooks/useNotices';
import { useTagListener } from '../hooks/useTagListener';
import { openCameraSettings } from '../services/adapters/cameraSettings';
import { shareLink } from '../services/adapters/sharing';
import { connectApi, scanWrite } from '../store/features/connect';
import { useAppSelector } from '../store/hooks';

interface ConnectScreenProps {
  focused: boolean;
  onScan(): void;
  onOpenTag(): void;
  onOpenConnection(id: string): void;
}

export function ConnectScreen({ focused, onScan, onOpenTag, onOpenConnection }: ConnectScreenProps) {
  const code = useMyCode();
  const keyQuery = connectApi.useConnectKeyQuery(undefined, { refetchOnMountOrArgChange: !code });
  const [camera] = useCameraAccess(focused);
  const [pasting, setPasting] = useState(false);
  const confirming = useAppSelector((state) => state.device.openedLink !== null);
  const showing = useInForeground() && focused && !confirming && !pasting;
  useTagListener(focused);

  // Notices and queued scans appear at the top, which a small screen may have scrolled away.
  const body = useRef<ScrollView>(null);
  const noticeId = useNotices()[0]?.id;
  const scanId = useAppSelector(scanWrite.selectQueued).at(-1)?.id;
  useEffect(() => {
    if (noticeId || scanId) body.current?.scrollTo({ y: 0, animated: false });
  }, [noticeId, scanId]);

  const footer = (
    <>
      {camera === 'denied' && (
        <Inline wrap gap="xs" style={styles.centred}>
          <Text variant="small" colour="secondary">
            Camera access is off.
          </Text>
          <Button title="Open Settings" look="bare" size="small" onPress={openCameraSettings} />
        </Inline>
      )}
      <Button title="Scan" icon="scan" size="large" disabled={camera === 'denied'} onPress={onScan} />
    </>
  );

  return (
    <Screen title="Connect" footer={footer} scrollRef={body}>
      <Notices onOpenConnection={onOpenConnection} />
      <ScanQueue />
      <Loaded query={{ ...keyQuery, currentData: code }} skeleton={<Skeleton count={1} height={356} />}>
        {(link) => <MyCode link={link} showing={showing} />}
      </Loaded>
      <MissedScans onOpenConnection={onOpenConnection} />
      <Inline wrap>
        <Button
          title="Share My Link"
          icon="share-outline"
          look="outlined"
          size="small"
          style={styles.half}
          disabled={!code}
          onPress={() => code && shareLink(code)}
        />
        <Button
          title="Paste a Link"
          icon="clipboard-outline"
          look="outlined"
          size="small"
          style={styles.half}
          onPress={() => setPasting(true)}
        />
      </Inline>
      <TagStatus onOpen={onOpenTag} />
      <PasteSheet visible={pasting} onClose={() => setPasting(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' }, half: { flexGrow: 1 } });
