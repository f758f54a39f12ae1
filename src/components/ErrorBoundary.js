import { hide as hideSplashScreen } from 'expo-splash-screen';
import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { SPACING, useTheme } from '../theme';
import { Button, EmptyState } from './common';

function CrashScreen({ onRestart }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <SafeAreaView style={[styles.screen, { backgroundColor: colors.background }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="construct"
          tone="warning"
          title={t('common:crash.title')}
          message={t('common:crash.message')}
        />
      </ScrollView>
      <Button isCompact icon="refresh" label={t('common:crash.restart')} onPress={onRestart} />
    </SafeAreaView>
  );
}

/** Replaces a crashed app with a screen that mounts it again. Stored data is not touched. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasError: false })} />;
  }
}

const styles = StyleSheet.create({
  screen: { flex: 1, padding: SPACING.gutter },
  content: { flexGrow: 1, justifyContent: 'center' },
});
