import { renderHook } from '@testing-library/react-native';
import { useVisibleRows } from './useVisibleRows';

/** Renders the rows a, b and c, with only index 1 in the viewport. */
function renderRows() {
  const setVisibleIds = jest.fn();
  const { result, rerender } = renderHook(
    (ids: string[]) => useVisibleRows({ data: ids.map((id) => ({ id })), setVisibleIds } as any),
    { initialProps: ['a', 'b', 'c'] },
  );
  result.current({ viewableItems: [{ index: 1 }] } as any);
  return { setVisibleIds, rerender };
}

test('the row at a visible index is reported', () => {
  expect(renderRows().setVisibleIds).toHaveBeenLastCalledWith(['b']);
});

test('a row that moves into a visible index is reported without a scroll', () => {
  const { setVisibleIds, rerender } = renderRows();
  rerender(['a', 'c']);
  expect(setVisibleIds).toHaveBeenLastCalledWith(['c']);
});
