import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useT } from '../hooks/useT.js';
import { EmptyState } from './EmptyState.js';

function Crashed({ onRetry }) {
  const t = useT();
  return (
    <View style={[styles.page, { backgroundColor: useTheme().colors.background }]}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('errors.crashed')}
        message={t('errors.crashedHint')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  );
}

/** A screen that throws takes down only the screens. The outbox goes on sending behind this. */
export class CrashGuard extends Component {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    return this.state.crashed ? (
      <Crashed onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}

const styles = StyleSheet.create({ page: { flex: 1, justifyContent: 'center' } });
