import createIconSet from '@expo/vector-icons/createIconSet';
import glyphs from '../../../assets/fonts/Ionicons-Outline.json';
import { colors } from '../../theme';

const Ionicon = createIconSet(glyphs, 'Ionicons-Outline', require('../../../assets/fonts/Ionicons-Outline.ttf'));

/** An outlined Ionicon, named without `-outline`. It is decoration: the control around it carries the label. */
export function Icon({ name, size = 20, tone = 'ink' }) {
  if (!glyphs[name]) console.error(`Unknown icon ${name}`);
  return <Ionicon name={name} size={size} color={colors[tone]} aria-hidden />;
}
