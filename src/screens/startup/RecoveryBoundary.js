import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button.js';
import { Screen } from '../../components/common/Screen.js';
import { StateView } from '../../components/common/StateView.js';

function RecoveryScreen({ onRecover }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView icon="lifebuoy" title={t('recovery.title')} message={t('recovery.message')}>
        <Button label={t('recovery.action')} icon="home-outline" onPress={onRecover} />
      </StateView>
    </Screen>
  );
}

/** Replaces children that failed to render with a screen that mounts them again. */
export class RecoveryBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return <RecoveryScreen onRecover={() => this.setState({ hasError: false })} />;
  }
}
