import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { useTheme } from '../../theme';
import { ScreenFrame } from '../ui';
import { SpotChooser, type SpotChooserProps } from './SpotChooser';

const NO_FRAME = {};

/** A full-screen map for choosing a spot. Each opening starts afresh from `start`. */
export function SpotPicker({ visible, ...props }: SpotChooserProps & { visible: boolean }) {
  const timing = useTheme().reducedMotion ? 1 : 250;
  return (
    <Modal
      isVisible={visible}
      aria-label={props.title}
      hasBackdrop={false}
      onBackButtonPress={props.onClose}
      animationInTiming={timing}
      animationOutTiming={timing}
      statusBarTranslucent
      style={styles.modal}
    >
      <ScreenFrame value={NO_FRAME}>
        <SpotChooser {...props} />
      </ScreenFrame>
    </Modal>
  );
}

const styles = StyleSheet.create({ modal: { margin: 0 } });
