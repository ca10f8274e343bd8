import type { Read } from '../api';
import { ReadView } from './ReadView';
import { Screen } from './Screen';

/** Replaces a screen whose document is unavailable. A ready `read` is shown as "not found". */
export function PlaceholderScreen({ title, read }: { title: string; read: Read<unknown> }) {
  return (
    <Screen title={title} width="form">
      <ReadView read={read.status === 'ready' ? { ...read, data: null } : read}>
        {() => null}
      </ReadView>
    </Screen>
  );
}
