import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../components';
import { colors, sizes } from '../theme';
import { recordError } from './crashReports';
import { restartApp } from './restartApp';

function CrashScreen({ onRetry }) {
  const { t } = useTranslation('outbox');
  return (
    <View role="main" style={styles.page}>
      <EmptyState
        icon="warning"
        tone="red"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('crash.home'), onPress: restartApp }}
        secondary={{ label: t('crash.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** Reports an error in drawing a screen, and offers a way on. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch(error) {
    recordError(error);
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}

const styles = StyleSheet.create({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: sizes.gutter,
    backgroundColor: colors.page,
  },
});
