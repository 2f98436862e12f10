/** Your code, the way to scan theirs, and whatever is unfinished between the two. */
import { canFinish } from '@music-social/core';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { MissedScans, ScanToFinish } from '../components/connect/MissedScans';
import { MyCode } from '../components/connect/MyCode';
import { Notices } from '../components/connect/Notices';
import { PasteSheet } from '../components/connect/PasteSheet';
import { ScanBackAdvice, ScanQueue } from '../components/connect/ScanQueue';
import { TagStatus } from '../components/tag/TagStatus';
import { Button, Inline, Loaded, Screen, Skeleton, Text } from '../components/ui';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useInForeground } from '../hooks/useInForeground';
import { useMissedScans } from '../hooks/useMissedScans';
import { useMyCode } from '../hooks/useMyCode';
import { useNotices } from '../hooks/useNotices';
import { useTagListener } from '../hooks/useTagListener';
import { openCameraSettings } from '../services/adapters/cameraSettings';
import { shareLink } from '../services/adapters/sharing';
import { asFailure } from '../services/http';
import { connectApi, scanWrite } from '../store/features/connect';
import { useAppSelector } from '../store/hooks';
import { space } from '../theme';

/** On a phone less tall than this, notices and queued scans take a line each. */
const ROOMY_HEIGHT = 720;
const NO_CODE = "Couldn't get your code. Try again, or scan theirs.";

interface ConnectScreenProps {
  focused: boolean;
  onScan(): void;
  onOpenTag(): void;
  onOpenConnection(id: string, justMet?: boolean): void;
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

  const finishable = useMissedScans().find(canFinish);
  const onConnected = (id: string) => onOpenConnection(id, true);

  // Your code takes the height that they leave.
  const short = useWindowDimensions().height < ROOMY_HEIGHT;
  const [inView, setInView] = useState(Infinity);
  const [taken, setTaken] = useState(0);
  const room = inView - taken - space.sm;

  const error = keyQuery.error && { ...asFailure(keyQuery.error), message: NO_CODE };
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
      <Button
        title="Scan"
        icon="scan"
        size={short ? 'medium' : 'large'}
        disabled={camera === 'denied'}
        onPress={onScan}
      />
    </>
  );

  return (
    <Screen title="Connect" footer={footer} scroll={false}>
      <ScrollView
        ref={body}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.body}
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setInView(layout.height)}
      >
        <View>
          <View
            style={[styles.news, Boolean(noticeId ?? scanId ?? finishable) && styles.apart]}
            onLayout={({ nativeEvent: { layout } }) => setTaken(layout.height)}
          >
            <Notices folded={short} onOpenConnection={onOpenConnection} />
            <ScanQueue brief={short || Boolean(noticeId)} />
            {finishable && !scanId && <ScanToFinish scan={finishable} onConnected={onConnected} />}
          </View>
          <Loaded
            query={{ ...keyQuery, currentData: code, error }}
            skeleton={<Skeleton count={1} height={356} />}
          >
            {(link) => <MyCode link={link} showing={showing} room={room} />}
          </Loaded>
        </View>
        <ScanBackAdvice />
        <MissedScans onConnected={onConnected} />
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
      </ScrollView>
      <PasteSheet visible={pasting} onClose={() => setPasting(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.md },
  news: { gap: 8 },
  apart: { paddingBottom: space.sm },
  centred: { justifyContent: 'center' },
  half: { flexGrow: 1 },
});
