import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';

import { Button } from '@/components/Button';
import { IconBadge } from '@/components/IconBadge';
import { MessageLayout } from '@/layouts/Message.layout';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  componentDidCatch() {
    hideSplashScreen();
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <MessageLayout
        picture={<IconBadge icon={TriangleAlert} color="warning" size={88} />}
        title="Something went wrong"
        message="This screen could not be shown. Everything you saved is still on your phone."
        footer={<Button label="Try again" onPress={() => this.setState({ hasFailed: false })} />}
      />
    );
  }
}
