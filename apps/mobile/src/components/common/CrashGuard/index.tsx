import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { reportCrash } from 'src/device/crashReports';
import { t } from 'src/i18n';
import { gaps } from 'src/theme';
import NoticePanel from '../NoticePanel';

/** Keeps a crash to the screen that it happened on, and reports it. */
class CrashGuard extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <View style={styles.page}>
        <NoticePanel
          icon="alert"
          tone="problem"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
          action={{
            label: t('common.crash.reload'),
            onPress: () => this.setState({ crashed: false }),
          }}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: gaps.gutter },
});

export default CrashGuard;
