import { screen, userEvent } from '@testing-library/react-native';

import { CityPicker } from '@/features/cities/CityPicker';
import { renderComponent } from '@tests/support/render';

test('choosing a district in the city picker selects its city', async () => {
  const onSelect = jest.fn();
  await renderComponent(<CityPicker onSelect={onSelect} />);

  await userEvent.paste(screen.getByRole('searchbox'), 'Brooklyn');
  await userEvent.press(await screen.findByRole('radio', { name: /New York City/ }));

  expect(onSelect).toHaveBeenCalledWith(expect.objectContaining({ id: 5128581 }));
});
