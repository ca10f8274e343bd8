import { useIsFocused, useNavigation, usePreventRemove, useRoute } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { ReadView } from '../components/ReadView';
import { Screen } from '../components/Screen';
import { AccessGate } from './AccessGate';
import { ErrorBoundary } from './ErrorBoundary';
import { GoContext, useGo, type Go } from './go';
import { isTab, type RouteName } from './routes';
import { useScreenCode } from './screenCode';
import {
  FocusContext,
  ScreenContext,
  type LeaveQuestion,
  type ScreenHandle,
} from './screenContext';

function useScreenHandle(name: RouteName): ScreenHandle {
  const navigation = useNavigation();
  const [questions, setQuestions] = useState<LeaveQuestion[]>([]);
  usePreventRemove(questions.length > 0, ({ data }) =>
    questions.at(-1)?.(() => navigation.dispatch(data.action)),
  );
  return useMemo(
    () => ({
      isPushed: !isTab(name),
      setTitle: (title) => navigation.setOptions({ title }),
      guard(ask) {
        setQuestions((others) => [...others, ask]);
        return () => setQuestions((all) => all.filter((other) => other !== ask));
      },
    }),
    [name, navigation],
  );
}

/**
 * `back`, `backTo` and `replace` remove the top screen, so they act only while that is the caller.
 * A save can finish after its screen was closed or covered.
 */
function useScreenGo(): Go {
  const navigation = useNavigation();
  const go = useGo();
  return useMemo(() => {
    function requireFocus<Args extends unknown[]>(navigate: (...args: Args) => void) {
      return (...args: Args) => {
        if (navigation.isFocused()) navigate(...args);
      };
    }
    return {
      ...go,
      back: requireFocus(go.back),
      backTo: requireFocus(go.backTo),
      replace: requireFocus(go.replace),
    };
  }, [navigation, go]);
}

function LateScreen({ name, params }: { name: RouteName; params: object | undefined }) {
  const code = useScreenCode(name);
  if (code.status === 'ready') return <code.data {...params} />;
  return (
    <Screen>
      <ReadView read={code}>{() => null}</ReadView>
    </Screen>
  );
}

/** What the navigator draws for every route: its screen, given plain props and contexts. */
export function RouteHost() {
  const route = useRoute();
  const name = route.name as RouteName;
  const isFocused = useIsFocused();
  // A covered screen stays mounted, so its input would keep the keyboard open.
  useEffect(() => (isFocused ? () => Keyboard.dismiss() : undefined), [isFocused]);
  // The same element keeps a change of focus from redrawing the whole screen.
  const screen = useMemo(
    () => <LateScreen name={name} params={route.params} />,
    [name, route.params],
  );
  return (
    <ScreenContext value={useScreenHandle(name)}>
      <GoContext value={useScreenGo()}>
        <FocusContext value={isFocused}>
          <ErrorBoundary>
            <AccessGate name={name}>{screen}</AccessGate>
          </ErrorBoundary>
        </FocusContext>
      </GoContext>
    </ScreenContext>
  );
}
