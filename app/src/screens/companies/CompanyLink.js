import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../components';
import { useRole } from '../../navigation/useRole';
import { sizes } from '../../theme';

/** A company's name, which opens its page for anyone in an office. */
export function CompanyLink({ company: { id, name }, ...text }) {
  const navigation = useNavigation();
  const { role } = useRole();
  if (!role || role === 'crew')
    return (
      <Text strong {...text}>
        {name}
      </Text>
    );
  return (
    <Touchable role="link" feedback="dim" style={styles.link} onPress={() => navigation.navigate('Company', { id })}>
      <Text strong tone="navy" {...text}>
        {name}
      </Text>
    </Touchable>
  );
}

// As tall as a thumb needs, in the room of one line of text.
const OVERHANG = 12;

const styles = StyleSheet.create({
  link: {
    minHeight: sizes.touch,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: OVERHANG,
    marginVertical: -OVERHANG,
    zIndex: 1,
  },
});
