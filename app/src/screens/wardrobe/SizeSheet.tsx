import { sizeKeyOf, suggestSizes } from '@danchu/domain';
import { useState } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { Input } from '../../components/forms/Input';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { useText } from '../../i18n';
import { wardrobeText } from '../../i18n/text/wardrobe';

interface Props extends Pick<SheetProps, 'open' | 'onClose'> {
  onChoose: (sizeKey: string) => void;
}

/** Reaches the sizes further down a long rail, which have no chip yet. */
export function SizeSheet({ open, onClose, onChoose }: Props) {
  const t = useText(wardrobeText);
  const [typed, setTyped] = useState('');
  const asTyped = sizeKeyOf(typed.trim()).toUpperCase();
  const sizes = [...new Set([asTyped, ...suggestSizes(typed, 24)])].filter((size) => size !== '');

  function choose(size: string) {
    if (size !== '') onChoose(sizeKeyOf(size));
    onClose();
  }

  return (
    <Sheet open={open} onClose={onClose} title={t('otherSize')}>
      <Input
        label={t('size')}
        placeholder={t('sizeExample')}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => choose(asTyped)}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="search"
      />
      <ChipRow wrap>
        {sizes.map((size) => (
          <Chip key={size} label={size} onPress={() => choose(size)} />
        ))}
      </ChipRow>
    </Sheet>
  );
}
