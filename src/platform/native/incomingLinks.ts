import { Linking } from 'react-native';
import type { IncomingLinks } from '../IncomingLinks';

export const nativeIncomingLinks: IncomingLinks = {
  getInitialUrl: () => Linking.getInitialURL(),

  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
