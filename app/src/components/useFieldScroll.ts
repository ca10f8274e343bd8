import { useMemo, useRef } from 'react';
import { Platform, type ScrollView, type View } from 'react-native';
import { size, space, useReducedMotion } from '../theme';

/** Kept visible under the focused field, for the next field or the submit button. */
const BOTTOM_CLEARANCE = size.control + 2 * space.lg;

/** Scrolls the fields in `contentRef` into the viewport of `scrollViewRef`. */
export function useFieldScroll() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedField = useRef<View>(null);
  const scrollOffset = useRef(0);
  const viewportHeight = useRef(Infinity);

  const fieldScroll = useMemo(() => {
    function scrollTo(y: number) {
      scrollViewRef.current?.scrollTo({ y, animated: !useReducedMotion.getState() });
    }

    function measureField(field: View | null, onMeasure: (top: number, height: number) => void) {
      if (!field || !contentRef.current) return;
      field.measureLayout(contentRef.current, (_x, top, _width, height) => onMeasure(top, height));
    }

    // Browsers do this themselves. iOS does not for a multiline input, and Android ignores the
    // error and the suggestions under the input.
    function scrollToFocusedField() {
      if (Platform.OS === 'web') return;
      measureField(focusedField.current, (top, height) => {
        const minOffset = Math.min(top, top + height + BOTTOM_CLEARANCE - viewportHeight.current);
        if (scrollOffset.current < minOffset) scrollTo(minOffset);
      });
    }

    return {
      /** Aligns `field` with the top of the viewport. */
      scrollToField(field: View | null) {
        measureField(field, (top) => scrollTo(top - space.lg));
      },
      /** Keeps `field` above the keyboard until this is called with null. */
      setFocusedField(field: View | null) {
        focusedField.current = field;
        scrollToFocusedField();
      },
      setViewportHeight(height: number) {
        const hasShrunk = height < viewportHeight.current;
        viewportHeight.current = height;
        if (hasShrunk) scrollToFocusedField();
      },
      setScrollOffset(offset: number) {
        scrollOffset.current = offset;
      },
    };
  }, []);

  return { scrollViewRef, contentRef, fieldScroll };
}

export type FieldScroll = ReturnType<typeof useFieldScroll>['fieldScroll'];
