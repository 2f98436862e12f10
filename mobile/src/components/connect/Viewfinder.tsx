/** The camera, which reports the first code of ours that it sees, and only once. */
import { APP_NAME, palettes } from '@music-social/core';
import { type BarcodeSettings, CameraView } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { readLink, selectPublicOrigin } from '../../store/features/connect';
import { useAppSelector } from '../../store/hooks';
import { radius, space, useTheme } from '../../theme';
import { ErrorText, Text } from '../ui';

const QR_ONLY: BarcodeSettings = { barcodeTypes: ['qr'] };
const PROBLEMS = {
  foreign: `That isn't a ${APP_NAME} code. Ask for the one on their Connect tab.`,
  broken: "The camera won't start. Go back and use Paste a Link.",
};

export function Viewfinder({ torch, onLink }: { torch: boolean; onLink(url: string): void }) {
  const { colours } = useTheme();
  const origin = useAppSelector(selectPublicOrigin);
  const [problem, setProblem] = useState<keyof typeof PROBLEMS>();
  const latched = useRef(false);
  // In a browser the camera keeps its first callback, and may call it after it has closed.
  const latest = useRef<{ origin?: string; onLink(url: string): void }>(undefined);
  useEffect(() => {
    latest.current = { origin, onLink };
    return () => void (latest.current = undefined);
  });

  function read({ data }: { data: string }) {
    if (latched.current || !latest.current) return;
    if (!readLink(data, latest.current.origin)) return setProblem('foreign');
    latched.current = true;
    latest.current.onLink(data);
  }

  return (
    <View style={styles.stage}>
      <CameraView
        testID="camera"
        style={StyleSheet.absoluteFill}
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={read}
        onMountError={() => setProblem('broken')}
      />
      <View style={styles.frame} />
      <View style={[styles.hint, { backgroundColor: colours.sheet }]}>
        {problem ? (
          <ErrorText>{PROBLEMS[problem]}</ErrorText>
        ) : (
          <Text variant="smallLabel" centred>
            Point at the code on their screen
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.gutter,
    backgroundColor: palettes.dark.page,
  },
  frame: {
    width: 240,
    height: 240,
    flexShrink: 1,
    borderWidth: 2,
    borderRadius: radius.lg,
    borderColor: palettes.dark.accent,
  },
  hint: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.lg },
});
