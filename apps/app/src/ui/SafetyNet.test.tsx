import { fireEvent, render, screen } from '@testing-library/react-native';
import { SafetyNet } from './SafetyNet';
import { Text } from './Text';

test('a screen that fails says so, and can be tried again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('No paint');
    return <Text>Drawn</Text>;
  }
  await render(
    <SafetyNet onLeave={() => {}}>
      <Fragile />
    </SafetyNet>,
  );
  expect(screen.getByText(/could not be shown.*No paint/)).toBeOnTheScreen();
  broken = false;
  await fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Drawn')).toBeOnTheScreen();
});
