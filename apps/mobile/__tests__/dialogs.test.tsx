import { render, screen } from '@testing-library/react-native';
import { Button } from '../src/ui/Button';
import { DialogProvider, useShowDialog } from '../src/ui/ConfirmDialog';
import { pressButton } from './support/actions';

function RequestButton({ titles }: { titles: string[] }) {
  const showDialog = useShowDialog();
  return (
    <Button label="Request" onPress={() => titles.forEach((title) => showDialog({ title }))} />
  );
}

async function requestDialogs(titles: string[]) {
  render(
    <DialogProvider>
      <RequestButton titles={titles} />
    </DialogProvider>,
  );
  await pressButton('Request');
}

test('shows the next dialog when the first is dismissed', async () => {
  await requestDialogs(['Not saved', 'Not shared']);
  expect(screen.getByRole('heading')).toHaveTextContent('Not saved');

  await pressButton('OK');

  expect(screen.getByRole('heading')).toHaveTextContent('Not shared');
});

test('shows a repeated request once', async () => {
  await requestDialogs(['Not saved', 'Not saved']);

  await pressButton('OK');

  expect(screen.queryByRole('heading')).not.toBeOnTheScreen();
});
