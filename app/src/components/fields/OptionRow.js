import { StyleSheet } from 'react-native';
import { radius, sizes } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { Stack } from '../layout/Stack';
import { Text } from '../text/Text';

export const OPTION_OVERHANG = 8;

/** One line of a menu or of a list of choices. Its hover ground overhangs, so that its text lines up with the page. */
export function OptionRow({ title, note, tone, leading, trailing, ...rest }) {
  return (
    <Touchable style={styles.option} {...rest}>
      {leading}
      <Stack gap={0} grow>
        <Text strong tone={tone}>
          {title}
        </Text>
        {Boolean(note) && <Text variant="small">{note}</Text>}
      </Stack>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: -OPTION_OVERHANG,
    paddingHorizontal: OPTION_OVERHANG,
    paddingVertical: 6,
    borderRadius: radius.control,
  },
});
