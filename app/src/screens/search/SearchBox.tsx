import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Input } from '../../components/forms/Input';
import { IconButton } from '../../components/IconButton';
import { useText } from '../../i18n';
import { searchText } from '../../i18n/text/search';
import { useIsFocused } from '../../shell/screenContext';
import { colors, space } from '../../theme';

const TYPING_PAUSE = 400;

interface Props {
  text: string;
  /** After a pause in the typing. */
  onChange: (text: string) => void;
  onSubmit: (text: string) => void;
}

export function SearchBox({ text, onChange, onSubmit }: Props) {
  const t = useText(searchText);
  const input = useRef<TextInput>(null);
  // What has been typed ahead of the search. It goes once the search has caught up.
  const [draft, setDraft] = useState<string | null>(null);
  const isFocused = useIsFocused();
  if (draft !== null && (draft === text || !isFocused)) setDraft(null);

  const send = useEffectEvent(onChange);
  useEffect(() => {
    if (draft === null) return;
    const timer = setTimeout(() => send(draft), draft === '' ? 0 : TYPING_PAUSE);
    return () => clearTimeout(timer);
  }, [draft]);

  const typed = draft ?? text;
  const clear = () => {
    setDraft('');
    input.current?.focus();
  };

  return (
    <View style={styles.box}>
      <Input
        ref={input}
        role="searchbox"
        label={t('title')}
        placeholder={t('placeholder')}
        icon={Search}
        value={typed}
        onChangeText={setDraft}
        onSubmitEditing={() => onSubmit(typed)}
        enterKeyHint="search"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        trailing={
          typed !== '' && (
            <IconButton icon={X} label={t('clearText')} color={colors.textMuted} onPress={clear} />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ box: { paddingTop: space.sm } });
