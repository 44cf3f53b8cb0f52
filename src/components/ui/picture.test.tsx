import { render, screen } from '@testing-library/react-native';

import { Picture } from '@/components/ui/picture';
import { filled, oval } from '@/lib/drawing';

const drawing = { width: 30, height: 40, shapes: [filled(oval(15, 20, 10), '#12293A')] };

test('a picture keeps its proportions and is hidden from screen readers', () => {
  render(<Picture drawing={drawing} height={200} testID="picture" />);

  expect(screen.queryByTestId('picture')).toBeNull();
  expect(screen.getByTestId('picture', { includeHiddenElements: true })).toHaveStyle({
    width: 150,
    height: 200,
  });
});
