import { render, screen } from '@testing-library/react-native';
import { Dimensions, View } from 'react-native';
import { Grid } from './Grid';

test.each([
  { width: 320, fontScale: 1, expectedWidth: '50%' },
  { width: 390, fontScale: 2, expectedWidth: '100%' },
  { width: 820, fontScale: 2, expectedWidth: '50%' },
])(
  'a cell is $expectedWidth wide at window width $width and font scale $fontScale',
  ({ width, fontScale, expectedWidth }) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });
    render(
      <Grid>
        <View />
      </Grid>,
    );
    const [cell] = screen.toJSON().children;
    expect(cell.props.style.width).toBe(expectedWidth);
  },
);
