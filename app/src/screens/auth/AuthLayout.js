import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, FormScrollView, Logo, Row, ScreenContext, Stack, Text, useIsDesk } from '../../components';
import { colors, sizes } from '../../theme';
import { Waves } from './Waves';

function PhoneHero({ compact }) {
  const { t } = useTranslation('auth');
  return (
    <View style={styles.hero}>
      <Stack gap={28} style={[styles.column, compact ? styles.compactWords : styles.words]}>
        <Logo inverse size={compact ? 32 : 40} />
        {!compact && (
          <Text variant="display" tone="inverse">
            {t('motto')}
          </Text>
        )}
      </Stack>
      <Waves rows={compact ? 2 : 5} length={70} />
    </View>
  );
}

function DeskHero() {
  const { t } = useTranslation('auth');
  return (
    <Stack grow justify="between" style={styles.hero}>
      <Stack padding={56}>
        <Logo inverse size={44} />
      </Stack>
      <Stack gap={20} padding={56} style={styles.deskWords}>
        <Text variant="poster" tone="inverse">
          {t('motto')}
        </Text>
        <Text variant="large" tone="inverse">
          {t('pitch')}
        </Text>
      </Stack>
      <Waves rows={7} length={120} />
    </Stack>
  );
}

/** The frame of the screens before Home. `compact` leaves a phone more room for a long form. */
export function AuthLayout({ title, compact, children }) {
  const { onTitle } = useContext(ScreenContext);
  const insets = useSafeAreaInsets();
  const isDesk = useIsDesk();

  useEffect(() => {
    onTitle?.(title);
  }, [onTitle, title]);

  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, isDesk && styles.split]}>
      <StatusBar style={isDesk ? 'dark' : 'light'} />
      {isDesk ? <DeskHero /> : <View style={[styles.hero, { height: insets.top }]} />}
      <Stack grow>
        <FormScrollView contentContainerStyle={[isDesk && styles.centred, { paddingBottom: insets.bottom }]}>
          {!isDesk && <PhoneHero compact={compact} />}
          <Stack style={[styles.column, styles.form]}>
            <Text variant="title" level={1}>
              {title}
            </Text>
            {children}
          </Stack>
        </FormScrollView>
      </Stack>
    </KeyboardAvoidingView>
  );
}

/** The line under a form that leads elsewhere: "New to Hawser? Create an account". */
export function OtherWay({ question, label, onPress }) {
  return (
    <Row gap={6} justify="center" wrap padding={12}>
      <Text align="center" style={styles.question}>
        {question}
      </Text>
      <Button kind="link" feedback="dim" label={label} onPress={onPress} />
    </Row>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  split: { flexDirection: 'row' },
  hero: { backgroundColor: colors.navy, overflow: 'hidden' },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', paddingHorizontal: sizes.gutter },
  words: { paddingTop: 44, paddingBottom: 30 },
  compactWords: { paddingTop: 20, paddingBottom: sizes.gutter },
  deskWords: { maxWidth: 640 },
  centred: { flexGrow: 1, justifyContent: 'center' },
  form: { paddingVertical: 20 },
  question: { flexShrink: 1 },
});
