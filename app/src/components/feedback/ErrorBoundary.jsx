import {Component} from 'react';
import {StyleSheet, View} from 'react-native';
import i18n from '../../locales';
import {reportCrash} from '../../services/device/crashReports';
import {colors} from '../../theme';
import Button from '../controls/Button';
import EmptyState from './EmptyState';

/** `onLeave` offers a way out of a screen that fails again at every retry. */
export default class ErrorBoundary extends Component {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  componentDidCatch(error) {
    reportCrash(error);
  }

  render() {
    const {children, onLeave} = this.props;
    if (!this.state.failed) return children;
    return (
      <View style={styles.page}>
        <EmptyState
          icon="bandage-outline"
          title={i18n.t('common.crashTitle')}
          hint={i18n.t('common.crashHint')}
          action={{
            title: i18n.t('common.retry'),
            onPress: () => this.setState({failed: false}),
          }}>
          {onLeave && (
            <Button
              variant="text"
              small
              title={i18n.t('common.back')}
              onPress={onLeave}
            />
          )}
        </EmptyState>
      </View>
    );
  }
}

const styles = StyleSheet.create({
  page: {flex: 1, justifyContent: 'center', backgroundColor: colors.page},
});
