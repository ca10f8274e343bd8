import { screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { pressAndroidBack } from '../../test-support/androidBack';
import { renderScreen } from '../../test-support/renderScreen';
import { Sheet } from './Sheet';
import { Text } from './Text';

function ClosableSheet({ title, children }: { title: string; children?: ReactNode }) {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet open={isOpen} title={title} onClose={() => setIsOpen(false)}>
      <Text heading={2}>{title}</Text>
      {children}
    </Sheet>
  );
}

async function renderNestedSheets() {
  renderScreen(
    <>
      <Text heading={1}>Screen</Text>
      <ClosableSheet title="Outer">
        <ClosableSheet title="Inner" />
      </ClosableSheet>
    </>,
  );
  await screen.findByText('Inner');
}

const getAccessibleHeadings = () =>
  screen.getAllByRole('heading').map(({ props }) => props.children);

test('a screen reader reaches only the top sheet', async () => {
  await renderNestedSheets();
  expect(getAccessibleHeadings()).toEqual(['Inner']);
});

test('Android’s Back closes one sheet at a time', async () => {
  await renderNestedSheets();
  await pressAndroidBack();
  expect(getAccessibleHeadings()).toEqual(['Outer']);
  await pressAndroidBack();
  expect(getAccessibleHeadings()).toEqual(['Screen']);
});

test('unmounting a sheet also removes the sheet above it', async () => {
  await renderNestedSheets();
  screen.rerender(<Text heading={1}>Screen</Text>);
  expect(getAccessibleHeadings()).toEqual(['Screen']);
});
