import { fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../test-support/renderScreen';
import { Carousel } from './Carousel';
import { Text } from './Text';

const drawn = () => screen.getAllByText(/^[a-e]$/).map((page) => page.props.children);

test('a swipe moves the count, and only the neighbouring pages are drawn', () => {
  renderScreen(<Carousel items={[...'abcde']} renderItem={(letter) => <Text>{letter}</Text>} />);
  expect(drawn()).toEqual(['a', 'b']);

  fireEvent(screen.getByText('a'), 'pageSelected', { nativeEvent: { position: 2 } });
  expect(screen.getByText('3 / 5')).toBeOnTheScreen();
  expect(drawn()).toEqual(['b', 'c', 'd']);
});
