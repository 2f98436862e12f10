import { useEffect, useState } from 'react';
import { Viewfinder } from '../components/connect/Viewfinder';
import { Button, EmptyState, Screen } from '../components/ui';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { askForCamera } from '../services/adapters/camera';
import { openCameraSettings } from '../services/adapters/cameraSettings';
import { buzz } from '../services/adapters/haptics';
import { linkOpened } from '../store/device';
import { useAppDispatch } from '../store/hooks';

export function ScanScreen({ focused, onClose }: { focused: boolean; onClose(): void }) {
  const dispatch = useAppDispatch();
  const [access, setAccess] = useCameraAccess();
  const [asked, setAsked] = useState(false);
  const [torch, setTorch] = useState(false);
  const granted = access === 'granted';
  useEffect(() => {
    void askForCamera().then((answer) => {
      setAccess(answer);
      setAsked(true);
    });
  }, [setAccess]);

  function open(url: string) {
    buzz('choice');
    onClose();
    dispatch(linkOpened(url));
  }

  const torchButton = (
    <Button
      title={torch ? 'Turn Torch Off' : 'Turn Torch On'}
      icon={torch ? 'flashlight' : 'flashlight-outline'}
      look={torch ? 'filled' : 'outlined'}
      onPress={() => setTorch(!torch)}
    />
  );
  return (
    <Screen title="Scan their code" onClose={onClose} scroll={!granted} footer={granted && torchButton}>
      {granted && focused && <Viewfinder torch={torch} onLink={open} />}
      {!granted && asked && (
        <EmptyState
          icon="camera-outline"
          message="Scanning needs the camera. Allow it in Settings, or have them scan your code."
          action={{ title: 'Open Settings', onPress: openCameraSettings }}
        />
      )}
    </Screen>
  );
}
