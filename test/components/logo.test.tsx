import { render, screen } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { Path } from 'react-native-svg';
import { Logo } from '../../components/app/Logo';

test('the header draws the path of assets/logo.svg', () => {
  render(<Logo size={24} />);
  expect(readFileSync('assets/logo.svg', 'utf8')).toContain(
    `d="${screen.UNSAFE_getByType(Path).props.d}"`,
  );
});
