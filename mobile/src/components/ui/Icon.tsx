import { type Colour, useTheme } from '../../theme';
import { Glyph } from '../../theme/fonts';
import type { IconName } from '../../theme/icons';

export type { IconName };

/** Decoration only: the control around it carries the label. */
export function Icon({
  name,
  size = 20,
  colour = 'secondary',
}: {
  name: IconName;
  size?: number;
  colour?: Colour;
}) {
  return <Glyph name={name} size={size} color={useTheme().colours[colour]} aria-hidden />;
}
