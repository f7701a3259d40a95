import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { Path, SvgXml } from 'react-native-svg';

import { findFlag, findOutline } from '../../components/destination/artwork';
import { DestinationCover } from '../../components/destination/DestinationCover';
import { DestinationFlag } from '../../components/destination/DestinationFlag';

test.each(['europe', 'asia', 'americas', 'africa', 'middle-east', 'oceania'])(
  'the flag of %s is its outline',
  (regionId) => {
    render(<DestinationFlag destinationId={regionId} size={40} />);
    expect(screen.UNSAFE_getByType(Path).props.d).toBe(findOutline(regionId)!.path);
  },
);

test('the cover of a state without an outline shows its flag', () => {
  render(<DestinationCover destinationId="MC" style={null} />);
  expect(screen.UNSAFE_getByType(SvgXml).props.xml).toBe(findFlag('MC'));
});

test('a destination without artwork shows a globe', () => {
  render(<DestinationCover destinationId="caribbean" style={null} />);
  expect(screen.UNSAFE_getAllByProps({ name: 'earth' })).not.toEqual([]);
});

test('screen readers reach the children of a cover', () => {
  render(
    <DestinationCover destinationId="JP" style={null}>
      <Text>Back</Text>
    </DestinationCover>,
  );
  expect(screen.getByText('Back')).toBeVisible();
});
