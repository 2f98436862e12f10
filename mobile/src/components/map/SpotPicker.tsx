import { Overlay, ScreenFrame } from '../ui';
import { SpotChooser, type SpotChooserProps } from './SpotChooser';

const NO_FRAME = {};

/** A full-screen map for choosing a spot. Each opening starts afresh from `start`. */
export function SpotPicker({ visible, ...props }: SpotChooserProps & { visible: boolean }) {
  return (
    <Overlay visible={visible} title={props.title} onClose={props.onClose}>
      <ScreenFrame value={NO_FRAME}>
        <SpotChooser {...props} />
      </ScreenFrame>
    </Overlay>
  );
}
