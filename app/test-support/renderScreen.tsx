import type { Locale } from '@danchu/domain';
import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
// The app imports this lazily. Importing it here compiles Reanimated before any test's timeout starts.
import '../src/components/gestures';
import { OverlayHost } from '../src/components/OverlayHost';
import { ServicesContext, type Services } from '../src/integrations/services';
import { setLocale } from '../src/i18n';
import { GoContext, type Go } from '../src/shell/go';
import { ScreenContext, type LeaveQuestion, type ScreenHandle } from '../src/shell/screenContext';

export const settings: Services['settings'] = {
  firebase: { apiKey: 'key', projectId: 'demo-screens' },
  webUrl: 'https://danchu.example',
  termsUrl: 'https://danchu.example/terms',
  privacyUrl: 'https://danchu.example/privacy',
  contactEmail: 'help@danchu.example',
  providers: {},
};

interface Options {
  services?: Partial<Services>;
  go?: Partial<Go>;
  locale?: Locale;
}

/** Draws a pushed screen, or a part of one, with all that the shell would put around it. */
export function renderScreen(element: ReactElement, options: Options = {}) {
  setLocale(options.locale ?? 'en');
  const services = { settings, ...options.services };
  const go = {
    to: jest.fn(),
    replace: jest.fn(),
    backTo: jest.fn(),
    back: jest.fn(),
    open: jest.fn(),
    getPath: () => '/',
    ...options.go,
  };

  let guard: LeaveQuestion | null = null;
  const handle: ScreenHandle = {
    isPushed: true,
    setTitle: jest.fn(),
    guard(ask) {
      guard = ask;
      return () => (guard = null);
    },
  };

  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <GoContext value={go}>
        <OverlayHost>
          <ScreenContext value={handle}>{children}</ScreenContext>
        </OverlayHost>
      </GoContext>
    </ServicesContext>
  );

  return {
    ...render(element, { wrapper }),
    go,
    /** Android's Back button, or the swipe on iOS. */
    pressSystemBack: () => (guard ? guard(go.back) : go.back()),
  };
}
